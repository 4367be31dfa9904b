import type { Migration } from './migration';

export const createSessionTables: Migration = ({ context }) =>
  context.runSql(`
    CREATE TYPE session_kind AS ENUM ('casual', 'round_robin');
    CREATE TYPE round_robin_state AS ENUM ('in_progress', 'finished', 'abandoned');
    CREATE TYPE match_state AS ENUM ('pending', 'scored');

    CREATE TABLE sessions (
      id uuid PRIMARY KEY,
      creator_id uuid NOT NULL REFERENCES users,
      kind session_kind NOT NULL,
      court_id uuid REFERENCES courts ON DELETE SET NULL,
      court_text text,
      started_at timestamptz NOT NULL,
      utc_offset_min smallint NOT NULL,
      duration_min smallint NOT NULL CHECK (duration_min BETWEEN 5 AND 600),
      sets_won smallint CHECK (sets_won BETWEEN 0 AND 99),
      sets_lost smallint CHECK (sets_lost BETWEEN 0 AND 99),
      created_at timestamptz NOT NULL,
      updated_at timestamptz NOT NULL,
      CHECK ((sets_won IS NULL) = (sets_lost IS NULL))
    );
    CREATE INDEX sessions_creator_id ON sessions (creator_id);
    CREATE INDEX sessions_court_id ON sessions (court_id) WHERE court_id IS NOT NULL;

    CREATE TABLE session_players (
      id uuid PRIMARY KEY,
      session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
      position smallint,
      partner_id uuid REFERENCES partners,
      user_id uuid REFERENCES users,
      opponent boolean NOT NULL DEFAULT false,
      hidden boolean NOT NULL DEFAULT false,
      health_written boolean NOT NULL DEFAULT false,
      health_opt_out boolean NOT NULL DEFAULT false,
      health_workout_id text,
      health_workout_interval text
    );
    CREATE INDEX session_players_session_id ON session_players (session_id);
    CREATE INDEX session_players_partner_id ON session_players (partner_id)
      WHERE partner_id IS NOT NULL;
    CREATE INDEX session_players_user_id ON session_players (user_id) WHERE user_id IS NOT NULL;

    CREATE TABLE round_robins (
      id uuid PRIMARY KEY,
      session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
      player_count smallint NOT NULL CHECK (player_count IN (3, 4)),
      state round_robin_state NOT NULL,
      last_scored_at timestamptz
    );

    CREATE TABLE matches (
      id uuid PRIMARY KEY,
      round_robin_id uuid NOT NULL REFERENCES round_robins ON DELETE CASCADE,
      "order" smallint NOT NULL,
      side_a uuid[] NOT NULL,
      side_b uuid[] NOT NULL,
      score_a smallint CHECK (score_a BETWEEN 0 AND 99),
      score_b smallint CHECK (score_b BETWEEN 0 AND 99),
      state match_state NOT NULL,
      UNIQUE (round_robin_id, "order"),
      CHECK (score_a <> score_b),
      CHECK (num_nonnulls(score_a, score_b) = CASE state WHEN 'scored' THEN 2 ELSE 0 END)
    );
  `);
