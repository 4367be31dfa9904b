const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/dinkbook_dev';

/** Returns the development database's URL. Tests create their databases on the same server. */
export function getDevDatabaseUrl(): string {
  return (process.env.DATABASE_URL as string | undefined) || DEFAULT_DATABASE_URL;
}
