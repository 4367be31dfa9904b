import { getNameKey } from '@dinkbook/core';

function toSearchKey(text: string): string {
  return getNameKey(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns the items whose name contains `query`, ignoring case and accents. */
export function filterByName<Item>(
  items: readonly Item[],
  query: string,
  getName: (item: Item) => string,
): readonly Item[] {
  const queryKey = toSearchKey(query);
  if (queryKey === '') return items;
  return items.filter((item) => toSearchKey(getName(item)).includes(queryKey));
}
