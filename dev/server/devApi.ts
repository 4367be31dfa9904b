import { systemClock } from '@dinkbook/server/src/clock';
import { createServer } from '@dinkbook/server/src/createServer';
import type { Database } from '@dinkbook/server/src/db/database';
import { createLogger } from '@dinkbook/server/src/logger';
import { DEFAULT_SERVER_SETTINGS } from '@dinkbook/server/src/settings';
import cors from 'cors';
import express, { type Express } from 'express';

import type { Inbox } from './inbox';
import { renderInboxPage } from './inboxPage';

/** The real server, with its mail and texts delivered to `inbox`. */
export function createDevApi(database: Database, inbox: Inbox): Express {
  return createServer({
    database,
    mail: inbox,
    sms: inbox,
    apple: null,
    clock: systemClock,
    logger: createLogger('warn'),
    settings: DEFAULT_SERVER_SETTINGS,
  });
}

/** Serves the inbox page at the root, and the API under /api to a page on `appPort`. */
export function createDevSite(database: Database, inbox: Inbox, appPort: number): Express {
  const corsOptions = { origin: new RegExp(`:${appPort}$`), exposedHeaders: 'Retry-After' };
  const site = express();
  site.use('/api', cors(corsOptions), createDevApi(database, inbox));
  site.get('/', (_request, response) => {
    response.send(renderInboxPage(inbox.messages));
  });
  return site;
}
