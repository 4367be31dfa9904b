export interface MigrationContext {
  /** Runs one or more statements in the transaction that holds the migration lock. */
  runSql: (sql: string) => Promise<unknown>;
}

export type Migration = (parameters: { context: MigrationContext }) => Promise<unknown>;
