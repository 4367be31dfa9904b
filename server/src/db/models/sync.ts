import type { DeletableTable } from '@dinkbook/core';
import { DataTypes, type Sequelize } from 'sequelize';

import type { Instance } from './instance';

export interface TombstoneRow {
  tableName: DeletableTable | 'courts';
  recordId: string;
}

/** The latest change of one record, as one account sees it. */
export interface ChangeRow {
  userId: string;
  tableName: DeletableTable;
  recordId: string;
  /** A bigint, which pg returns as a decimal string. */
  version: string;
}

interface AppliedWriteRow {
  userId: string;
  writeId: string;
}

export function defineSyncModels(sequelize: Sequelize) {
  return {
    Change: sequelize.define<Instance<ChangeRow>>('change', {
      userId: { type: DataTypes.UUID, primaryKey: true },
      tableName: { type: DataTypes.TEXT, primaryKey: true },
      recordId: { type: DataTypes.UUID, primaryKey: true },
      version: DataTypes.BIGINT,
    }),
    AppliedWrite: sequelize.define<Instance<AppliedWriteRow>>('appliedWrite', {
      userId: { type: DataTypes.UUID, primaryKey: true },
      writeId: { type: DataTypes.UUID, primaryKey: true },
    }),
    Tombstone: sequelize.define<Instance<TombstoneRow>>('tombstone', {
      tableName: { type: DataTypes.TEXT, primaryKey: true },
      recordId: { type: DataTypes.UUID, primaryKey: true },
    }),
  };
}
