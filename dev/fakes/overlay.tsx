import { useSyncExternalStore, type ReactNode } from 'react';

let content: ReactNode = null;
const listeners = new Set<() => void>();

function setContent(nextContent: ReactNode): void {
  content = nextContent;
  listeners.forEach(listener => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows a fake's UI in place of a system screen, and resolves with the value passed to `close`. */
export function showOverlay<T>(render: (close: (result: T) => void) => ReactNode): Promise<T> {
  return new Promise(resolve => {
    setContent(
      render(result => {
        setContent(null);
        resolve(result);
      })
    );
  });
}

/** Development entries render this beside `App`, so it is outside the app's providers. */
export function DevOverlay() {
  return useSyncExternalStore(subscribe, () => content);
}
