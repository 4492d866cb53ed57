import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { FieldMessage, type FieldProps } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import type { SubmissionOptions } from '@/components/form/useSubmission';
import { GroupedList } from '@/components/layout/GroupedList';
import { SearchBar } from '@/components/ui/SearchBar';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { toggleItem } from '@/utils/collections';
import { combineLoadables } from '@/utils/loadable';

import { MemberRow } from './MemberRow';
import { useMembers } from '../hooks/useMembers';
import { searchMembers } from '../memberRules';

interface MemberSelectionFormProps<Values extends FieldValues> extends SubmissionOptions<Values> {
  title: string;
  /** The field whose value is the list of member ids. */
  name: FieldProps<Values>['name'];
  includesInvited?: boolean;
  /** The form's other fields, which scroll above the list. */
  children?: ReactNode;
}

/** A full-screen form that ends in a searchable choice of members. */
export function MemberSelectionForm<Values extends FieldValues>({
  name,
  includesInvited,
  children,
  ...screenProps
}: MemberSelectionFormProps<Values>): ReactNode {
  const navigation = useNavigation();
  const query = combineLoadables(useMembers('active'), useMembers('invited'));
  const [searchText, setSearchText] = useState('');
  const { field, fieldState } = useController({ control: screenProps.form.control, name });
  const selectedIds: string[] = field.value;
  // Fixed at mount, so that rows do not move while the user selects.
  const [preselectedIds] = useState(selectedIds);
  const [active, invited] = query.data ?? [[], []];
  const members = [...active, ...(includesInvited ? invited : [])].filter(({ isClinical }) => isClinical);
  const matches = searchMembers(members, searchText);
  const withAllMatches = [...new Set([...selectedIds, ...matches.map(({ id }) => id)])];
  const bulkAction =
    withAllMatches.length > selectedIds.length
      ? { label: 'Select all', onPress: () => field.onChange(withAllMatches) }
      : { label: 'Select none', onPress: () => field.onChange([]) };

  return (
    <FormScreen hasOwnScrolling isSubmitDisabled={!query.data} {...screenProps}>
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            header={
              <>
                {children}
                <SectionHeader
                  title={selectedIds.length > 0 ? `People · ${selectedIds.length} selected` : 'People'}
                  action={matches.length > 0 ? bulkAction : undefined}
                />
                <FieldMessage error={fieldState.error?.message} />
                {members.length > 0 && <SearchBar label="Search people" value={searchText} onChange={setSearchText} />}
              </>
            }
            groups={[
              { items: matches.filter(({ id }) => preselectedIds.includes(id)) },
              { items: matches.filter(({ id }) => !preselectedIds.includes(id)) },
            ]}
            renderRow={(member) => (
              <MemberRow
                member={member}
                selection={{ role: 'checkbox', isSelected: selectedIds.includes(member.id) }}
                onPress={() => field.onChange(toggleItem(selectedIds, member.id))}
              />
            )}
            emptyState={
              members.length > 0 ? (
                <NoResults onClear={() => setSearchText('')} />
              ) : (
                <EmptyState
                  icon="people"
                  title="No members yet"
                  message={
                    includesInvited ? 'The people you invite will appear here.' : 'People appear here once they join.'
                  }
                  action={{
                    label: 'Invite people',
                    variant: 'secondary',
                    onPress: () => navigation.navigate('InviteMembers'),
                  }}
                />
              )
            }
          />
        )}
      </LoadedContent>
    </FormScreen>
  );
}
