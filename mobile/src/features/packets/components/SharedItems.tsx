import type { ReactNode } from 'react';

import type { PacketContents } from '@/api/schema.gen';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { Loadable } from '@/utils/loadable';
import { formatCount } from '@/utils/text';

/** The items of a packet that an organization made, which follow what the member shares. */
export function SharedItems({ contents }: { contents: Loadable<PacketContents> }): ReactNode {
  if (!contents.data) return <PendingContent query={contents} />;
  const { items } = contents.data;
  return (
    <>
      <SectionHeader title="Included" summary={items.length} />
      <RowGroup>
        {items.map(({ id, title, pageCount }) => (
          <ListRow
            key={id}
            icon="document-text"
            title={title}
            subtitle={pageCount > 0 ? formatCount(pageCount, 'page') : 'No file'}
          />
        ))}
        {items.length === 0 && (
          <ListRow
            icon="lock-closed"
            tone="neutral"
            title="This packet is empty"
            subtitle="No shared credential matches yet."
          />
        )}
      </RowGroup>
    </>
  );
}
