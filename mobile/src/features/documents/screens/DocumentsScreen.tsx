import { type ReactNode, useState } from 'react';

import { ActionSheet } from '@/components/feedback/ActionSheet';
import { EmptyState, NoResults } from '@/components/feedback/EmptyState';
import { LoadedContent } from '@/components/feedback/LoadedContent';
import { FilterSheet } from '@/components/form/FilterSheet';
import { GroupedList } from '@/components/layout/GroupedList';
import { Header } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { FloatingButton } from '@/components/ui/FloatingButton';
import { HeaderButton } from '@/components/ui/IconButton';
import { SearchBar } from '@/components/ui/SearchBar';
import type { ScreenProps } from '@/config/routes';
import { useDisclosure } from '@/hooks/useDisclosure';
import { toggleItem } from '@/utils/collections';
import { joinDetails } from '@/utils/text';

import { DocumentRow } from '../components/DocumentRow';
import { StorageCard } from '../components/StorageCard';
import { UploadList } from '../components/UploadList';
import { describeDocument, filterDocuments, listTags } from '../documentRules';
import { useDocuments } from '../hooks/useDocuments';
import { useFileSources } from '../hooks/useFileSources';
import { useUploads } from '../hooks/useUploads';

export function DocumentsScreen({ navigation }: ScreenProps<'Documents'>): ReactNode {
  const query = useDocuments();
  const documents = query.data ?? [];
  const [searchText, setSearchText] = useState('');
  const [selectedTags, setSelectedTags] = useState<string[]>([]);
  const uploader = useUploads();
  const sources = useFileSources(uploader.startUploads);
  const sourceSheet = useDisclosure();
  const filterSheet = useDisclosure();
  const tagOptions = listTags(documents).map((tag) => ({ value: tag, label: tag }));
  const matches = filterDocuments(documents, searchText, selectedTags);
  const isFiltered = searchText !== '' || selectedTags.length > 0;
  const showsStorage = documents.length > 0 && !isFiltered;

  function clearFilters(): void {
    setSearchText('');
    setSelectedTags([]);
  }

  return (
    <Screen
      header={
        <Header
          title="Documents"
          actions={
            tagOptions.length > 0 && (
              <HeaderButton icon="options-outline" label="Filter by tag" onPress={filterSheet.open} />
            )
          }
        >
          {documents.length > 0 && <SearchBar label="Search documents" value={searchText} onChange={setSearchText} />}
        </Header>
      }
    >
      <LoadedContent query={query}>
        {() => (
          <GroupedList
            hasFloatingButton
            onRefresh={query.refetch}
            header={
              (showsStorage || uploader.uploads.length > 0) && (
                <>
                  {showsStorage && <StorageCard documents={documents} />}
                  <UploadList uploader={uploader} />
                </>
              )
            }
            groups={[
              {
                header: {
                  title: selectedTags.join(', ') || (isFiltered ? 'Results' : 'All documents'),
                  ...(selectedTags.length > 0
                    ? { action: { label: 'Clear filter', onPress: () => setSelectedTags([]) } }
                    : { summary: matches.length }),
                },
                items: matches,
              },
            ]}
            renderRow={(document) => (
              <DocumentRow
                document={document}
                subtitle={joinDetails(describeDocument(document), document.tags.join(', '))}
                onPress={() => navigation.navigate('DocumentPreview', { documentId: document.id })}
              />
            )}
            emptyState={
              documents.length > 0 ? (
                <NoResults onClear={clearFilters} />
              ) : (
                <EmptyState
                  icon="documents"
                  title="No documents yet"
                  message="Upload a PDF or a photo once, then use it in any credential or packet."
                  action={{
                    label: 'Upload your first document',
                    icon: 'cloud-upload-outline',
                    onPress: sourceSheet.open,
                  }}
                />
              )
            }
          />
        )}
      </LoadedContent>
      {documents.length > 0 && <FloatingButton label="Upload a document" onPress={sourceSheet.open} />}
      {sourceSheet.isOpen && <ActionSheet title="Upload from" actions={sources} onClose={sourceSheet.close} />}
      {filterSheet.isOpen && (
        <FilterSheet
          title="Filter by tag"
          filter={selectedTags}
          emptyFilter={[]}
          onApply={setSelectedTags}
          onClose={filterSheet.close}
        >
          {(draft, setDraft) => (
            <ChipGroup
              role="checkbox"
              options={tagOptions}
              selectedValues={draft}
              onPress={(tag) => setDraft(toggleItem(draft, tag))}
            />
          )}
        </FilterSheet>
      )}
    </Screen>
  );
}
