import type { Migration } from './migration';

export const createSyncTables: Migration = ({ context }) =>
  context.runSql(`
    CREATE TYPE synced_table AS ENUM ('partners', 'sessions', 'person_aliases');

    CREATE TABLE change_counters (
      user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
      version bigint NOT NULL
    ) WITH (fillfactor = 50);

    CREATE TABLE changes (
      user_id uuid NOT NULL REFERENCES change_counters ON DELETE CASCADE,
      table_name synced_table NOT NULL,
      record_id uuid NOT NULL,
      version bigint NOT NULL,
      -- The record comes first, so that one session's entries share an index page.
      PRIMARY KEY (record_id, table_name, user_id),
      UNIQUE (user_id, version)
    );

    CREATE TABLE applied_writes (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      write_id uuid NOT NULL,
      PRIMARY KEY (user_id, write_id)
    );

    CREATE TABLE tombstones (
      -- Not a synced_table, because courts get tombstones too.
      table_name text NOT NULL,
      record_id uuid NOT NULL,
      PRIMARY KEY (record_id, table_name)
    );
  `);
