export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Sums values of at most two decimals in integers, so that 0.1 + 0.2 is 0.3. */
export function sumDecimalsBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return sumBy(items, (item) => Math.round(getValue(item) * 100)) / 100;
}

/** Returns each key with its items, in order of first appearance. */
export function groupBy<Item>(items: readonly Item[], getKey: (item: Item) => string): [string, [Item, ...Item[]]][] {
  const groups = new Map<string, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return [...groups];
}

/** Orders by UTF-16 code unit, which is chronological for calendar dates. */
export function compareCodeUnits(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** Returns the latest date first, and within a date the latest edit first. */
export function sortNewestFirst<Item extends { date?: string; updatedAt: string }>(records: readonly Item[]): Item[] {
  // Sorting days, and then the few records of each, takes far fewer comparisons than one sort of every record.
  const entries = records.map((record) => ({ record, editTime: Date.parse(record.updatedAt) }));
  return groupBy(entries, ({ record }) => record.date ?? '')
    .sort((first, second) => compareCodeUnits(second[0], first[0]))
    .flatMap(([, dayEntries]) => dayEntries.sort((first, second) => second.editTime - first.editTime))
    .map(({ record }) => record);
}
