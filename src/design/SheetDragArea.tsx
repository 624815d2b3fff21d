import { useRef, type ReactNode } from 'react';
import { Animated, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import { durations } from './tokens';

const DISMISS_DISTANCE = 56;

interface SheetDragAreaProps {
  /** The sheet's position, from 0 (one window height down) to 1 (open). */
  progress: Animated.Value;
  onDismiss(): void;
  children: ReactNode;
}

/** Moves the sheet with the finger, and dismisses it when released far enough down. */
export function SheetDragArea({ progress, onDismiss, children }: SheetDragAreaProps) {
  const { height } = useWindowDimensions();
  const startY = useRef(0);
  const getDistance = ({ nativeEvent }: GestureResponderEvent) =>
    Math.max(nativeEvent.pageY - startY.current, 0);

  function restorePosition() {
    Animated.timing(progress, {
      toValue: 1,
      duration: durations.normal,
      useNativeDriver: true,
    }).start();
  }

  return (
    <View
      // A Modal claims every touch that no child claims at its start, and does not hand it back.
      onStartShouldSetResponder={() => true}
      onResponderGrant={({ nativeEvent }) => {
        startY.current = nativeEvent.pageY;
      }}
      onResponderMove={event => progress.setValue(1 - getDistance(event) / height)}
      onResponderTerminate={restorePosition}
      onResponderRelease={event => {
        // The exit animation replaces this one, unless `onDismiss` keeps the sheet open.
        restorePosition();
        if (getDistance(event) > DISMISS_DISTANCE) {
          onDismiss();
        }
      }}
    >
      {children}
    </View>
  );
}
