import { useRef, useState } from 'react';
import { Animated, Easing, Image, StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';

import { durations, useIsReducedMotion } from '../design';
import { constrainZoom, NO_ZOOM, scaleZoom, type Size, type Zoom } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;

interface ZoomableImageProps {
  uri: string;
  aspectRatio: number;
  /** The accessible name. */
  label: string;
}

/** Fills its parent. Pinch or double-tap to zoom, and drag to move. */
export function ZoomableImage({ uri, aspectRatio, label }: ZoomableImageProps) {
  const isReducedMotion = useIsReducedMotion();
  const viewport = useRef<Size>({ width: 0, height: 0 });
  const zoom = useRef(NO_ZOOM);
  const [values] = useState(() => ({
    scale: new Animated.Value(NO_ZOOM.scale),
    x: new Animated.Value(NO_ZOOM.x),
    y: new Animated.Value(NO_ZOOM.y),
  }));

  function applyZoom(nextZoom: Zoom, { isAnimated = false } = {}) {
    zoom.current = constrainZoom(nextZoom, viewport.current, aspectRatio);
    for (const name of ['scale', 'x', 'y'] as const) {
      const toValue = zoom.current[name];
      if (isAnimated && !isReducedMotion) {
        const easing = Easing.out(Easing.cubic);
        const config = { toValue, easing, duration: durations.normal, useNativeDriver: true };
        Animated.timing(values[name], config).start();
      } else {
        values[name].setValue(toValue);
      }
    }
  }

  function scaleAround(factor: number, left: number, top: number): Zoom {
    const { width, height } = viewport.current;
    return scaleZoom(zoom.current, factor, { x: left - width / 2, y: top - height / 2 });
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      applyZoom(scaleAround(scaleChange, focalX, focalY)),
  });
  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) =>
      applyZoom({ ...zoom.current, x: zoom.current.x + changeX, y: zoom.current.y + changeY }),
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({ x, y }) =>
      applyZoom(zoom.current.scale > 1 ? NO_ZOOM : scaleAround(DOUBLE_TAP_SCALE, x, y), {
        isAnimated: true,
      }),
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const transform = [{ translateX: values.x }, { translateY: values.y }, { scale: values.scale }];

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => {
          viewport.current = nativeEvent.layout;
          applyZoom(zoom.current);
        }}
        style={styles.viewport}
      >
        <Animated.View
          accessible
          role="img"
          aria-label={label}
          style={[styles.fill, { transform }]}
        >
          {/* `scale` keeps Android from downsampling the image to the size of the view. */}
          <Image
            aria-hidden
            source={{ uri }}
            resizeMode="contain"
            resizeMethod="scale"
            style={styles.fill}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'none' },
});
