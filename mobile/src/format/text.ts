import type { Person, SetRecord } from '@dinkbook/core';

export const NO_VALUE = '–';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatRecord(sets: SetRecord | null): string {
  return sets ? `${sets.won}–${sets.lost}` : NO_VALUE;
}

export function formatSignedNumber(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** "A", "A and B" or "A, B and C". */
export function formatList(items: readonly string[]): string {
  if (items.length < 2) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function formatPersonName(person: Pick<Person, 'name' | 'isViewer'>): string {
  return person.isViewer ? 'You' : person.name;
}
