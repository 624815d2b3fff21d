import { createContext, useContext, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

export const ReducedMotionContext = createContext(true);

/** Whether to skip animations. */
export function useIsReducedMotion(): boolean {
  return useContext(ReducedMotionContext);
}

/** Subscribes to the system setting; ThemeProvider shares the result through the context. */
export function useSystemReducedMotion(): boolean {
  const [isReducedMotion, setIsReducedMotion] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
    const listener = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReducedMotion);
    return () => listener.remove();
  }, []);
  return isReducedMotion;
}
