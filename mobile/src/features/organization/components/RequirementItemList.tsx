import { type ReactNode, useState } from 'react';

import type { RequirementItem } from '@/api/schema.gen';
import { OptionSheet } from '@/components/form/OptionSheet';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/contexts/RuntimeContext';
import { findCatalogEntry } from '@/features/wallet/catalogRules';
import { useCatalog } from '@/features/wallet/hooks/useCatalog';
import { getCredentialIcon } from '@/features/wallet/presentation';
import { useDisclosure } from '@/hooks/useDisclosure';

import { RequirementItemSheet } from './RequirementItemSheet';
import { describeItemRules } from '../requirementSetRules';

interface RequirementItemListProps {
  items: RequirementItem[];
  onChange: (items: RequirementItem[]) => void;
}

/** Adds, edits, reorders and removes the items of a set. */
export function RequirementItemList({ items, onChange }: RequirementItemListProps): ReactNode {
  const catalog = useCatalog();
  const { random } = useServices();
  const picker = useDisclosure();
  const [editedId, setEditedId] = useState<string>();
  const editedItem = items.find(({ id }) => id === editedId);

  function addItem(title: string): void {
    const entry = findCatalogEntry(catalog, title);
    const id = random.generateId();
    onChange([
      ...items,
      { id, category: entry?.category ?? 'other', titleMatch: entry?.title ?? title, mustBeUnexpiredOnDays: 0 },
    ]);
    // Only the admin knows the category of a title that the catalog lacks.
    if (!entry) setEditedId(id);
  }

  function moveItemUp(moved: RequirementItem, index: number): void {
    const others = items.filter((item) => item !== moved);
    onChange([...others.slice(0, index - 1), moved, ...others.slice(index - 1)]);
  }

  return (
    <>
      <SectionHeader title="Required credentials" summary={items.length} />
      <RowGroup>
        {items.map((item, index) => (
          <ListRow
            key={item.id}
            icon={getCredentialIcon({ category: item.category, title: item.titleMatch })}
            title={item.titleMatch}
            subtitle={describeItemRules(item)}
            trailing={null}
            onPress={() => setEditedId(item.id)}
            action={
              index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Move ${item.titleMatch} up`}
                  onPress={() => moveItemUp(item, index)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <Button label="Add an item" icon="add" variant="secondary" onPress={picker.open} />
      {picker.isOpen && (
        <OptionSheet
          allowsCustomValue
          title="Add an item"
          options={catalog.map((entry) => ({
            value: entry.title,
            label: entry.title,
            icon: getCredentialIcon(entry),
            keywords: entry.aliases,
          }))}
          onSelect={addItem}
          onClose={picker.close}
        />
      )}
      {editedItem && (
        <RequirementItemSheet
          item={editedItem}
          onSave={(saved) => onChange(items.map((item) => (item.id === saved.id ? saved : item)))}
          onRemove={() => onChange(items.filter(({ id }) => id !== editedId))}
          onClose={() => setEditedId(undefined)}
        />
      )}
    </>
  );
}
