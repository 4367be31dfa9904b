import type { Migration } from './migration';

export const createCourtTables: Migration = ({ context }) =>
  context.runSql(`
    CREATE TYPE court_setting AS ENUM ('indoor', 'outdoor', 'both', 'unknown');
    CREATE TYPE court_status AS ENUM ('pending', 'approved');

    CREATE TABLE courts (
      id uuid PRIMARY KEY,
      name text NOT NULL,
      address text NOT NULL,
      lat double precision CHECK (lat BETWEEN -90 AND 90),
      lng double precision CHECK (lng BETWEEN -180 AND 180),
      courts_count integer CHECK (courts_count > 0),
      indoor court_setting NOT NULL DEFAULT 'unknown',
      booking_url text,
      status court_status NOT NULL,
      added_by uuid REFERENCES users ON DELETE SET NULL
    );
    CREATE INDEX courts_added_by ON courts (added_by) WHERE added_by IS NOT NULL;
  `);
