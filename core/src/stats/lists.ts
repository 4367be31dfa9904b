/** Returns the items that only one of the lists holds, compared by identity. */
export function diffLists<Item>(previousItems: readonly Item[], items: readonly Item[]) {
  // Skipping the common prefix and suffix keeps the sets small when one item changed.
  const maxCommonLength = Math.min(previousItems.length, items.length);
  let prefixLength = 0;
  while (prefixLength < maxCommonLength && previousItems[prefixLength] === items[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxCommonLength &&
    previousItems.at(-1 - suffixLength) === items.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }

  const removed = new Set(previousItems.slice(prefixLength, previousItems.length - suffixLength));
  const added: Item[] = [];
  for (const item of items.slice(prefixLength, items.length - suffixLength)) {
    if (removed.has(item)) removed.delete(item);
    else added.push(item);
  }
  return { added, removed };
}

/** Returns `items` without `removed` and with `added`. `compare` must order `items` and `added`. */
export function updateSortedList<Item extends object>(
  items: readonly Item[],
  { removed, added }: { removed: readonly Item[]; added: readonly Item[] },
  compare: (left: Item, right: Item) => number,
): readonly Item[] {
  if (items.length === 0) return added;
  const removedItems = new Set(removed);
  const keptItems = items.filter((item) => !removedItems.has(item));
  const mergedItems: Item[] = [];
  let keptIndex = 0;
  for (const addedItem of added) {
    let keptItem = keptItems[keptIndex];
    while (keptItem && compare(keptItem, addedItem) <= 0) {
      mergedItems.push(keptItem);
      keptIndex += 1;
      keptItem = keptItems[keptIndex];
    }
    mergedItems.push(addedItem);
  }
  return mergedItems.concat(keptItems.slice(keptIndex));
}
