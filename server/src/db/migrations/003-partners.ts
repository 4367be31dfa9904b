import type { Migration } from './migration';

export const createPartnerTables: Migration = ({ context }) =>
  context.runSql(`
    CREATE TYPE link_source AS ENUM ('email', 'phone', 'session');

    CREATE TABLE partners (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      name text CHECK (char_length(name) BETWEEN 1 AND 40),
      name_key text,
      email text,
      phone text,
      linked_user_id uuid REFERENCES users,
      link_source link_source,
      created_at timestamptz NOT NULL,
      deleted_at timestamptz,
      -- Deferrable, so that one statement can swap two names.
      UNIQUE (owner_id, name_key) DEFERRABLE,
      CHECK (linked_user_id <> owner_id),
      CHECK ((linked_user_id IS NULL) = (link_source IS NULL)),
      CHECK (deleted_at IS NOT NULL OR num_nulls(name, name_key) = 0),
      CHECK (deleted_at IS NULL OR num_nonnulls(name, name_key, email, phone) = 0)
    );
    CREATE INDEX partners_email ON partners (email) WHERE email IS NOT NULL;
    CREATE INDEX partners_phone ON partners (phone) WHERE phone IS NOT NULL;
    CREATE INDEX partners_linked_user_id ON partners (linked_user_id)
      WHERE linked_user_id IS NOT NULL;

    CREATE TABLE person_aliases (
      id uuid PRIMARY KEY,
      owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      from_partner_id uuid NOT NULL REFERENCES partners ON DELETE CASCADE,
      to_partner_id uuid NOT NULL REFERENCES partners ON DELETE CASCADE,
      UNIQUE (owner_id, from_partner_id),
      CHECK (from_partner_id <> to_partner_id)
    );
    CREATE INDEX person_aliases_from_partner_id ON person_aliases (from_partner_id);
    CREATE INDEX person_aliases_to_partner_id ON person_aliases (to_partner_id);
  `);
