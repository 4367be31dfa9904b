import { MINUTE_MS, SECOND_MS } from '@dinkbook/core';
import pg from 'pg';
import { Sequelize } from 'sequelize';

import { defineAccountModels } from './models/accounts';
import { defineCourtModels } from './models/courts';
import { definePartnerModels } from './models/partners';
import { defineSessionModels } from './models/sessions';
import { defineSyncModels } from './models/sync';

export type Database = ReturnType<typeof openDatabase>;

const POOL_SIZE = 10;

// Sequelize adds its error listener a tick after connecting. A connection that PostgreSQL ends
// within that tick would crash the process; with this listener, only its first query fails.
class GuardedClient extends pg.Client {
  constructor(config: pg.ClientConfig) {
    super(config);
    this.on('error', () => {});
  }
}

/** Connects on first use. `database.sequelize.close()` ends the connections. */
export function openDatabase(databaseUrl: string) {
  const sequelize = new Sequelize(databaseUrl, {
    dialectModule: { ...pg, Client: GuardedClient },
    logging: false,
    define: { underscored: true, timestamps: false },
    pool: { max: POOL_SIZE },
    dialectOptions: {
      keepAlive: true,
      connectionTimeoutMillis: 5 * SECOND_MS,
      // Releases the locks of a server process that froze or lost its network.
      idle_in_transaction_session_timeout: MINUTE_MS,
    },
  });
  return {
    sequelize,
    ...defineAccountModels(sequelize),
    ...defineCourtModels(sequelize),
    ...definePartnerModels(sequelize),
    ...defineSessionModels(sequelize),
    ...defineSyncModels(sequelize),
  };
}
