import type { Migration } from './migration';

export const createAccountTables: Migration = ({ context }) =>
  context.runSql(`
    CREATE TABLE users (
      id uuid PRIMARY KEY,
      display_name text CHECK (char_length(display_name) BETWEEN 1 AND 40),
      email text UNIQUE,
      phone text,
      phone_verified boolean NOT NULL DEFAULT false,
      health_sync boolean NOT NULL DEFAULT false,
      hidden_creator_ids uuid[] NOT NULL DEFAULT '{}',
      apple_subject text UNIQUE,
      apple_refresh_token text,
      created_at timestamptz NOT NULL,
      CHECK (phone IS NOT NULL OR NOT phone_verified)
    );
    CREATE UNIQUE INDEX users_verified_phone ON users (phone) WHERE phone_verified;

    CREATE TABLE auth_tokens (
      token_hash text PRIMARY KEY,
      -- A token without a user identifies a device of a deleted account.
      user_id uuid REFERENCES users ON DELETE SET NULL,
      created_at timestamptz NOT NULL
    );
    CREATE INDEX auth_tokens_user_id ON auth_tokens (user_id);

    CREATE TABLE one_time_codes (
      contact_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      attempt_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    -- The columns are those that rate-limiter-flexible expects. Unlogged, because a counter is
    -- not worth a disk flush per request: only a crash of PostgreSQL resets it.
    CREATE UNLOGGED TABLE rate_limits (
      key varchar(255) PRIMARY KEY,
      points integer NOT NULL DEFAULT 0,
      expire bigint
    );
  `);
