interface StorageCall {
  method: 'getAllKeys' | 'getItems' | 'setItem' | 'removeItems';
  keys: readonly string[];
}

const MAX_VALUE_BYTES = 2 * 1024 * 1024;

export const isWriteCall = ({ method }: StorageCall) =>
  method === 'setItem' || method === 'removeItems';

/** A KeyValueStorage that, like Android's, refuses a value over 2 MB. */
export function createMemoryStorage(initialItems: Iterable<[string, string]> = []) {
  const items = new Map(initialItems);

  function recordCall(method: StorageCall['method'], keys: readonly string[]) {
    storage.calls.push({ method, keys });
    if (storage.shouldReject({ method, keys })) throw new Error(`${method} was rejected`);
  }

  const storage = {
    items,
    calls: [] as StorageCall[],
    /** Replace it to make chosen calls reject, with no effect on `items`. */
    shouldReject: (_call: StorageCall) => false,

    async getAllKeys() {
      recordCall('getAllKeys', []);
      return [...items.keys()].sort();
    },
    async getItems(keys: readonly string[]) {
      recordCall('getItems', keys);
      return keys.map((key) => items.get(key) ?? null);
    },
    async setItem(key: string, value: string) {
      recordCall('setItem', [key]);
      if (Buffer.byteLength(value) > MAX_VALUE_BYTES) throw new Error(`${key} is over 2 MB`);
      items.set(key, value);
    },
    async removeItems(keys: readonly string[]) {
      recordCall('removeItems', keys);
      for (const key of keys) items.delete(key);
    },
  };
  return storage;
}

export function createMemoryTokenStore(initialToken: string | null = null) {
  const tokenStore = {
    token: initialToken,
    getToken: async () => tokenStore.token,
    async setToken(token: string) {
      tokenStore.token = token;
    },
    async clearToken() {
      tokenStore.token = null;
    },
  };
  return tokenStore;
}
