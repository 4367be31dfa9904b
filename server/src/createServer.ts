import compression from 'compression';
import express, { type Express } from 'express';
import helmet from 'helmet';

import { createAccountRoutes, createSignInRoutes } from './accounts/routes';
import { createCourtRoutes } from './courts/routes';
import type { ServerDependencies } from './dependencies';
import { requireCaller } from './http/authenticate';
import { createErrorHandler, refuseUnknownRoute } from './http/errorHandler';
import { createRequestLogger } from './http/requestLogger';
import { createSyncRoutes } from './sync/routes';

export function createServer(dependencies: ServerDependencies): Express {
  const { database, logger, settings } = dependencies;
  const app = express();
  app.set('trust proxy', settings.trustProxy);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), compression());
  app.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  app.get('/healthz', async (_request, response) => {
    await database.sequelize.authenticate();
    response.status(204).end();
  });

  app.use(createSignInRoutes(dependencies));

  // The token is checked first, so that an anonymous client cannot have a large body parsed.
  app.use(requireCaller(database), express.json({ limit: '4mb' }));
  app.use(createSyncRoutes(dependencies));
  app.use(createAccountRoutes(dependencies));
  app.use(createCourtRoutes(dependencies));

  app.use(refuseUnknownRoute, createErrorHandler(logger));
  return app;
}
