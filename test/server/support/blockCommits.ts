import pg from 'pg';
import { vi } from 'vitest';

const BLOCKED_BACKENDS_SQL = `
  SELECT pid FROM pg_stat_activity
  WHERE datname = current_database() AND backend_type = 'client backend'
    AND wait_event_type = 'Lock'`;

/** Stops every writing transaction at its last statement, which records its changes. */
export async function blockCommits(databaseUrl: string) {
  const client = new pg.Client({ connectionString: databaseUrl, application_name: 'blocker' });
  await client.connect();
  await client.query('BEGIN; LOCK TABLE changes IN EXCLUSIVE MODE');

  async function countBlocked() {
    await client.query('SELECT pg_stat_clear_snapshot()');
    return (await client.query(BLOCKED_BACKENDS_SQL)).rowCount;
  }

  return {
    waitForBlocked: (count: number) =>
      vi.waitUntil(async () => (await countBlocked()) >= count, { timeout: 20_000, interval: 10 }),
    release: () => client.end(),
  };
}

/** Starts each action while those before it have done their work and not yet committed. */
export async function overlapActions(databaseUrl: string, actions) {
  const block = await blockCommits(databaseUrl);
  const results = [];
  for (const action of actions) {
    results.push(action());
    await block.waitForBlocked(results.length);
  }
  await block.release();
  return Promise.all(results);
}
