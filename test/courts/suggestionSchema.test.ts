import { courtSuggestionSchema, parseInput } from '@dinkbook/core';
import { describe, expect, it } from 'vitest';

function parseSuggestion(changes) {
  return parseInput(courtSuggestionSchema, { name: 'Elm Park', address: '1 Elm St', ...changes });
}

describe('a court suggestion', () => {
  it('needs only a name and an address', () => {
    expect(parseSuggestion({ name: '  Elm   Park ', bookingUrl: ' ' })).toEqual({
      name: 'Elm Park',
      address: '1 Elm St',
      bookingUrl: null,
      indoor: 'unknown',
    });
  });

  it.each([
    [' https://example.com/book?court=1#top ', 'https://example.com/book?court=1#top'],
    ['Https://example.com/Book', 'https://example.com/Book'],
    ['www.example.com/book', 'https://www.example.com/book'],
  ])('reads the link %j as %j', (bookingUrl, expectedUrl) => {
    expect(parseSuggestion({ bookingUrl }).bookingUrl).toBe(expectedUrl);
  });

  it.each([
    'http://example.com',
    'javascript:alert(1)',
    'tel:5550100',
    'https://',
    'https://example.com@example.org',
    'desk@example.com',
    'https://example.com/\0',
    'call the front desk',
  ])('refuses the link %j', (bookingUrl) => {
    expect(() => parseSuggestion({ bookingUrl })).toThrow('starts with https://');
  });
});
