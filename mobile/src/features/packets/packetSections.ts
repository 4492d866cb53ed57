import type { PacketSection } from '@/api/schema.gen';
import type { IconName } from '@/components/ui/Icon';

/** In the order in which a packet prints them. `screen` is where the owner edits the section's records. */
export const PACKET_SECTIONS: { value: PacketSection; label: string; icon: IconName; screen: 'Career' | 'CaseLog' }[] =
  [
    { value: 'summary', label: 'Resume summary', icon: 'person', screen: 'Career' },
    { value: 'work_history', label: 'Work history', icon: 'briefcase', screen: 'Career' },
    { value: 'education', label: 'Education', icon: 'school', screen: 'Career' },
    { value: 'case_totals', label: 'Case totals', icon: 'stats-chart', screen: 'CaseLog' },
  ];
