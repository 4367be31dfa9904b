import type { Court } from '@dinkbook/core';
import { DataTypes, type Sequelize } from 'sequelize';

import type { Instance } from './instance';

export interface CourtSearchColumns {
  nameKey: string;
  localityKey: string;
  wordPrefixes: string[];
  typoKeys: string[];
}

export interface CourtRow extends Omit<Court, 'distanceKm'>, CourtSearchColumns {
  addedBy: string | null;
  createdAt: Date;
  /** The CSV rows, OpenStreetMap elements or suggestion that this court was made from. */
  sourceIds: string[];
  /** True when the source had no name, so that the court is called by its street or town. */
  hasGeneratedName: boolean;
  /** The town and its region, as in "Springfield, IL". Null while the court is pending. */
  locality: string | null;
  /** Search words for the region and country that `locality` lacks: "Illinois", "QC Canada". */
  regionAliases: string | null;
}

export function defineCourtModels(sequelize: Sequelize) {
  return {
    Court: sequelize.define<Instance<CourtRow, 'createdAt'>>('court', {
      id: { type: DataTypes.UUID, primaryKey: true },
      name: DataTypes.TEXT,
      address: DataTypes.TEXT,
      lat: DataTypes.DOUBLE,
      lng: DataTypes.DOUBLE,
      courtsCount: DataTypes.INTEGER,
      indoor: DataTypes.TEXT,
      bookingUrl: DataTypes.TEXT,
      status: DataTypes.TEXT,
      addedBy: DataTypes.UUID,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      sourceIds: DataTypes.ARRAY(DataTypes.TEXT),
      hasGeneratedName: DataTypes.BOOLEAN,
      locality: DataTypes.TEXT,
      regionAliases: DataTypes.TEXT,
      nameKey: DataTypes.TEXT,
      localityKey: DataTypes.TEXT,
      wordPrefixes: DataTypes.ARRAY(DataTypes.TEXT),
      typoKeys: DataTypes.ARRAY(DataTypes.TEXT),
    }),
  };
}
