import type { Partner, PersonAlias } from '@dinkbook/core';
import { DataTypes, type Sequelize } from 'sequelize';

import type { Instance } from './instance';

/** A deleted partner keeps its id and link for past sessions, and loses its name and contacts. */
export interface PartnerRow extends Omit<Partner, 'name'> {
  ownerId: string;
  name: string | null;
  nameKey: string | null;
  createdAt: Date;
  deletedAt: Date | null;
}

export interface PersonAliasRow extends PersonAlias {
  ownerId: string;
}

export function definePartnerModels(sequelize: Sequelize) {
  return {
    Partner: sequelize.define<Instance<PartnerRow>>('partner', {
      id: { type: DataTypes.UUID, primaryKey: true },
      ownerId: DataTypes.UUID,
      name: DataTypes.TEXT,
      nameKey: DataTypes.TEXT,
      email: DataTypes.TEXT,
      phone: DataTypes.TEXT,
      linkedUserId: DataTypes.UUID,
      linkSource: DataTypes.TEXT,
      createdAt: DataTypes.DATE,
      deletedAt: DataTypes.DATE,
    }),
    PersonAlias: sequelize.define<Instance<PersonAliasRow>>(
      'personAlias',
      {
        id: { type: DataTypes.UUID, primaryKey: true },
        ownerId: DataTypes.UUID,
        fromPartnerId: DataTypes.UUID,
        toPartnerId: DataTypes.UUID,
      },
      { tableName: 'person_aliases' },
    ),
  };
}
