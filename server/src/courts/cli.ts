import { RefusalError } from '@dinkbook/core';
import { ConnectionError } from 'sequelize';

import { openDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { readDatabaseUrl, SettingsError } from '../settings';
import { CommandError } from './CommandError';
import { parseCommand, USAGE } from './commands';

async function runCommandLine(commandArguments: string[]): Promise<void> {
  if (commandArguments.includes('--help')) return console.log(USAGE);
  const runCommand = parseCommand(commandArguments);
  const database = openDatabase(readDatabaseUrl(process.env));
  try {
    await migrateDatabase(database);
    // npm runs a script in the package root, and passes the caller's directory as INIT_CWD.
    const workingDirectory = process.env.INIT_CWD ?? process.cwd();
    await runCommand({ database, workingDirectory, output: console });
  } finally {
    await database.sequelize.close();
  }
}

try {
  await runCommandLine(process.argv.slice(2));
} catch (error) {
  if (error instanceof ConnectionError) {
    console.error(`Cannot connect to the database at DATABASE_URL: ${error.message || error.name}`);
  } else if (
    error instanceof CommandError ||
    error instanceof RefusalError ||
    error instanceof SettingsError
  ) {
    console.error(error.message);
  } else {
    throw error;
  }
  process.exitCode = 1;
}
