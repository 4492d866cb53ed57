import type { ReactNode } from 'react';

import { type Option, OptionSheet } from '@/components/form/OptionSheet';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  options: readonly (Option & { value: Value })[];
  selectedValue: Value;
  onSelect: (value: Value) => Promise<void>;
}

/** A setting that shows its value and is changed in a sheet. */
export function ChoiceRow<Value extends string>({ icon, onSelect, ...choice }: ChoiceRowProps<Value>): ReactNode {
  const sheet = useDisclosure();
  const save = useAction((value: string) => onSelect(value as Value));
  const label = choice.options.find(({ value }) => value === choice.selectedValue)?.label;
  return (
    <>
      <ListRow icon={icon} title={choice.title} subtitle={label ?? choice.selectedValue} onPress={sheet.open} />
      {sheet.isOpen && <OptionSheet {...choice} onSelect={save.run} onClose={sheet.close} />}
    </>
  );
}
