import type { Migration } from './migration';

export const trackDeletedRecords: Migration = ({ context }) =>
  context.runSql(`
    -- A token without a user identifies a device of a deleted account.
    ALTER TABLE auth_tokens
      ALTER user_id DROP NOT NULL,
      DROP CONSTRAINT auth_tokens_user_id_fkey,
      ADD FOREIGN KEY (user_id) REFERENCES users ON DELETE SET NULL;

    -- Courts are not a synced_table, but they get tombstones too.
    ALTER TABLE tombstones ALTER table_name TYPE text;
  `);
