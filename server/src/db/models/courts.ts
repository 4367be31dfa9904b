import type { Court } from '@dinkbook/core';
import { DataTypes, type Sequelize } from 'sequelize';

import type { Instance } from './instance';

export interface CourtRow extends Omit<Court, 'distanceKm'> {
  addedBy: string | null;
}

export function defineCourtModels(sequelize: Sequelize) {
  return {
    Court: sequelize.define<Instance<CourtRow, 'id' | 'indoor'>>('court', {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      name: DataTypes.TEXT,
      address: DataTypes.TEXT,
      lat: DataTypes.DOUBLE,
      lng: DataTypes.DOUBLE,
      courtsCount: DataTypes.INTEGER,
      indoor: DataTypes.TEXT,
      bookingUrl: DataTypes.TEXT,
      status: DataTypes.TEXT,
      addedBy: DataTypes.UUID,
    }),
  };
}
