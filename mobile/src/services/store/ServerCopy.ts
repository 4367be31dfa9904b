import type {
  DeletableTable,
  HistoryPage,
  Partner,
  PersonAlias,
  Session,
  User,
} from '@dinkbook/core';

import type { KeyValueStorage } from '../../platform/storage';
import { parseStoredJson, type StoredItems } from './accountStorage';
import { BucketedTable } from './BucketedTable';

const MANIFEST_KEY = 'manifest';

interface Manifest {
  user: User;
  /** The buckets hold every change up to this cursor. Null means that they may be incomplete. */
  cursor: string | null;
  hasCompletedFirstPull: boolean;
  bucketCounts: Partial<Record<DeletableTable, number>>;
}

/** The account's records as the server last sent them. Only sync changes it, one page at a time. */
export class ServerCopy {
  readonly sessions = new BucketedTable<Session>('sessions');
  readonly partners = new BucketedTable<Partner>('partners');
  readonly personAliases = new BucketedTable<PersonAlias>('person_aliases');
  user: User;
  cursor: string | null;
  hasCompletedFirstPull: boolean;

  private readonly tables = [this.sessions, this.partners, this.personAliases];
  /** During a pull from the start, the records held from before that it has not sent yet. */
  private readonly unconfirmedIds = new Set<string>();
  private savedManifestJson: string | null | undefined;
  private isSavedCursorValid = true;

  constructor(
    private readonly storage: KeyValueStorage,
    items: StoredItems,
    fallbackUser: User,
  ) {
    this.savedManifestJson = items.get(MANIFEST_KEY);
    const manifest = parseStoredJson<Manifest>(this.savedManifestJson);
    this.user = manifest?.user ?? fallbackUser;
    this.cursor = manifest?.cursor ?? null;
    this.hasCompletedFirstPull = manifest?.hasCompletedFirstPull ?? false;
    if (!manifest) return;

    const loadResults = this.tables.map((table) =>
      table.loadBuckets(manifest.bucketCounts[table.name] ?? 0, items),
    );
    if (manifest.cursor === null || loadResults.includes(false)) this.resetCursor();
  }

  hasRecord(id: string): boolean {
    return this.tables.some((table) => table.getRecord(id) !== undefined);
  }

  /** Makes the next pull fetch everything. The present records stay readable until it ends. */
  resetCursor(): void {
    this.cursor = null;
    this.hasCompletedFirstPull = false;
    this.isSavedCursorValid = false;
    for (const table of this.tables) {
      for (const { id } of table.getRecords()) this.unconfirmedIds.add(id);
    }
  }

  /** Applies `page` in memory, and returns the ids of the records that it may have changed. */
  applyPage(page: HistoryPage): string[] {
    const receivedIds = [...page.sessions, ...page.partners, ...page.personAliases].map(
      (record) => record.id,
    );
    for (const id of receivedIds) this.unconfirmedIds.delete(id);

    let removedIds = page.removed.map((record) => record.id);
    if (!page.more) {
      removedIds = [...removedIds, ...this.unconfirmedIds];
      this.unconfirmedIds.clear();
      this.hasCompletedFirstPull = true;
    }

    for (const table of this.tables) {
      for (const id of removedIds) table.removeRecord(id);
    }
    for (const session of page.sessions) this.sessions.putRecord(session);
    for (const partner of page.partners) this.partners.putRecord(partner);
    for (const alias of page.personAliases) this.personAliases.putRecord(alias);
    this.user = page.user;
    this.cursor = page.cursor;
    return [...receivedIds, ...removedIds];
  }

  /** Writes the buckets, then the cursor, so that the saved cursor is never ahead of the buckets. */
  async saveChanges(): Promise<void> {
    if (!this.isSavedCursorValid) {
      // Rewriting an unreadable bucket hides the loss, so the old cursor must go first.
      await this.saveManifest(null);
      this.isSavedCursorValid = true;
    }
    for (const table of this.tables) await table.saveDirtyBuckets(this.storage);
    // `unconfirmedIds` is not saved, so a pull that has some starts again after a restart.
    await this.saveManifest(this.unconfirmedIds.size === 0 ? this.cursor : null);
  }

  private async saveManifest(cursor: string | null): Promise<void> {
    const manifest: Manifest = {
      user: this.user,
      cursor,
      hasCompletedFirstPull: this.hasCompletedFirstPull,
      bucketCounts: Object.fromEntries(this.tables.map((table) => [table.name, table.bucketCount])),
    };
    const manifestJson = JSON.stringify(manifest);
    if (manifestJson === this.savedManifestJson) return;
    await this.storage.setItem(MANIFEST_KEY, manifestJson);
    this.savedManifestJson = manifestJson;
  }
}
