import type {
  Match,
  RoundRobinState,
  SessionFields,
  SessionPlayerPayload,
  ViewerSessionState,
} from '@dinkbook/core';
import { DataTypes, type Sequelize } from 'sequelize';

import type { Instance } from './instance';

export interface SessionRow extends Omit<SessionFields, 'roundRobin' | 'startedAt'> {
  creatorId: string;
  startedAt: Date;
  createdAt: Date;
  updatedAt: Date;
}

export interface SessionPlayerRow extends SessionPlayerPayload, ViewerSessionState {
  sessionId: string;
  /** The index in the session's players, or null once the creator has removed the player. */
  position: number | null;
}

export interface RoundRobinRow {
  id: string;
  sessionId: string;
  playerCount: number;
  state: RoundRobinState;
  lastScoredAt: Date | null;
}

export interface MatchRow extends Match {
  roundRobinId: string;
  state: 'pending' | 'scored';
}

export function defineSessionModels(sequelize: Sequelize) {
  return {
    Session: sequelize.define<Instance<SessionRow>>('session', {
      id: { type: DataTypes.UUID, primaryKey: true },
      creatorId: DataTypes.UUID,
      kind: DataTypes.TEXT,
      courtId: DataTypes.UUID,
      courtText: DataTypes.TEXT,
      startedAt: DataTypes.DATE,
      utcOffsetMin: DataTypes.SMALLINT,
      durationMin: DataTypes.SMALLINT,
      setsWon: DataTypes.SMALLINT,
      setsLost: DataTypes.SMALLINT,
      createdAt: DataTypes.DATE,
      updatedAt: DataTypes.DATE,
    }),
    SessionPlayer: sequelize.define<Instance<SessionPlayerRow>>('sessionPlayer', {
      id: { type: DataTypes.UUID, primaryKey: true },
      sessionId: DataTypes.UUID,
      position: DataTypes.SMALLINT,
      partnerId: DataTypes.UUID,
      userId: DataTypes.UUID,
      opponent: DataTypes.BOOLEAN,
      hidden: DataTypes.BOOLEAN,
      healthWritten: DataTypes.BOOLEAN,
      healthOptOut: DataTypes.BOOLEAN,
      healthWorkoutId: DataTypes.TEXT,
      healthWorkoutInterval: DataTypes.TEXT,
    }),
    RoundRobin: sequelize.define<Instance<RoundRobinRow>>('roundRobin', {
      id: { type: DataTypes.UUID, primaryKey: true },
      sessionId: DataTypes.UUID,
      playerCount: DataTypes.SMALLINT,
      state: DataTypes.TEXT,
      lastScoredAt: DataTypes.DATE,
    }),
    Match: sequelize.define<Instance<MatchRow>>('match', {
      id: { type: DataTypes.UUID, primaryKey: true },
      roundRobinId: DataTypes.UUID,
      order: DataTypes.SMALLINT,
      sideA: DataTypes.ARRAY(DataTypes.UUID),
      sideB: DataTypes.ARRAY(DataTypes.UUID),
      scoreA: DataTypes.SMALLINT,
      scoreB: DataTypes.SMALLINT,
      state: DataTypes.TEXT,
    }),
  };
}
