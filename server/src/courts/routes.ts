import { Router } from 'express';

import type { ServerDependencies } from '../dependencies';

export function createCourtRoutes(_dependencies: ServerDependencies): Router {
  return Router();
}
