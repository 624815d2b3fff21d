import type { KeyValueStore } from '../services';

export interface ScopedStore extends KeyValueStore {
  /** Removes every key of the scope and ignores later writes, such as a draft saved on unmount. */
  destroy(): Promise<void>;
}

/** A view of the keys of `store` that start with `prefix`. */
export function createScopedStore(store: KeyValueStore, prefix: string): ScopedStore {
  let isDestroyed = false;

  const removeItem = (key: string) => store.removeItem(prefix + key);

  async function getAllKeys() {
    const keys = await store.getAllKeys();
    return keys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length));
  }

  return {
    getAllKeys,
    removeItem,
    getItem: key => store.getItem(prefix + key),
    async setItem(key, value) {
      if (!isDestroyed) {
        await store.setItem(prefix + key, value);
      }
    },
    async destroy() {
      isDestroyed = true;
      await Promise.all((await getAllKeys()).map(removeItem));
    },
  };
}
