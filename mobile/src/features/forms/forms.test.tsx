import { screen } from '@testing-library/react-native';

import type { FormTemplate } from '@/api/schema.gen';
import { ATTESTATION } from '@test/onboarding';
import { renderAdminApp } from '@test/organizations';
import { fillField, openTab, pressControl } from '@test/renderApp';
import type { InMemoryServer } from '@test/server/InMemoryServer';

async function openTemplates(templates = [ATTESTATION]) {
  const app = await renderAdminApp({ '/form-templates': templates });
  await openTab('More');
  await pressControl(/^Forms/);
  return app;
}

async function openBuilder() {
  const app = await openTemplates();
  await pressControl(/Health attestation/);
  await pressControl('Edit');
  return app;
}

async function saveAndListTemplates(server: InMemoryServer) {
  await pressControl('Save form');
  await screen.findByText('Form saved');
  return server.listRecords<FormTemplate>('/form-templates');
}

it('builds a form with a text field that is filled from the profile', async () => {
  const { server } = await openTemplates([]);
  await pressControl('Build your first form');

  await fillField('Title', 'Payroll details');
  await pressControl('Add a field');
  await pressControl(/A typed answer/);
  await fillField('Label', 'Your NPI');
  await pressControl('NPI', 'radio');
  await pressControl('Done');

  expect(await saveAndListTemplates(server)).toMatchObject([
    { title: 'Payroll details', fields: [{ label: 'Your NPI', type: 'text', required: true, prefill: 'npi' }] },
  ]);
});

it('does not save a form without fields', async () => {
  await openTemplates([]);
  await pressControl('Build your first form');

  await pressControl('Save form');

  expect(await screen.findByText('Add at least one field.')).toBeOnTheScreen();
});

it('moves a field', async () => {
  const { server } = await openBuilder();

  await pressControl('Options for Full name');
  await pressControl('Move down');

  const [{ fields }] = await saveAndListTemplates(server);
  expect(fields.map(({ key }) => key)).toEqual(['able', 'name', 'signature']);
});

it('duplicates a field under a new key', async () => {
  const { server } = await openBuilder();

  await pressControl('Options for Full name');
  await pressControl('Duplicate');

  const [{ fields }] = await saveAndListTemplates(server);
  expect(fields[1]).toEqual({ ...fields[0], key: expect.stringMatching(/^field-/) });
});

it('previews unsaved changes as a member would see them', async () => {
  await openBuilder();
  await fillField('Introduction (optional)', 'Read this first.');

  await pressControl('Preview');

  expect(await screen.findByText('Read this first.')).toBeOnTheScreen();
});

it('saves a duplicate beside its original', async () => {
  const { server } = await openTemplates();
  await pressControl(/Health attestation/);

  await pressControl('More actions');
  await pressControl('Duplicate');

  expect(await saveAndListTemplates(server)).toMatchObject([ATTESTATION, { title: 'Copy of Health attestation' }]);
});
