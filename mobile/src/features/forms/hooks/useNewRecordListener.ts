import { useEffect, useRef } from 'react';

/**
 * Lets a picker select what the user creates on a screen above it. After a call to the returned function,
 * `onCreated` receives the id of the next record that appears in `records`.
 */
export function useNewRecordListener(records: { id: string }[], onCreated: (id: string) => void): () => void {
  const knownIdsRef = useRef<Set<string>>(null);

  useEffect(() => {
    const knownIds = knownIdsRef.current;
    const created = knownIds && records.find(({ id }) => !knownIds.has(id));
    if (!created) return;
    knownIdsRef.current = null;
    onCreated(created.id);
  }, [records, onCreated]);

  return () => {
    knownIdsRef.current = new Set(records.map(({ id }) => id));
  };
}
