import { randomBytes } from 'node:crypto';

import { getDevDatabaseUrl } from '@dinkbook/dev/server/databaseUrl';
import { openDatabase } from '@dinkbook/server/src/db/database';
import { migrateDatabase } from '@dinkbook/server/src/db/migrate';
import pg from 'pg';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `sql` on a connection of its own. */
export async function runQuery(databaseUrl: string, sql: string, values?: unknown[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Runs `sql` on the PostgreSQL server's maintenance database. */
export function runAdminQuery(sql: string, values?: unknown[]) {
  return runQuery(getDatabaseUrl('postgres'), sql, values);
}

/** Creates a throwaway database with no tables. */
export async function createEmptyDatabase() {
  const name = `dinkbook_test_${randomBytes(8).toString('hex')}`;
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    drop: () => runAdminQuery(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

/** Creates a throwaway database, restores `dumpSql` into it, then migrates and opens it. */
export async function createTestDatabase(dumpSql?: string) {
  const { name, url, drop } = await createEmptyDatabase();
  if (dumpSql) await runQuery(url, dumpSql);
  const database = openDatabase(url);
  await migrateDatabase(database);
  return {
    name,
    url,
    database,
    async drop() {
      await database.sequelize.close();
      await drop();
    },
  };
}
