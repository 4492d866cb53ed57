import type { Member } from '@/api/schema.gen';
import { PROFESSION_LABELS } from '@/features/account/professions';
import { formatDate } from '@/utils/dates';
import { joinDetails, matchesSearch } from '@/utils/text';

/** Returns the line under a member's name, such as "CRNA · Admin". */
export function describeMember({ profession, role, status, isOwner, isClinical, invitedAt }: Member): string {
  return joinDetails(
    isClinical && profession && PROFESSION_LABELS[profession],
    status !== 'removed' && role === 'admin' && (isOwner ? 'Owner' : 'Admin'),
    status === 'invited' && `Invited ${formatDate(invitedAt)}`,
    status === 'removed' && 'No longer a member',
  );
}

/** Returns everyone but the owner, admins first. */
export function listOwnerCandidates(members: Member[]): Member[] {
  return [
    ...members.filter(({ role, isOwner }) => role === 'admin' && !isOwner),
    ...members.filter(({ role }) => role === 'member'),
  ];
}

export function searchMembers(members: Member[], query: string): Member[] {
  return members.filter(({ name, email, profession }) => matchesSearch(query, [name, email, profession]));
}
