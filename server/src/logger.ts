import { pino, type DestinationStream, type LevelWithSilent, type Logger } from 'pino';

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, timestamp: pino.stdTimeFunctions.isoTime }, destination);
}

/**
 * Sequelize reports a failed commit or rollback through `console.warn`, and has no option for it.
 * The error message that it quotes is omitted, as in `describeError`.
 */
export function redirectConsoleWarnings(logger: Logger): void {
  console.warn = (message: unknown) => logger.warn(String(message).replace(/".*"/s, '[omitted]'));
}

/** Returns the code of a Node.js, SMTP or PostgreSQL error, also when Sequelize has wrapped it. */
export function getErrorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if ('original' in error) return getErrorCode(error.original);
  return 'code' in error && typeof error.code === 'string' ? error.code : undefined;
}

/** Omits the message: those of SMTP and PostgreSQL quote addresses and column values. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return { name: typeof error };
  const frames = (error.stack ?? '').replace(error.message, '').match(/(?<=^ {4}at ).*/gm);
  return { name: error.name, code: getErrorCode(error), frames };
}
