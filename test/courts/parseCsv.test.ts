import { readFileSync } from 'node:fs';

import { parseCourtFile } from '@dinkbook/server/src/courts/import/parseCourtFile';
import { describe, expect, it } from 'vitest';

const FIXTURE_TEXT = readFileSync(new URL('fixtures/courts.csv', import.meta.url), 'utf8');
const HEADER = 'name,city,region,lat,lng,courts_count,indoor,booking_url';
const ROW = 'Elm Park,Springfield,IL,39.8,-89.65,4,indoor,';

function parseLines(...lines) {
  return parseCourtFile('courts.csv', Buffer.from(lines.join('\n')));
}

describe('a CSV file', () => {
  it('gives a venue with every column of its row', () => {
    expect(parseLines(FIXTURE_TEXT).venues[1]).toEqual({
      sourceIds: ['sample:2'],
      name: 'The "Kitchen", Indoors',
      hasGeneratedName: false,
      address: 'Springfield, MO',
      locality: 'Springfield, MO',
      regionAliases: 'Missouri',
      lat: 37.20912,
      lng: -93.29231,
      courtsCount: 12,
      indoor: 'indoor',
      bookingUrl: 'https://example.com/kitchen',
    });
  });

  it.each([
    ['ca', 'Ontario Canada'],
    ['', null],
    ['Canada', null],
  ])('prefers the country %j to the nearest town’s if it is a code', (country, regionAliases) => {
    // The position is in Detroit, across the border.
    const row = `Dock,Windsor,ON,${country},42.34,-83.05`;

    expect(parseLines('name,city,region,country,lat,lng', row).venues).toMatchObject([
      { regionAliases },
    ]);
  });

  it('names an unnamed venue by its street', () => {
    expect(parseLines(FIXTURE_TEXT).venues[3]).toMatchObject({
      name: 'Juniper Street courts',
      address: '300 Juniper Street, Boulder, CO',
    });
  });

  it('takes a missing town from GeoNames and names the venue by it', () => {
    expect(parseLines(FIXTURE_TEXT).venues[4]).toMatchObject({
      name: 'Bend courts',
      address: 'Bend, OR',
    });
  });

  it.each([
    ['a byte order mark', `\ufeff${HEADER}\n${ROW}`],
    ['CRLF line endings', `${HEADER}\r\n${ROW}\r\n`],
    ['CR line endings', `${HEADER}\r${ROW}`],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    [
      'semicolons and decimal commas',
      `${HEADER}\n${ROW}`.replaceAll(',', ';').replaceAll('.', ','),
    ],
    ['a title above the header', `Courts "near us\n\n${HEADER}\n${ROW}`],
    ['empty rows and columns', `${HEADER},,\n,,,,\n${ROW},,\n\n`],
    ['padded cells', `${HEADER}\n${ROW}`.replaceAll(',', ' , ')],
    ['TRUE and N/A', `${HEADER}\nElm Park,Springfield,IL,39.8,-89.65,4.0,TRUE,N/A`],
    [
      'other headings in another order',
      'Longitude,Latitude,NAME,Town,State,Courts Count,Indoor\n−89.65,39.8,Elm Park,Springfield,IL,4,Indoor',
    ],
  ])('reads the same with %s', (_variant, text) => {
    const { venues, problems } = parseLines(text);

    expect(problems).toEqual([]);
    expect(venues).toMatchObject([
      {
        name: 'Elm Park',
        address: 'Springfield, IL',
        lat: 39.8,
        lng: -89.65,
        courtsCount: 4,
        indoor: 'indoor',
        bookingUrl: null,
      },
    ]);
  });
});

describe('a bad CSV row', () => {
  it.each([
    ['A,Peoria,IL,95,-89.6,,,', 'lat is "95": lat must be a number from -90 to 90'],
    ['A,Peoria,IL,40.7,,,,', 'lng is required'],
    ['A,Peoria,IL,40.7,89.6 W,,,', 'lng is "89.6 W"'],
    ['A,Peoria,IL,40.7,-89.6,2.5,,', 'courts_count must be an integer'],
    ['A,Peoria,IL,40.7,-89.6,,roofed,', 'indoor is "roofed"'],
    ['A,Peoria,IL,40.7,-89.6,,,http://example.com', 'booking_url is "http://example.com"'],
    ['A\0,Peoria,IL,40.7,-89.6,,,', 'hidden character'],
    ['A, Inc,Peoria,IL,40.7,-89.6,,,https://example.com', '9 cells for 8 columns'],
    ['A,,,0,0,,,', 'no town within 200 km'],
    [ROW, 'repeats line 2'],
  ])('%j is reported with its line and cause, and the rest is read', (row, expectedCause) => {
    const { venues, problems } = parseLines(HEADER, ROW, row);

    expect(problems).toEqual([
      { fileLocation: 'line 3', cause: expect.stringContaining(expectedCause) },
    ]);
    expect(venues).toMatchObject([{ name: 'Elm Park' }]);
  });

  it('is numbered by its line in the file, after a title, a blank line and a two-line cell', () => {
    const { problems } = parseLines(
      'Title',
      HEADER,
      '',
      '"Elm',
      'Park",Peoria,IL,40,-89',
      'A,,,x,y',
    );

    expect(problems).toMatchObject([{ fileLocation: 'line 6' }]);
  });
});

describe('an unreadable CSV file', () => {
  it.each([
    ['no header', ROW, 'no header row with lat and lng'],
    ['no rows', HEADER, 'lists no pickleball courts'],
    ['a misspelt name column', `venue ${HEADER}\n${ROW}`, 'no name column'],
    ['a repeated column', `${HEADER},Latitude\n${ROW}`, 'two lat columns'],
    [
      'an unclosed quotation mark',
      `${HEADER}\n${ROW}\n"${ROW}\n${ROW}`,
      'line 3: a quotation mark',
    ],
  ])('is refused for %s', (_variant, text, expectedMessage) => {
    expect(() => parseLines(text)).toThrow(expectedMessage);
  });

  it('is refused when it is not UTF-8', () => {
    const bytes = Buffer.from(FIXTURE_TEXT, 'latin1');

    expect(() => parseCourtFile('courts.csv', bytes)).toThrow('Save it as "CSV UTF-8"');
  });
});
