import {
  courtSuggestionSchema,
  courtTextSchema,
  createInvalidInputError,
  createObjectSchema,
  DAY_MS,
  DEFAULT_COURT_RADIUS_KM,
  MAX_COURT_RADIUS_KM,
  parseInput,
  type Court,
} from '@dinkbook/core';
import { Router } from 'express';

import type { ServerDependencies } from '../dependencies';
import { getCaller } from '../http/authenticate';
import { createRateLimiter } from '../http/rateLimiter';
import { createDecimalSchema, latitudeSchema, longitudeSchema } from './coordinates';
import { searchCourtsByText, searchCourtsInArea, type SearchScope } from './searchCourts';
import { suggestCourt } from './suggestCourt';

const SUGGESTION_LIMIT = {
  name: 'court-suggestions',
  maxCount: 20,
  windowMs: DAY_MS,
  message: 'You’ve suggested a lot of courts today. Send this one tomorrow.',
};

const courtQuerySchema = createObjectSchema({
  q: courtTextSchema.nullable().default(null),
  lat: latitudeSchema,
  lng: longitudeSchema,
  radius: createDecimalSchema(0, MAX_COURT_RADIUS_KM).positive().default(DEFAULT_COURT_RADIUS_KM),
});

function searchCourts(scope: SearchScope, query: unknown): Promise<Court[]> {
  const { q, lat, lng, radius } = parseInput(courtQuerySchema, query);
  if (lat !== undefined && lng !== undefined) {
    return searchCourtsInArea(scope, { lat, lng, radiusKm: radius }, q);
  }
  if (q && lat === undefined && lng === undefined) return searchCourtsByText(scope, q);
  throw createInvalidInputError('Search with q, with lat and lng, or with all three.');
}

export function createCourtRoutes({ database }: ServerDependencies): Router {
  const suggestionLimiter = createRateLimiter(database, SUGGESTION_LIMIT);
  const router = Router();

  router.get('/courts', async (request, response) => {
    const scope = { database, viewerId: getCaller(response).id };
    response.json({ courts: await searchCourts(scope, request.query) });
  });

  router.post('/courts', async (request, response) => {
    const authorId = getCaller(response).id;
    const suggestion = parseInput(courtSuggestionSchema, request.body);
    await suggestionLimiter.consumeQuota(authorId);
    response.status(201).json({ court: await suggestCourt(database, authorId, suggestion) });
  });

  return router;
}
