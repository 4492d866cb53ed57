import { type ReactNode, useState } from 'react';

import { Sheet } from '@/components/feedback/Sheet';
import { RowGroup } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SearchBar } from '@/components/ui/SearchBar';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { matchesSearch } from '@/utils/text';

const MIN_SEARCHABLE_COUNT = 9;
const MAX_SHOWN_COUNT = 60;

export interface Option {
  value: string;
  label: string;
  description?: string;
  icon?: IconName;
  tone?: Tone;
  /** Other words that find this option. */
  keywords?: readonly string[];
}

interface OptionListProps {
  options: readonly Option[];
  selectedValue?: string;
  allowsCustomValue?: boolean;
  onSelect: (value: string) => void;
}

/** A sheet that closes when one option is chosen. A long list gets a search bar. */
export function OptionSheet({
  title,
  onClose,
  ...props
}: OptionListProps & { title: string; onClose: () => void }): ReactNode {
  const isSearchable = props.allowsCustomValue === true || props.options.length >= MIN_SEARCHABLE_COUNT;
  return (
    <Sheet title={title} isTall={isSearchable} onClose={onClose}>
      <OptionList
        {...props}
        isSearchable={isSearchable}
        onSelect={(value) => {
          onClose();
          props.onSelect(value);
        }}
      />
    </Sheet>
  );
}

function OptionList({
  options,
  selectedValue,
  allowsCustomValue,
  isSearchable,
  onSelect,
}: OptionListProps & { isSearchable: boolean }): ReactNode {
  const [query, setQuery] = useState('');
  const typedValue = query.trim();
  const matches = options.filter((option) => matchesSearch(typedValue, [option.label, ...(option.keywords ?? [])]));
  const hasExactMatch = matches.some((option) => option.label.toLowerCase() === typedValue.toLowerCase());

  return (
    <>
      {isSearchable && (
        <SearchBar label={allowsCustomValue ? 'Search or type your own' : 'Search'} value={query} onChange={setQuery} />
      )}
      <RowGroup isInset>
        {matches.slice(0, MAX_SHOWN_COUNT).map(({ value, label, description, icon, tone }) => (
          <ListRow
            key={value}
            title={label}
            subtitle={description}
            icon={icon}
            tone={tone}
            selection={{ role: 'radio', isSelected: value === selectedValue }}
            onPress={() => onSelect(value)}
          />
        ))}
        {allowsCustomValue && typedValue !== '' && !hasExactMatch && (
          <ListRow icon="create" title={`Use “${typedValue}”`} onPress={() => onSelect(typedValue)} />
        )}
      </RowGroup>
      <Text color="secondaryText" align="center">
        {matches.length > MAX_SHOWN_COUNT && 'Search to see the rest.'}
        {matches.length === 0 && !allowsCustomValue && 'No matches.'}
      </Text>
    </>
  );
}
