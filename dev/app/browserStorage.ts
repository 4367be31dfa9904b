import type { KeyValueStorage } from '@dinkbook/mobile/src/platform/storage';
import type { TokenStore } from '@dinkbook/mobile/src/platform/tokenStore';
import { createStore, delMany, getMany, keys as getKeys, set } from 'idb-keyval';

const TOKEN_KEY = 'dinkbook-dev:token';

// IndexedDB, because localStorage holds only about 5 MB.
const store = createStore('dinkbook', 'storage');

export const browserStorage: KeyValueStorage = {
  getAllKeys: () => getKeys<string>(store),
  async getItems(keys) {
    const values = await getMany<string | undefined>([...keys], store);
    return values.map((value) => value ?? null);
  },
  setItem: (key, value) => set(key, value, store),
  removeItems: (keys) => delMany([...keys], store),
};

export const browserTokenStore: TokenStore = {
  getToken: () => Promise.resolve(localStorage.getItem(TOKEN_KEY)),
  setToken: (token) => Promise.resolve(localStorage.setItem(TOKEN_KEY, token)),
  clearToken: () => Promise.resolve(localStorage.removeItem(TOKEN_KEY)),
};
