import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createApiClient, signUp } from '../support/apiClient';
import { startTestServer } from '../support/testServer';
import { importCsv } from './importCsv';

const DENVER_ROWS = Array.from(
  { length: 60 },
  (_row, index) => `Club ${index},Aurora Street,Denver,CO,${39.7 + index / 500},-105`,
);

const DIRECTORY_CSV = `name,street,city,region,lat,lng
Willow Park,12 Elm Street,Springfield,IL,39.8,-89.65
Ace's Barn,,Springfield,IL,39.9,-89.65
Ozark Yard,,Springfield,MO,37.2,-93.3
Springfield Road Gym,,Peoria,IL,40.7,-89.65
Depot Hall,9 Springfield Avenue,Chicago,IL,41.9,-87.7
Parc Érable,,Montréal,Quebec,45.5,-73.6
Maple Gym,,London,ON,42.98,-81.25
Thames Hall,,London,England,51.5,-0.12
Swan Club,,Perth,WA,-31.95,115.86
Sân Biển,,Đà Nẵng,Da Nang,16.05,108.2
河濱匹克球場,,Tainan,Taiwan,23,120.2
100% Dink,,St. Louis,MO,38.6,-90.2
1000 Lobs,,Boise,ID,43.6,-116.2
net_play,,Boise,ID,43.7,-116.2
Network Center,,Boise,ID,43.8,-116.2
West Lagoon,,Waiyevo,Northern,-16.8,179.95
East Lagoon,,Waiyevo,Northern,-16.8,-179.98
${DENVER_ROWS.join('\n')}
Zenith Dome,,Aurora,CO,39.73,-104.5`;

let server;
let player;

beforeAll(async () => {
  server = await startTestServer();
  await importCsv(server.database, DIRECTORY_CSV);
  player = await signUp(server);
});

afterAll(() => server.stop());

async function searchCourts(query) {
  return (await player.requestBody('GET', `/courts?${new URLSearchParams(query)}`)).courts;
}

async function searchNames(query) {
  return (await searchCourts(query)).map((court) => court.name);
}

describe('a text search', () => {
  it('answers with the public fields of a court', async () => {
    expect(await searchCourts({ q: 'willow' })).toEqual([
      {
        id: expect.any(String),
        name: 'Willow Park',
        address: '12 Elm Street, Springfield, IL',
        lat: 39.8,
        lng: -89.65,
        courtsCount: null,
        indoor: 'unknown',
        bookingUrl: null,
        status: 'approved',
        distanceKm: null,
      },
    ]);
  });

  it('ranks the town first, then names, then streets', async () => {
    expect(await searchNames({ q: 'Springfield' })).toEqual([
      "Ace's Barn",
      'Willow Park',
      'Ozark Yard',
      'Springfield Road Gym',
      'Depot Hall',
    ]);
  });

  it('keeps the town first when more than 50 courts match', async () => {
    const names = await searchNames({ q: 'aurora' });

    expect(names).toHaveLength(50);
    expect(names[0]).toBe('Zenith Dome');
  });

  it.each([
    ['Springfield, MO', 'Ozark Yard'],
    ['springfield missouri', 'Ozark Yard'],
    ['MONTREAL', 'Parc Érable'],
    ['Montre\u0301al', 'Parc Érable'],
    ['Montreal, QC', 'Parc Érable'],
    ['Montreal, Canada', 'Parc Érable'],
    ['London, Ontario', 'Maple Gym'],
    ['London, UK', 'Thames Hall'],
    ['Perth, Western Australia', 'Swan Club'],
    ['Chicago, United States', 'Depot Hall'],
    ['da nang', 'Sân Biển'],
    ['匹克球', '河濱匹克球場'],
    ['chic', 'Depot Hall'],
    ['pickleball courts in Chicago', 'Depot Hall'],
    ['park willow', 'Willow Park'],
    ['Ace’s', "Ace's Barn"],
    ['Saint Louis', '100% Dink'],
    ['Chicgo', 'Depot Hall'],
    ['Chiccago', 'Depot Hall'],
    ['Chikago', 'Depot Hall'],
    ['Springfeild, MO', 'Ozark Yard'],
    ['100%', '100% Dink'],
    ['net_', 'net_play'],
  ])('for %j finds only %j', async (text, expectedName) => {
    expect(await searchNames({ q: text })).toEqual([expectedName]);
  });

  it.each([
    '%',
    '_',
    'S%',
    '\\',
    "'; DROP TABLE courts; --",
    '$lat',
    'Springfield, IN',
    'Perth, Washington',
  ])('for %j finds nothing', async (text) => {
    expect(await searchNames({ q: text })).toEqual([]);
  });
});

describe('a search near a point', () => {
  it('lists the courts within 25 km, nearest first, with their distances', async () => {
    expect(await searchCourts({ lat: 39.7, lng: -89.65 })).toMatchObject([
      { name: 'Willow Park', distanceKm: expect.closeTo(11.12) },
      { name: "Ace's Barn", distanceKm: expect.closeTo(22.24) },
    ]);
  });

  it('excludes a court just beyond the radius', async () => {
    const origin = { lat: 39.7, lng: -89.75 };

    expect(await searchNames({ ...origin, radius: 14 })).toEqual([]);
    expect(await searchNames({ ...origin, radius: 14.1 })).toEqual(['Willow Park']);
  });

  it('measures across the 180th meridian', async () => {
    expect(await searchCourts({ lat: -16.8, lng: 179.99 })).toMatchObject([
      { name: 'East Lagoon', distanceKm: expect.closeTo(3.19) },
      { name: 'West Lagoon', distanceKm: expect.closeTo(4.26) },
    ]);
  });

  it('keeps the nearest 50', async () => {
    const expectedNames = Array.from({ length: 50 }, (_name, index) => `Club ${59 - index}`);

    expect(await searchNames({ lat: 39.82, lng: -105 })).toEqual(expectedNames);
  });

  it('combines with text', async () => {
    const names = await searchNames({ q: 'sprinfield', lat: 40.6, lng: -89.65, radius: 80 });

    expect(names).toEqual(['Springfield Road Gym', "Ace's Barn"]);
  });
});

describe('a search is refused', () => {
  it.each([
    '',
    'q=%20',
    'q=a&q=b',
    'q=a%00',
    `q=${'a'.repeat(201)}`,
    'q=a&lat=1',
    'lat=&lng=',
    'lat=91&lng=0',
    'lat=0&lng=181',
    'lat=north&lng=0',
    'lat=0&lng=0&radius=0',
    'lat=0&lng=0&radius=201',
  ])('for the query %j', async (queryText) => {
    expect(await player.sendRequest('GET', `/courts?${queryText}`)).toMatchObject({ status: 422 });
  });

  it('without a token', async () => {
    const response = await createApiClient(server.url).sendRequest('GET', '/courts?q=willow');

    expect(response.status).toBe(401);
  });
});
