import type { PacketInput, PacketSection } from '@/api/schema.gen';
import { useWaitForWrites } from '@/sync/useWaitForWrites';

type PacketItems = Pick<PacketInput, 'credentialIds' | 'documentIds' | 'sections'>;

/** The resources from which the server prints each section. */
const SECTION_RESOURCE_NAMES: Record<PacketSection, string[]> = {
  summary: ['resumes'],
  work_history: ['workHistory'],
  education: ['education'],
  case_totals: ['caseLogs'],
};

/** Returns the function that sends the queued changes to a packet's items, so that it never holds outdated ones. */
export function useWaitForItems(): (packet: PacketItems) => Promise<void> {
  const waitForWrites = useWaitForWrites();
  return ({ credentialIds = [], documentIds = [], sections = [] }) =>
    waitForWrites(
      [...credentialIds, ...documentIds],
      sections.flatMap((section) => SECTION_RESOURCE_NAMES[section]),
    );
}
