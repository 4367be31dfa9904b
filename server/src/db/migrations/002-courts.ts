import type { Migration } from './migration';

export const createCourtTables: Migration = ({ context }) =>
  context.runSql(`
    -- A trusted extension: the database's owner can create it without being a superuser.
    CREATE EXTENSION IF NOT EXISTS cube;

    -- A point on the unit sphere. Straight-line distance between such points orders them as
    -- great-circle distance does, with no special case at the poles or the 180th meridian.
    CREATE FUNCTION to_unit_vector(lat double precision, lng double precision) RETURNS cube
      LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
      RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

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
      booking_url text CHECK (booking_url LIKE 'https://%'),
      status court_status NOT NULL,
      added_by uuid REFERENCES users ON DELETE SET NULL,
      created_at timestamptz NOT NULL DEFAULT now(),
      source_ids text[] NOT NULL,
      has_generated_name boolean NOT NULL,
      locality text,
      region_aliases text,
      name_key text COLLATE "C" NOT NULL,
      locality_key text COLLATE "C" NOT NULL,
      word_prefixes text[] COLLATE "C" NOT NULL,
      typo_keys text[] COLLATE "C" NOT NULL,
      unit_vector cube GENERATED ALWAYS AS (to_unit_vector(lat, lng)) STORED,
      CHECK (status = 'pending' OR (lat IS NOT NULL AND lng IS NOT NULL))
    );
    CREATE INDEX courts_added_by ON courts (added_by) WHERE added_by IS NOT NULL;
    CREATE INDEX courts_name_key ON courts (name_key);
    CREATE INDEX courts_locality_key ON courts (locality_key, name_key);
    CREATE INDEX courts_word_prefixes ON courts USING gin (word_prefixes);
    CREATE INDEX courts_typo_keys ON courts USING gin (typo_keys);
    CREATE INDEX courts_unit_vector ON courts USING gist (unit_vector);
  `);
