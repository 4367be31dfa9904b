import { Umzug, type UmzugStorage } from 'umzug';

import type { Database } from './database';
import { createAccountTables } from './migrations/001-accounts';
import { createCourtTables } from './migrations/002-courts';
import { createPartnerTables } from './migrations/003-partners';
import { createSessionTables } from './migrations/004-sessions';
import { createSyncTables } from './migrations/005-sync';
import type { MigrationContext } from './migrations/migration';
import { acquireAdvisoryLock, queryRows, type TransactionScope } from './queries';

// Append only: a released migration is never edited.
const MIGRATIONS = [
  { name: '001-accounts', up: createAccountTables },
  { name: '002-courts', up: createCourtTables },
  { name: '003-partners', up: createPartnerTables },
  { name: '004-sessions', up: createSessionTables },
  { name: '005-sync', up: createSyncTables },
];

/** Umzug's SequelizeStorage takes no transaction, so a crash could leave a migration unrecorded. */
function createTransactionalStorage(scope: TransactionScope): UmzugStorage {
  return {
    async executed() {
      await queryRows(scope, 'CREATE TABLE IF NOT EXISTS migrations (name text PRIMARY KEY)');
      const rows = await queryRows<{ name: string }>(scope, 'SELECT name FROM migrations');
      return rows.map((row) => row.name);
    },
    async logMigration({ name }) {
      await queryRows(scope, 'INSERT INTO migrations VALUES ($name)', { name });
    },
    async unlogMigration({ name }) {
      await queryRows(scope, 'DELETE FROM migrations WHERE name = $name', { name });
    },
  };
}

/** Applies the pending migrations in one transaction, and returns their names. */
export function migrateDatabase(database: Database): Promise<string[]> {
  return database.sequelize.transaction(async (transaction) => {
    const scope = { database, transaction };
    await acquireAdvisoryLock(scope, 'migrations', 'exclusive');
    const umzug = new Umzug<MigrationContext>({
      migrations: MIGRATIONS,
      context: { runSql: (sql) => database.sequelize.query(sql, { transaction }) },
      storage: createTransactionalStorage(scope),
      logger: undefined,
    });
    const appliedMigrations = await umzug.up();
    return appliedMigrations.map((migration) => migration.name);
  });
}
