import type { ClosureSummary, UnapprovedHours } from '@/api/schema.gen';
import type { ListRowProps } from '@/components/ui/ListRow';
import { formatCount, joinDetails } from '@/utils/text';

/** Lists what closing deletes besides time records, leaving out what the organization has none of. */
export function listDeletedRecords(summary: ClosureSummary): ListRowProps[] {
  const { memberCount, upcomingShiftCount, signedFormCount, fileCount } = summary;
  const rows: (ListRowProps | false)[] = [
    memberCount > 0 && {
      icon: 'people',
      title: formatCount(memberCount, 'membership'),
      subtitle: 'People are told, and keep their wallets.',
    },
    upcomingShiftCount > 0 && { icon: 'calendar', title: formatCount(upcomingShiftCount, 'upcoming shift') },
    signedFormCount > 0 && {
      icon: 'create',
      title: formatCount(signedFormCount, 'signed form'),
      subtitle: 'Only the signers keep a copy.',
    },
    fileCount > 0 && {
      icon: 'file-tray-full',
      title: `${formatCount(fileCount, 'file')} you uploaded`,
    },
    { icon: 'shield-checkmark', title: 'Everything else', subtitle: 'Reviews, messages, packet links and activity' },
  ];
  return rows.filter((row) => row !== false);
}

export function describeUnapprovedHours(hours: UnapprovedHours): string {
  return joinDetails(
    hours.openPunchCount > 0 && `${formatCount(hours.openPunchCount, 'person', 'people')} clocked in`,
    hours.closedPunchCount > 0 && `${formatCount(hours.closedPunchCount, 'punch', 'punches')} to approve`,
    hours.correctionRequestCount > 0 && formatCount(hours.correctionRequestCount, 'correction request'),
  );
}
