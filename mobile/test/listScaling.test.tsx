import { screen } from '@testing-library/react-native';

import * as listRowModule from '@/components/ui/ListRow';

import { buildCredential, buildDocument } from './factories';
import { renderTile } from './professionalRecord';
import { fillField, openTab, pressControl, renderApp } from './renderApp';

const renderListRow = jest.spyOn(listRowModule, 'ListRow');

/** Every row's title starts with "ACLS", so that the typed letter filters none out. */
const SEARCHABLE_LISTS = [
  {
    searchLabel: 'Search your wallet',
    async openList(rowCount: number) {
      await renderApp({ records: { '/credentials': Array.from({ length: rowCount }, () => buildCredential()) } });
      await pressControl('Search');
    },
  },
  {
    searchLabel: 'Search documents',
    async openList(rowCount: number) {
      await renderTile('Documents', { '/files': Array.from({ length: rowCount }, () => buildDocument()) });
    },
  },
  {
    searchLabel: 'Search credentials and documents',
    async openList(rowCount: number) {
      await renderApp({ records: { '/credentials': Array.from({ length: rowCount }, () => buildCredential()) } });
      await openTab('Packets');
      await pressControl('Build your first packet');
    },
  },
];

async function countRows({ searchLabel, openList }: (typeof SEARCHABLE_LISTS)[number], rowCount: number) {
  await openList(rowCount);
  await fillField(searchLabel, 'a');
  renderListRow.mockClear();
  await fillField(searchLabel, 'ac');
  const counts = {
    mounted: screen.getAllByText(/^ACLS/).length,
    renderedPerKeystroke: renderListRow.mock.calls.length,
  };
  screen.unmount();
  return counts;
}

it.each(SEARCHABLE_LISTS)('$searchLabel: mounts and renders as many of 5,000 rows as of 500', async (list) => {
  const expected = await countRows(list, 500);

  const actual = await countRows(list, 5000);

  expect(actual).toEqual(expected);
  expect(actual.renderedPerKeystroke).toBeLessThan(40);
});
