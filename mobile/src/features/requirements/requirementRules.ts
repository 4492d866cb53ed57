import type {
  Credential,
  OwnRequirements,
  RequirementGap,
  RequirementState,
  RequirementStatus,
} from '@/api/schema.gen';
import type { StatusPillProps } from '@/components/ui/StatusPill';
import { formatDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** A required credential that the wallet lacks. */
export interface MissingItem {
  id: string;
  prefill: Pick<Credential, 'category' | 'title' | 'state'>;
  organizationNames: string[];
}

export const REQUIREMENT_PILLS: Record<RequirementState | 'waived', StatusPillProps> = {
  missing: { label: 'Missing', icon: 'ellipse-outline', tone: 'neutral' },
  submitted: { label: 'Submitted', icon: 'hourglass', tone: 'primary' },
  approved: { label: 'Approved', icon: 'checkmark-circle', tone: 'success' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'danger' },
  expired: { label: 'Expired', icon: 'alert-circle', tone: 'danger' },
  waived: { label: 'Waived', icon: 'remove-circle', tone: 'success' },
};

const PRIORITY_ORDER: (RequirementGap | RequirementState)[] = [
  'rejected',
  'not_shared',
  'not_included',
  'expired',
  'expires_too_soon',
  'absent',
  'submitted',
];

export function formatRequirementTitle({ title, requiredState }: RequirementStatus): string {
  return joinDetails(title, requiredState);
}

/** Returns the reason for an item's gap, or else the facts of its match. */
export function describeRequirement(item: RequirementStatus): string {
  const expiry = item.expiresOn && formatDate(item.expiresOn);
  const horizon = item.neededThrough && `Needed through ${formatDate(item.neededThrough)}`;
  switch (item.gap) {
    case 'absent':
      return horizon || 'Not on file';
    case 'expired':
      return `Expired ${expiry}`;
    case 'expires_too_soon':
      return joinDetails(`Expires ${expiry}`, horizon);
    case 'not_shared':
      return 'In your wallet, not shared';
    case 'not_included':
      return 'On file, not in this packet';
    case undefined:
      if (item.reviewerNote)
        return `${REQUIREMENT_PILLS[item.isWaived ? 'waived' : item.state].label}: ${item.reviewerNote}`;
      if (item.state === 'submitted' && item.isMet) return 'Covered by the earlier version';
      return joinDetails(
        item.isHandPicked && `Using ${item.credentialTitle}`,
        expiry ? `Until ${expiry}` : 'Does not expire',
      );
  }
}

/** Puts what the member can fix at once first, and met items last. Items of equal priority keep their order. */
export function sortByPriority(items: RequirementStatus[]): RequirementStatus[] {
  return [...items].sort((first, second) => getPriorityIndex(first) - getPriorityIndex(second));
}

/** Returns the ids of the wallet's credentials that a checklist needs and the organization cannot see. */
export function listUnsharedIds({ checklists }: OwnRequirements): string[] {
  const unshared = checklists.flatMap(({ items }) => items).filter(({ gap }) => gap === 'not_shared');
  return [...new Set(unshared.flatMap(({ credentialId }) => credentialId ?? []))];
}

/** Counts an item once, however many checklists have it. */
export function countDistinctItems(items: RequirementStatus[]): number {
  return new Set(items.map(getItemKey)).size;
}

export function describeProgress(items: RequirementStatus[]): string {
  const itemCount = countDistinctItems(items);
  return `${itemCount - countDistinctItems(items.filter(({ isMet }) => !isMet))} of ${itemCount} complete`;
}

/** Returns the rejections whose note no checklist item shows. */
export function listUnlistedRejections({ checklists, rejections }: OwnRequirements): RequirementStatus[] {
  const listedIds = checklists
    .flatMap(({ items }) => items)
    .filter(({ state }) => state === 'rejected')
    .map(({ credentialId }) => credentialId);
  return rejections.filter(({ credentialId }) => !listedIds.includes(credentialId));
}

/** Lists each lacking credential once, however many checklists ask for it. */
export function listMissingItems(requirements: OwnRequirements[]): MissingItem[] {
  const itemsById = new Map<string, MissingItem>();
  for (const { organizationName, checklists } of requirements) {
    for (const item of checklists.flatMap(({ items }) => items).filter(({ gap }) => gap === 'absent')) {
      const { category, title, requiredState } = item;
      const id = getItemKey(item);
      const organizationNames = [...new Set([...(itemsById.get(id)?.organizationNames ?? []), organizationName])];
      itemsById.set(id, { id, prefill: { category, title, state: requiredState }, organizationNames });
    }
  }
  return [...itemsById.values()];
}

/** Counts the credentials that an organization has rejected, or needs and has not been given. */
export function countCredentialsToFix(requirements: OwnRequirements): number {
  if (!requirements.shareConsent) return 0;
  const rejectedIds = requirements.rejections.map(({ credentialId }) => credentialId);
  return new Set([...listUnsharedIds(requirements), ...rejectedIds]).size;
}

function getPriorityIndex({ isMet, gap, state }: RequirementStatus): number {
  return isMet ? PRIORITY_ORDER.length : PRIORITY_ORDER.indexOf(gap ?? state);
}

function getItemKey({ category, title, requiredState }: RequirementStatus): string {
  return joinDetails(category, title.toLowerCase(), requiredState);
}
