import type { KeyValueStorage } from '../../platform/storage';
import { StorageError } from '../errors';

/** Rejects with a StorageError when `operation` rejects. */
export async function guardStorageCall<Result>(operation: Promise<Result>): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    throw new StorageError('A storage call was rejected', { cause: error });
  }
}

/** Returns the part of `storage` that belongs to `userId`. Its calls reject with a StorageError. */
export function createAccountStorage(storage: KeyValueStorage, userId: string): KeyValueStorage {
  const keyPrefix = `dinkbook/accounts/${userId}/`;
  const addPrefix = (key: string) => keyPrefix + key;
  return {
    async getAllKeys() {
      const keys = await guardStorageCall(storage.getAllKeys());
      return keys
        .filter((key) => key.startsWith(keyPrefix))
        .map((key) => key.slice(keyPrefix.length));
    },
    getItems: (keys) => guardStorageCall(storage.getItems(keys.map(addPrefix))),
    setItem: (key, value) => guardStorageCall(storage.setItem(addPrefix(key), value)),
    removeItems: (keys) => guardStorageCall(storage.removeItems(keys.map(addPrefix))),
  };
}

/** Returns null when `json` is missing or is not valid JSON. */
export function parseStoredJson<Value>(json: string | null | undefined): Value | null {
  try {
    return JSON.parse(json ?? 'null') as Value | null;
  } catch {
    return null;
  }
}

export type StoredItems = ReadonlyMap<string, string | null | undefined>;

/** Reads `keys` in one storage call, and returns their values by key. */
export async function readItems(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<StoredItems> {
  const values = keys.length > 0 ? await storage.getItems(keys) : [];
  return new Map(keys.map((key, index) => [key, values[index]]));
}
