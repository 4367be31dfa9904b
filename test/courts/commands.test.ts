import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { parseCommand } from '@dinkbook/server/src/courts/commands';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { signUp } from '../support/apiClient';
import { createEmptyDatabase, runAdminQuery } from '../support/database';
import { startTestServer } from '../support/testServer';

const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures');

let server;
let outputLines;

beforeAll(async () => {
  server = await startTestServer();
});

beforeEach(async () => {
  outputLines = [];
  await server.database.Court.destroy({ where: {} });
});

afterAll(() => server.stop());

async function runCommand(...commandArguments) {
  const appendLine = (line) => outputLines.push(line);
  await parseCommand(commandArguments)({
    database: server.database,
    workingDirectory: FIXTURE_DIRECTORY,
    output: { log: appendLine, error: appendLine },
  });
}

async function createSuggestion() {
  const author = await signUp(server);
  const suggestion = { name: 'Elm Barn', address: '1 Elm St' };
  return (await author.requestBody('POST', '/courts', suggestion)).court.id;
}

/** Returns the URL of an empty database, as an owner with no other privilege. */
async function createOwnedDatabase() {
  const { name, url, drop } = await createEmptyDatabase();
  const password = randomUUID();
  await runAdminQuery(`CREATE ROLE ${name} LOGIN NOSUPERUSER PASSWORD '${password}'`);
  onTestFinished(async () => {
    await drop();
    await runAdminQuery(`DROP ROLE ${name}`);
  });
  await runAdminQuery(`ALTER DATABASE ${name} OWNER TO ${name}`);
  return Object.assign(new URL(url), { username: name, password }).href;
}

describe('npm run courts', () => {
  it('imports a file relative to the caller, as a database owner who is no superuser', async () => {
    const { stdout } = await promisify(execFile)(
      'npm',
      [
        '--prefix',
        '../../..',
        '--no-update-notifier',
        'run',
        'courts',
        '--',
        'import',
        'courts.csv',
      ],
      {
        cwd: FIXTURE_DIRECTORY,
        env: { ...process.env, DATABASE_URL: await createOwnedDatabase() },
      },
    );

    expect(stdout).toContain('Saved 5 of 5\n5 added, 0 updated, 0 unchanged.');
  }, 60_000);

  it('imports the good rows, reports the bad one and fails', async () => {
    await expect(runCommand('import', 'bad-row.csv')).rejects.toThrow('Bad rows skipped: 1');

    expect(outputLines).toContain('line 3: lat is "north": lat must be a number from -90 to 90');
    expect(await server.database.Court.count()).toBe(1);
  });

  it('lists a pending suggestion with its id', async () => {
    const courtId = await createSuggestion();

    await runCommand('pending');

    expect(outputLines).toEqual([expect.stringContaining(`${courtId}  Elm Barn`), '1 pending.']);
  });

  it('approves at a position pasted from a map', async () => {
    await runCommand('approve', await createSuggestion(), '39.799,', '-89.644');

    expect(await server.database.Court.findAll({ raw: true })).toMatchObject([
      { status: 'approved', lat: 39.799, lng: -89.644, locality: 'Springfield, IL' },
    ]);
  });

  it('rejects a suggestion', async () => {
    await runCommand('reject', await createSuggestion());

    expect(await server.database.Court.count()).toBe(0);
  });

  it.each([
    ['no command', [], 'Usage'],
    ['a missing file', ['import', 'missing.csv'], 'Cannot read the file'],
    ['no coordinates', ['approve', randomUUID()], 'approve ID LAT LNG'],
    ['decimal commas', ['approve', randomUUID(), '39,8', '-89,6'], 'approve ID LAT LNG'],
    ['swapped coordinates', ['approve', randomUUID(), '-89.6', '39.8'], 'No town is within'],
    ['a malformed id', ['reject', '12'], 'id must be a UUID'],
    ['an unknown id', ['reject', randomUUID()], 'No pending court has the id'],
  ])('names the cause for %s', async (_variant, commandArguments, expectedMessage) => {
    await expect(runCommand(...commandArguments)).rejects.toThrow(expectedMessage);
  });
});
