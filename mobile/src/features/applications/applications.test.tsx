import { screen } from '@testing-library/react-native';

import type { Document } from '@/api/schema.gen';
import { buildDocument } from '@test/factories';
import { fillField, openTab, pressControl, renderApp } from '@test/renderApp';
import { buildProblem, InMemoryServer } from '@test/server/InMemoryServer';

const FILL_ROUTE = 'POST /files/{id}/application';
const POSITION = { pageNumber: 1, pageAspectRatio: 0.77, left: 0.1, top: 0.1, width: 0.4, height: 0.03 };
const APPLICATION = {
  id: 'form',
  name: 'Mercy',
  isRemembered: false,
  fields: [{ label: 'Identifier', options: [], isMultiline: false, maxLength: 100, position: POSITION }],
  answers: [{ value: 'Dana Whitfield', sourceKey: 'profile.name' }],
  sources: [
    { key: 'profile.name', label: 'Full name', value: 'Dana Whitfield' },
    { key: 'profile.npi', label: 'NPI', value: '1234567893' },
  ],
};

async function openApplication(server = new InMemoryServer()) {
  const form = buildDocument({ name: 'Mercy.pdf' });
  await renderApp({
    server,
    records: { '/files': [form], '/applications': [form], '/application-forms': [APPLICATION] },
  });
  await openTab('More');
  await pressControl('Applications');
  await pressControl('Mercy.pdf');
  return server;
}

async function openDocumentMenu(document: Document) {
  await renderApp({ records: { '/files': [document], '/application-forms': [APPLICATION] } });
  await openTab('More');
  await pressControl('Documents');
  await pressControl(document.name);
  await pressControl('More actions');
}

it('opens a PDF from Documents as an application', async () => {
  await openDocumentMenu(buildDocument({ name: 'Mercy.pdf' }));

  await pressControl('Fill in as an application');

  expect(await screen.findByRole('button', { name: 'Identifier' })).toBeVisible();
});

it('does not offer to fill in a photo', async () => {
  await openDocumentMenu(buildDocument({ name: 'Mercy.jpg', mimeType: 'image/jpeg' }));

  await screen.findByText('Rename or tag');

  expect(screen.queryByText('Fill in as an application')).toBeNull();
});

it('sends a corrected mapping', async () => {
  const server = await openApplication();
  await pressControl('Identifier');
  await pressControl(/^From your records: /);
  await pressControl('NPI', 'radio');
  await pressControl('Done');

  await pressControl('Create filled PDF');

  expect(server.listRequestBodies(FILL_ROUTE)).toEqual([
    { answers: [{ sourceKey: 'profile.npi', value: '1234567893' }] },
  ]);
});

it('drops the mapping when the answer is typed', async () => {
  const server = await openApplication();
  await pressControl('Identifier');
  await fillField('Answer', 'D-77');
  await pressControl('Done');

  await pressControl('Create filled PDF');

  expect(server.listRequestBodies(FILL_ROUTE)).toEqual([{ answers: [{ value: 'D-77' }] }]);
});

it('marks an answer that the form cannot show', async () => {
  const server = await openApplication();
  server.failOnce(
    FILL_ROUTE,
    buildProblem(422, 'validation_failed', 'Change what is marked.', { 'answers.0': 'Too long.' }),
  );

  await pressControl('Create filled PDF');

  expect(await screen.findByText('Too long.')).toBeVisible();
});

it('says that a PDF has no fields', async () => {
  const server = new InMemoryServer();
  server.setRoute('get', '/files/{id}/application', () =>
    buildProblem(422, 'form_not_fillable', 'This file has no fields.'),
  );

  await openApplication(server);

  expect(await screen.findByText('This file has no fields.')).toBeVisible();
});
