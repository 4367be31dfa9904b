import { openDatabase, type Database } from '@dinkbook/server/src/db/database';
import { migrateDatabase } from '@dinkbook/server/src/db/migrate';
import { getErrorCode } from '@dinkbook/server/src/logger';
import { readDatabaseUrl } from '@dinkbook/server/src/settings';

import { getDevDatabaseUrl } from './databaseUrl';
import { StartupError } from './StartupError';

const MISSING_DATABASE_CODE = '3D000';

async function createDatabase(url: URL): Promise<void> {
  const maintenanceUrl = Object.assign(new URL(url), { pathname: '/postgres' });
  const { sequelize } = openDatabase(maintenanceUrl.href);
  try {
    const name = decodeURIComponent(url.pathname.slice(1));
    const options = { template: 'template0', encoding: 'UTF8' };
    await sequelize.getQueryInterface().createDatabase(name, options);
  } finally {
    await sequelize.close();
  }
}

async function ensureDatabaseExists(database: Database, url: URL): Promise<void> {
  try {
    await database.sequelize.authenticate();
  } catch (error) {
    if (getErrorCode(error) !== MISSING_DATABASE_CODE) throw error;
    await createDatabase(url);
  }
}

/** Opens the development database, after creating and migrating it as needed. */
export async function openDevDatabase(): Promise<Database> {
  const url = new URL(readDatabaseUrl({ DATABASE_URL: getDevDatabaseUrl() }));
  const database = openDatabase(url.href);
  try {
    await ensureDatabaseExists(database, url);
  } catch (error) {
    const reason = (error as Error).message || getErrorCode(error);
    throw new StartupError(
      `Cannot use PostgreSQL at ${url.host}: ${reason}\n` +
        'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/dinkbook_dev',
    );
  }
  await migrateDatabase(database);
  return database;
}
