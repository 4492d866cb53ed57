import { type ReactNode, useState } from 'react';

import { LoadedContent } from '@/components/feedback/LoadedContent';
import { Header } from '@/components/layout/Header';
import { findLoadedRecord, type Loadable } from '@/utils/loadable';

interface RecordLoaderProps<Item> {
  title: string;
  query: Loadable<Item[]>;
  /** Undefined for a new record, which needs nothing loaded. */
  recordId: string | undefined;
  children: (record: Item | undefined) => ReactNode;
}

/** Finds the record that a form edits and then keeps it, so that a deletion elsewhere cannot discard typed text. */
export function RecordLoader<Item extends { id: string }>({
  title,
  query,
  recordId,
  children,
}: RecordLoaderProps<Item>): ReactNode {
  const [record, setRecord] = useState<Item>();
  if (recordId === undefined || record) return children(record);
  const recordQuery = findLoadedRecord(query, recordId);
  if (recordQuery.data) setRecord(recordQuery.data);
  return (
    <LoadedContent query={recordQuery} fallbackHeader={<Header isModal title={title} />}>
      {children}
    </LoadedContent>
  );
}
