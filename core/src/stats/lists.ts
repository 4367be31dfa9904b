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

/** Merges two lists that are each sorted by `compare`. */
export function mergeSortedLists<Item extends object>(
  leftItems: readonly Item[],
  rightItems: readonly Item[],
  compare: (left: Item, right: Item) => number,
): readonly Item[] {
  if (leftItems.length === 0) return rightItems;
  const mergedItems: Item[] = [];
  let leftIndex = 0;
  for (const rightItem of rightItems) {
    let leftItem = leftItems[leftIndex];
    while (leftItem && compare(leftItem, rightItem) <= 0) {
      mergedItems.push(leftItem);
      leftIndex += 1;
      leftItem = leftItems[leftIndex];
    }
    mergedItems.push(rightItem);
  }
  return mergedItems.concat(leftItems.slice(leftIndex));
}
