import type { WriteOperation } from '@dinkbook/core';

import type { ChangeScope } from './changes';

export type CallerWrite = WriteOperation & { callerId: string };

/** The puts and deletes of the given tables. */
export type TableWrite<Table extends CallerWrite['table']> = CallerWrite & { table: Table };

export interface WriteScope extends ChangeScope {
  now: Date;
}

/** For writers that serve one account. The session writer serves several at once. */
export interface CallerScope extends WriteScope {
  callerId: string;
}

/** Applies consecutive writes of one kind. Opening a writer loads what all of them need. */
export interface Writer<Write extends CallerWrite> {
  /** Either throws a RefusalError before it has changed anything, or applies the whole write. */
  applyWrite: (write: Write) => void | Promise<void>;
  /** Stores what `applyWrite` has only changed in memory. */
  flushWrites?: () => Promise<void>;
}
