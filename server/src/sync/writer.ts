import type { WriteOperation } from '@dinkbook/core';

import type { ChangeScope } from './changes';

export interface WriteScope extends ChangeScope {
  callerId: string;
  now: Date;
}

/** The puts and deletes of the given tables. */
export type TableWrite<Table extends WriteOperation['table']> = WriteOperation & { table: Table };

/** Applies consecutive writes of one kind. Opening a writer loads what all of them need. */
export interface Writer<Write extends WriteOperation> {
  /** Either throws a RefusalError before it has changed anything, or applies the whole write. */
  applyWrite: (write: Write) => void | Promise<void>;
  /** Stores what `applyWrite` has only changed in memory. */
  flushWrites?: () => Promise<void>;
}
