import type { Option } from '@/components/form/OptionSheet';
import type { IconName } from '@/components/ui/Icon';

export const MILEAGE_CATEGORY = 'Car';

const CATEGORY_ICONS = new Map<string, IconName>([
  [MILEAGE_CATEGORY, 'car'],
  ['Travel', 'airplane'],
  ['Meals', 'restaurant'],
  ['Supplies', 'medkit'],
  ['Licenses and fees', 'id-card'],
  ['Insurance', 'umbrella'],
  ['Professional services', 'briefcase'],
  ['Office', 'print'],
  ['Education', 'book'],
  ['Dues', 'people'],
  ['Other', 'receipt'],
]);

export const TAX_CATEGORY_OPTIONS: Option[] = [...CATEGORY_ICONS].map(([value, icon]) => ({
  value,
  label: value,
  icon,
}));

export function getCategoryIcon(taxCategory: string): IconName {
  return CATEGORY_ICONS.get(taxCategory) ?? 'receipt';
}
