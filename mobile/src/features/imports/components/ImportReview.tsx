import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { ImportOutcome, SpreadsheetImport } from '@/api/schema.gen';
import { EmptyState } from '@/components/feedback/EmptyState';
import { PendingContent } from '@/components/feedback/LoadedContent';
import { Footer } from '@/components/layout/Footer';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { HeaderStats } from '@/components/layout/HeaderStats';
import { Screen } from '@/components/layout/Screen';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/hooks/useAction';
import { joinDetails } from '@/utils/text';

import { useImportEntries, useImportOperations } from '../hooks/useImport';
import { describeAdditions } from '../importRules';

const OUTCOMES = {
  new: {
    label: 'New',
    count: 'newCount',
    heading: 'Will be added',
    emptyTitle: 'Nothing new',
    icon: 'add-circle',
    tone: 'primary',
  },
  existing: {
    label: 'On file',
    count: 'existingCount',
    heading: 'Already there',
    emptyTitle: 'No duplicates',
    icon: 'checkmark-done',
    tone: 'neutral',
  },
  invalid: {
    label: 'Problems',
    count: 'invalidCount',
    heading: 'Will be left out',
    emptyTitle: 'No problems',
    icon: 'alert-circle',
    tone: 'danger',
  },
} as const;

/** The preview of an import, with the button that confirms it. */
export function ImportReview({ current }: { current: SpreadsheetImport }): ReactNode {
  const navigation = useNavigation();
  const {
    id,
    preview,
    settings: { mappings = [], dateOrder },
  } = current;
  const outcomes = Object.keys(OUTCOMES) as ImportOutcome[];
  const [outcome, setOutcome] = useState(outcomes.find((name) => preview[OUTCOMES[name].count] > 0) ?? 'new');
  const entries = useImportEntries(current, outcome);
  const commit = useAction(useImportOperations(id).commitImport);
  const { heading, emptyTitle, icon, tone } = OUTCOMES[outcome];
  const stats = outcomes.map((name) => ({
    label: OUTCOMES[name].label,
    singularLabel: name === 'invalid' ? 'Problem' : undefined,
    value: preview[OUTCOMES[name].count],
    isSelected: name === outcome,
    onPress: () => setOutcome(name),
  }));

  return (
    <Screen
      header={
        <Header eyebrow={current.fileName} title="Check and confirm">
          <HeaderStats stats={stats} />
        </Header>
      }
    >
      <GroupedList
        key={outcome}
        header={
          <RowGroup>
            <ListRow
              icon="git-compare"
              title={`${mappings.filter(({ field }) => field).length} of ${mappings.length} columns matched`}
              subtitle={joinDetails(
                (preview.sheetNames ?? []).length > 1 && `Sheet “${current.settings.sheetName}”`,
                `Dates read as ${dateOrder === 'day_first' ? 'day/month' : 'month/day'}/year`,
              )}
              onPress={() => navigation.navigate('ImportColumns', { importId: id })}
            />
          </RowGroup>
        }
        groups={[{ header: { title: heading }, items: entries.data ?? [] }]}
        renderRow={({ title, detail, rowNumber }) => (
          <ListRow icon={icon} tone={tone} title={title}>
            <Text variant="caption" color="secondaryText">
              <Text variant="label" color={tone}>{`Row ${rowNumber}`}</Text>
              {` · ${detail}`}
            </Text>
          </ListRow>
        )}
        onEndReached={entries.loadNextPage}
        emptyState={
          entries.data ? (
            <EmptyState icon="checkmark-done" title={emptyTitle} message="Tap a number above to see the other rows." />
          ) : (
            <PendingContent query={entries} />
          )
        }
      />
      <Footer>
        {preview.newCount > 0 ? (
          <Button
            isFlexible
            label={`Add ${describeAdditions(current)}`}
            isLoading={commit.isRunning}
            onPress={commit.run}
          />
        ) : (
          <Button isFlexible label="Choose another file" variant="secondary" onPress={() => navigation.goBack()} />
        )}
      </Footer>
    </Screen>
  );
}
