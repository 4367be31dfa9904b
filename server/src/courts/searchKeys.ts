/**
 * Derives the indexed search columns of a court, and the matching keys of a query. The keys are
 * stored, so a change to this file needs a migration that recomputes them.
 */

import type { CourtRow, CourtSearchColumns } from '../db/models/courts';
import { truncateText } from './truncateText';

const MAX_WORD_LENGTH = 24;
// NFKD can lengthen text, and a B-tree entry holds at most 2,704 bytes.
const MAX_KEY_LENGTH = 200;
const MIN_TYPO_WORD_LENGTH = 4;

/** Accented letters and ligatures that have no Unicode decomposition. */
const BASE_LETTERS: Record<string, string> = { æ: 'ae', đ: 'd', ð: 'd', ł: 'l', ø: 'o', œ: 'oe' };

const SYNONYM_GROUPS = [
  ['st', 'saint'],
  ['st', 'street'],
  ['ave', 'avenue'],
  ['rd', 'road'],
  ['ft', 'fort'],
  ['mt', 'mount'],
];

/** Splits `text` into lower-case words without accents. "%" and "_" count as letters. */
export function splitSearchWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    // Upper-casing first folds "ß" to "ss" and "ı" to "i".
    .toUpperCase()
    .toLowerCase()
    .replace(/[\p{M}'’ʻ.]/gu, '')
    .replace(/[æđðłøœ]/g, (letter) => BASE_LETTERS[letter] ?? letter)
    // Chinese is written without spaces, so each character is a word.
    .replace(/\p{Script=Han}/gu, ' $& ');
  const words = foldedText.match(/[\p{L}\p{N}%_]+/gu) ?? [];
  return words.map((word) => truncateText(word, MAX_WORD_LENGTH));
}

export function getSearchKey(text: string): string {
  return truncateText(splitSearchWords(text).join(' '), MAX_KEY_LENGTH);
}

/**
 * Returns `word` and each variant of it with one letter deleted. Two words share a key when they
 * differ by one inserted, deleted, replaced or transposed letter (symmetric delete).
 */
export function listTypoKeys(word: string): string[] {
  const letters = [...word];
  if (letters.length < MIN_TYPO_WORD_LENGTH || /\P{L}/u.test(word)) return [];
  return [word, ...letters.map((_letter, index) => letters.toSpliced(index, 1).join(''))];
}

function listPrefixes(word: string): string[] {
  const letters = [...word];
  return letters.map((_letter, index) => letters.slice(0, index + 1).join(''));
}

function listSynonyms(word: string): string[] {
  return SYNONYM_GROUPS.filter((group) => group.includes(word)).flat();
}

type SearchableCourt = Pick<CourtRow, 'name' | 'address' | 'locality' | 'regionAliases'>;

export function buildSearchColumns(court: SearchableCourt): CourtSearchColumns {
  const { name, address, locality, regionAliases } = court;
  const words = splitSearchWords([name, address, locality, regionAliases].join(' '));
  return {
    nameKey: getSearchKey(name),
    localityKey: getSearchKey(locality ?? ''),
    wordPrefixes: [...new Set([...words, ...words.flatMap(listSynonyms)].flatMap(listPrefixes))],
    typoKeys: [...new Set(words.flatMap(listTypoKeys))],
  };
}
