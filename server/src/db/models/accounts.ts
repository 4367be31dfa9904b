import type { User } from '@dinkbook/core';
import { DataTypes, type Sequelize } from 'sequelize';

import type { Instance } from './instance';

export type UserProfile = Omit<User, 'canVerifyPhone'>;

interface UserRow extends UserProfile {
  appleSubject: string | null;
  appleRefreshToken: string | null;
  createdAt: Date;
}

export type UserInstance = Instance<UserRow, Exclude<keyof UserRow, 'createdAt'>>;

interface AuthTokenRow {
  tokenHash: string;
  /** Null once the account is deleted. */
  userId: string | null;
  createdAt: Date;
}

interface OneTimeCodeRow {
  contactHash: string;
  codeHash: string;
  attemptCount: number;
  expiresAt: Date;
}

export function defineAccountModels(sequelize: Sequelize) {
  return {
    User: sequelize.define<UserInstance>('user', {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      displayName: DataTypes.TEXT,
      email: DataTypes.TEXT,
      phone: DataTypes.TEXT,
      phoneVerified: DataTypes.BOOLEAN,
      healthSync: DataTypes.BOOLEAN,
      hiddenCreatorIds: DataTypes.ARRAY(DataTypes.UUID),
      appleSubject: DataTypes.TEXT,
      appleRefreshToken: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
    }),
    AuthToken: sequelize.define<Instance<AuthTokenRow>>('authToken', {
      tokenHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      createdAt: DataTypes.DATE,
    }),
    OneTimeCode: sequelize.define<Instance<OneTimeCodeRow>>('oneTimeCode', {
      contactHash: { type: DataTypes.TEXT, primaryKey: true },
      codeHash: DataTypes.TEXT,
      attemptCount: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    }),
  };
}
