import type { ReactNode } from 'react';

import type { PacketSection } from '@/api/schema.gen';
import { Field } from '@/components/form/Field';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { toggleItem } from '@/utils/collections';

import { PACKET_SECTIONS } from '../packetSections';

interface SectionsFieldProps {
  value: PacketSection[];
  onChange: (sections: PacketSection[]) => void;
}

export function SectionsField({ value, onChange }: SectionsFieldProps): ReactNode {
  return (
    <Field label="Add to the opening pages">
      <ChipGroup
        role="checkbox"
        options={PACKET_SECTIONS}
        selectedValues={value}
        onPress={(section) => onChange(toggleItem(value, section))}
      />
    </Field>
  );
}
