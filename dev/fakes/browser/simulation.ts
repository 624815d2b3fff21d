import type { PermissionName, PermissionStatus } from '../../../src/services';

/** Set one with, for example, `localStorage['simulate.camera'] = 'denied'`. */
interface Simulations extends Record<PermissionName, PermissionStatus> {
  recording: 'silence' | 'interrupted' | 'unavailable';
  identity: 'cancelled' | 'unavailable';
  identityEmail: string;
  ads: 'failed';
  billing: 'unavailable' | 'loading' | 'failed';
}

const KEY_PREFIX = 'simulate.';

export function getSimulation<K extends keyof Simulations>(name: K): Simulations[K] | null {
  return localStorage.getItem(KEY_PREFIX + name) as Simulations[K] | null;
}

export function clearSimulation(name: keyof Simulations): void {
  localStorage.removeItem(KEY_PREFIX + name);
}
