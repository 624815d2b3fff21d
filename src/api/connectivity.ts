import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { NetworkService } from '../services';

/** Tells React Query when the network or the app's foreground state changes, so that it refetches. */
export function useConnectivityTracking(network: NetworkService): void {
  useEffect(
    () => onlineManager.setEventListener(setOnline => network.subscribe(setOnline)),
    [network]
  );
  useEffect(() => {
    focusManager.setEventListener(setFocused => {
      const listener = AppState.addEventListener('change', state => setFocused(state === 'active'));
      return () => listener.remove();
    });
  }, []);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}
