import { around } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates } from './coordinates';

export interface PointIndex<Point> {
  findNearest: (origin: Coordinates, maxDistanceKm?: number) => Point | undefined;
  /** Nearest first. */
  findWithin: (origin: Coordinates, maxDistanceKm: number) => Point[];
}

export function createPointIndex<Point extends Coordinates>(
  points: readonly Point[],
): PointIndex<Point> {
  const tree = new KDBush(points.length);
  for (const { lng, lat } of points) tree.add(lng, lat);
  tree.finish();

  function findPoints(origin: Coordinates, maxCount: number, maxDistanceKm?: number): Point[] {
    const indexes = around(tree, origin.lng, origin.lat, maxCount, maxDistanceKm);
    return indexes.flatMap((index) => points[index] ?? []);
  }

  return {
    findNearest: (origin, maxDistanceKm) => findPoints(origin, 1, maxDistanceKm)[0],
    findWithin: (origin, maxDistanceKm) => findPoints(origin, Infinity, maxDistanceKm),
  };
}
