/** What a screen needs from a query: data, or else an error, or else it is loading. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: unknown;
  refetch: () => Promise<unknown>;
}

/** Has data once both have. */
export function combineLoadables<First, Second>(
  first: Loadable<First>,
  second: Loadable<Second>,
): Loadable<[First, Second]> {
  return {
    data: first.data === undefined || second.data === undefined ? undefined : [first.data, second.data],
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}

/** Narrows a collection to one record. The data is null when the collection has no such record. */
export function findLoadedRecord<Item extends { id: string }>(
  { data, error, refetch }: Loadable<Item[]>,
  id: string | undefined,
): Loadable<Item | null> {
  return { data: data && (data.find((record) => record.id === id) ?? null), error, refetch };
}
