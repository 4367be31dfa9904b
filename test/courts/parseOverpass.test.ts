import { readFileSync } from 'node:fs';

import { parseCourtFile } from '@dinkbook/server/src/courts/import/parseCourtFile';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

const FIXTURE_TEXT = readFileSync(new URL('fixtures/overpass.json', import.meta.url), 'utf8');
const METRES_PER_LATITUDE_DEGREE = 111_195;

function parseText(text) {
  return parseCourtFile('courts.json', Buffer.from(text));
}

function parseElements(...elements) {
  return parseText(JSON.stringify({ elements }));
}

function createPitch(id, northOffsetMetres, tags = {}) {
  return {
    type: 'way',
    id,
    center: { lat: 39.8 + northOffsetMetres / METRES_PER_LATITUDE_DEGREE, lon: -89.64 },
    tags: { leisure: 'pitch', sport: 'pickleball', ...tags },
  };
}

describe('an Overpass file', () => {
  it('gives one venue for a club and its pitches', () => {
    expect(parseText(FIXTURE_TEXT).venues).toMatchObject([
      {
        name: 'Café Paddle Club',
        address: '8 Larch Avenue, Springfield, IL',
        courtsCount: 3,
        bookingUrl: 'https://example.com/paddle',
      },
      { name: 'Bend courts', courtsCount: 1, indoor: 'indoor' },
    ]);
  });

  it('skips and counts a private pitch', () => {
    const parsedFile = parseElements(createPitch(1, 0, { access: 'private' }));

    expect(parsedFile).toEqual({ venues: [], problems: [], privateCount: 1 });
  });

  it('ignores the corner nodes of a way', () => {
    const cornerNode = { type: 'node', id: 2, lat: 41, lon: -89 };

    expect(parseElements(createPitch(1, 0), cornerNode).venues).toHaveLength(1);
  });

  it.each([
    ['a website without reservations', { website: 'https://example.com' }],
    ['an http link', { 'website:booking': 'http://example.com' }],
  ])('takes no booking link from %s', (_variant, tags) => {
    expect(parseElements(createPitch(1, 0, tags)).venues).toMatchObject([{ bookingUrl: null }]);
  });

  it('reports a way without a centre by its id', () => {
    const { problems } = parseElements({ ...createPitch(7, 0), center: undefined });

    expect(problems).toEqual([
      { fileLocation: 'way/7', cause: expect.stringContaining('out center') },
    ]);
  });

  it.each([
    ['it is cut short', FIXTURE_TEXT.slice(0, 200), 'not valid JSON'],
    ['it is an error page', '<html>Too many requests</html>', 'not valid JSON'],
    ['it is GeoJSON', '{"features": []}', 'no "elements" array'],
    ['the query timed out', '{"elements": [], "remark": "runtime error: timeout"}', 'incomplete'],
  ])('is refused when %s', (_variant, text, expectedMessage) => {
    expect(() => parseText(text)).toThrow(expectedMessage);
  });
});

describe('neighbouring pitches', () => {
  it('join along a chain of gaps under 120 m', () => {
    const pitches = [0, 110, 220, 350].map((offset, index) => createPitch(index + 1, offset));

    expect(parseElements(...pitches).venues).toMatchObject([
      { courtsCount: 3 },
      { courtsCount: 1 },
    ]);
  });

  it('join across the 180th meridian', () => {
    const pitches = [179.9997, -179.9997].map((lon, index) => ({
      ...createPitch(index + 1, 0),
      center: { lat: -16.8, lon },
    }));

    expect(parseElements(...pitches).venues).toMatchObject([{ courtsCount: 2 }]);
  });

  it('stay apart when their names differ, and an unnamed one joins the nearer', () => {
    const { venues } = parseElements(
      createPitch(1, 0, { name: 'South Club' }),
      createPitch(2, 100, { name: 'North Club' }),
      createPitch(3, 80),
    );

    expect(venues).toMatchObject([
      { name: 'South Club', courtsCount: 1 },
      { name: 'North Club', courtsCount: 2 },
    ]);
  });

  it('are not counted again on top of their sports centre’s own count', () => {
    const centre = createPitch(1, 0, { leisure: 'sports_centre', courts: '4' });

    expect(parseElements(centre, createPitch(2, 10)).venues).toMatchObject([{ courtsCount: 4 }]);
  });

  it('are indoors when their sports centre is a building', () => {
    const centre = createPitch(1, 0, { leisure: 'sports_centre', building: 'yes' });

    expect(parseElements(centre, createPitch(2, 10)).venues).toMatchObject([{ indoor: 'indoor' }]);
  });

  it('give the same venues in any order', () => {
    const pitches = [0, 60, 100, 190, 400, 450, 900].map((offset, index) =>
      createPitch(index + 1, offset, index % 3 === 0 ? { name: `Club ${index}` } : {}),
    );
    const expectedVenues = parseElements(...pitches).venues;

    fc.assert(
      fc.property(fc.shuffledSubarray(pitches, { minLength: pitches.length }), (shuffled) => {
        expect(parseElements(...shuffled).venues).toEqual(expectedVenues);
      }),
      { seed: 1, numRuns: 30 },
    );
  });
});
