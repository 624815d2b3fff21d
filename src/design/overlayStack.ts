import { useEffect, useId, useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing, Keyboard } from 'react-native';
import { create } from 'zustand';

import { useIsReducedMotion } from './motion';
import { durations } from './tokens';

/** The ids of the overlays that are on screen, bottom first, and of those that are closing. */
const useOverlayStore = create(() => ({ mountedIds: [] as string[], closingIds: [] as string[] }));

/** Adds `id` to one of the store's lists and returns the function that removes it. */
function registerOverlay(list: 'mountedIds' | 'closingIds', id: string): () => void {
  useOverlayStore.setState(state => ({ [list]: [...state[list], id] }));
  return () =>
    useOverlayStore.setState(state => ({ [list]: state[list].filter(other => other !== id) }));
}

export function useTopOverlayId(): string | undefined {
  return useOverlayStore(state => state.mountedIds.at(-1));
}

/**
 * Keeps an overlay mounted through its exit animation; `progress` runs from 0 (closed) to 1 (open).
 * An overlay mounts only when no other is closing, because iOS presents one sibling modal at a time.
 */
export function useOverlayTransition(isVisible: boolean, onClosed?: () => void) {
  const id = useId();
  const isReducedMotion = useIsReducedMotion();
  const [progress] = useState(() => new Animated.Value(0));
  const [isMounted, setIsMounted] = useState(false);
  const isWaiting = useOverlayStore(state => isVisible && state.closingIds.length > 0);
  const isClosing = isMounted && !isVisible;

  useLayoutEffect(
    () => (isClosing ? registerOverlay('closingIds', id) : undefined),
    [id, isClosing]
  );
  useLayoutEffect(
    () => (isMounted ? registerOverlay('mountedIds', id) : undefined),
    [id, isMounted]
  );

  // `isWaiting` only reruns this effect: it misses an overlay that began to close in this commit.
  useEffect(() => {
    if (isVisible && !isMounted && useOverlayStore.getState().closingIds.length === 0) {
      // On Android, a keyboard that is already open would stay above the modal and cover it.
      Keyboard.dismiss();
      setIsMounted(true);
    }
  }, [isVisible, isMounted, isWaiting]);

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    const toValue = isVisible ? 1 : 0;
    if (isReducedMotion) {
      progress.setValue(toValue);
      setIsMounted(isVisible);
      return;
    }
    const animation = Animated.timing(progress, {
      toValue,
      duration: isVisible ? durations.slow : durations.normal,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    });
    animation.start(({ finished }) => finished && setIsMounted(isVisible));
    return () => animation.stop();
  }, [isMounted, isVisible, isReducedMotion, progress]);

  const wasMounted = useRef(false);
  useEffect(() => {
    if (wasMounted.current && !isMounted) {
      onClosed?.();
    }
    wasMounted.current = isMounted;
  });

  return { id, isMounted, progress };
}
