/** Returns `items` with `item` removed if it is present, or appended if it is not. */
export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Returns the records with the given ids, in the order of `ids`, skipping ids that have no record. */
export function selectByIds<Item extends { id: string }>(records: readonly Item[], ids: readonly string[]): Item[] {
  const recordsById = new Map(records.map((record) => [record.id, record]));
  return ids.flatMap((id) => recordsById.get(id) ?? []);
}

/** Turns a map of labels into the options of a picker, in the map's order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): { value: Value; label: string }[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
