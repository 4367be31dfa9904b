import { GAME_TARGETS, type User } from '@dinkbook/core';

import type { KeyValueStorage } from '../../platform/storage';
import { StoreFormatError } from '../errors';
import type { Preferences } from '../types';
import { createAccountStorage, parseStoredJson, readItems } from './accountStorage';
import { AccountView } from './AccountView';
import { BUCKET_KEY_PREFIX } from './BucketedTable';
import type { ReplaySource } from './replay/ReplaySource';
import { ServerCopy } from './ServerCopy';
import { WriteQueue } from './WriteQueue';

/** Raise it, and migrate older stores here, when a release changes any stored key or value. */
const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';
const PREFERENCES_KEY = 'preferences';
const DEFAULT_PREFERENCES: Preferences = {
  gameTarget: GAME_TARGETS[0],
  showsArrivalNotice: false,
  needsProfileReview: false,
};

export interface LocalStore extends ReplaySource {
  view: AccountView;
  /** Shows a user that the server sent outside a pull. The next pull saves it. */
  setServerUser: (user: User) => void;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

async function readAllItems(storage: KeyValueStorage) {
  const keys = await storage.getAllKeys();
  const bucketKeys = keys.filter((key) => key.startsWith(BUCKET_KEY_PREFIX));
  const otherKeys = keys.filter((key) => !key.startsWith(BUCKET_KEY_PREFIX));
  const [otherItems, bucketItems] = await Promise.all([
    readItems(storage, otherKeys),
    // Unreadable buckets are pulled again. The queue has no other copy, so its read must succeed.
    readItems(storage, bucketKeys).catch(() => []),
  ]);
  return new Map([...otherItems, ...bucketItems]);
}

/** Opens or creates the store of `user`. Rejects with a StorageError or a StoreFormatError. */
export async function openLocalStore(
  deviceStorage: KeyValueStorage,
  user: User,
): Promise<LocalStore> {
  const storage = createAccountStorage(deviceStorage, user.id);
  const items = await readAllItems(storage);
  const formatVersion = parseStoredJson<number>(items.get(FORMAT_VERSION_KEY));
  if (formatVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, JSON.stringify(FORMAT_VERSION));
  } else if (formatVersion > FORMAT_VERSION) {
    throw new StoreFormatError(`Store format ${formatVersion} is newer than ${FORMAT_VERSION}`);
  }

  const source = {
    serverCopy: new ServerCopy(storage, items, user),
    queue: new WriteQueue(storage, items),
  };
  const storedPreferences = parseStoredJson<Preferences>(items.get(PREFERENCES_KEY));
  const view = new AccountView(source, { ...DEFAULT_PREFERENCES, ...storedPreferences });
  return {
    ...source,
    view,
    setServerUser(serverUser) {
      source.serverCopy.user = serverUser;
      view.refreshRecords([serverUser.id]);
    },
    async updatePreferences(changes) {
      const preferences = { ...view.getSnapshot().preferences, ...changes };
      await storage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
      view.setPreferences(preferences);
    },
  };
}

export async function removeLocalStore(deviceStorage: KeyValueStorage, userId: string) {
  const storage = createAccountStorage(deviceStorage, userId);
  const keys = await storage.getAllKeys();
  if (keys.length > 0) await storage.removeItems(keys);
}
