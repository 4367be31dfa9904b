import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { createTestDatabase } from '../support/database';
import { importCsv } from './importCsv';

const HEADER = 'source_id,name,lat,courts_count,booking_url,street,lng,city,region';
const BOOKING_URL = 'https://example.com/book';

let testDatabase;

beforeAll(async () => {
  testDatabase = await createTestDatabase();
});

beforeEach(() => testDatabase.database.Court.destroy({ where: {} }));

afterAll(() => testDatabase.drop());

function importRows(...rows) {
  const lines = rows.map(({ id, name, lat = 39.8, count, bookingUrl, street }) =>
    [id, name, lat, count, bookingUrl, street, -89.65, 'Springfield', 'IL'].join(),
  );
  return importCsv(testDatabase.database, [HEADER, ...lines].join('\n'));
}

function listCourts() {
  return testDatabase.database.Court.findAll({ order: ['name'], raw: true });
}

describe('a second import', () => {
  it('of the same file changes nothing', async () => {
    const rows = [{ id: 'a' }, { id: 'b', name: 'Elm Park' }, { name: 'Oak Hall', lat: 40 }];
    await importRows(...rows);

    expect(await importRows(...rows)).toEqual({
      addedCount: 0,
      updatedCount: 0,
      unchangedCount: 2,
    });
  });

  it('updates a renamed and moved court in place', async () => {
    await importRows({ id: 'a', name: 'Elm Park' });
    const [{ id }] = await listCourts();

    await importRows({ id: 'a', name: 'Oak Hall', lat: 40, count: 6 });

    expect(await listCourts()).toMatchObject([
      { id, name: 'Oak Hall', nameKey: 'oak hall', lat: 40, courtsCount: 6 },
    ]);
  });

  it('clears a booking link that the file no longer has', async () => {
    await importRows({ id: 'a', bookingUrl: BOOKING_URL });
    await importRows({ id: 'a' });

    expect(await listCourts()).toMatchObject([{ bookingUrl: null }]);
  });

  it('adds a new pitch to its stored venue', async () => {
    await importRows({ id: 'b', count: 1 });
    await importRows({ id: 'a', count: 1, lat: 39.8005 }, { id: 'b', count: 1 });

    expect(await listCourts()).toMatchObject([{ courtsCount: 2 }]);
  });

  it('from another source doubles no venue and erases none of its details', async () => {
    await importRows({ id: 'a', name: 'Elm Park', bookingUrl: BOOKING_URL, street: '1 Elm St' });
    await importRows({ id: 'other', lat: 39.8003, count: 4 });

    expect(await listCourts()).toMatchObject([
      {
        name: 'Elm Park',
        address: '1 Elm St, Springfield, IL',
        bookingUrl: BOOKING_URL,
        courtsCount: 4,
      },
    ]);
  });

  it('keeps a neighbour with another name as a court of its own', async () => {
    await importRows({ id: 'a', name: 'Elm Park' });
    await importRows({ id: 'b', name: 'Oak Hall', lat: 39.8003 });

    expect(await listCourts()).toMatchObject([{ name: 'Elm Park' }, { name: 'Oak Hall' }]);
  });

  it('at the same time doubles nothing', async () => {
    await Promise.all([1, 2, 3].map(() => importRows({ id: 'a', name: 'Elm Park' })));

    expect(await listCourts()).toHaveLength(1);
  });
});
