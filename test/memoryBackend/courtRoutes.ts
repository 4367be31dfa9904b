import { randomUUID } from 'node:crypto';

import {
  courtSuggestionSchema,
  createInvalidInputError,
  DEFAULT_COURT_RADIUS_KM,
  getNameKey,
  MAX_COURT_RESULTS,
  parseInput,
} from '@dinkbook/core';
import { Router } from 'express';
import { distance } from 'geokdbush';

export function createCourtRoutes(store) {
  const router = Router();

  router.get('/courts', ({ query }, response) => {
    const { q = '', lat, lng, radius = DEFAULT_COURT_RADIUS_KM } = query;
    const hasPoint = lat !== undefined && lng !== undefined;
    if (!q && !hasPoint) throw createInvalidInputError('q, or lat and lng, must be set');
    const courts = store.courts
      .filter((court) => court.status === 'approved' || court.addedBy === response.locals.caller.id)
      .filter((court) => getNameKey(`${court.name} ${court.address}`).includes(getNameKey(q)))
      .filter((court) => !hasPoint || court.lat !== null)
      .map(({ addedBy: _, ...court }) => ({
        ...court,
        distanceKm: hasPoint ? distance(Number(lng), Number(lat), court.lng, court.lat) : null,
      }))
      .filter((court) => !hasPoint || court.distanceKm <= Number(radius))
      .sort((left, right) => left.distanceKm - right.distanceKm);
    response.json({ courts: courts.slice(0, MAX_COURT_RESULTS) });
  });

  router.post('/courts', ({ body }, response) => {
    const court = {
      ...parseInput(courtSuggestionSchema, body),
      id: randomUUID(),
      lat: null,
      lng: null,
      courtsCount: null,
      status: 'pending',
      distanceKm: null,
    };
    store.courts.push({ ...court, addedBy: response.locals.caller.id });
    response.status(201).json({ court });
  });

  return router;
}
