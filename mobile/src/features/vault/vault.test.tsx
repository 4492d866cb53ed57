import { screen } from '@testing-library/react-native';

import type { LocalFile } from '@/services/files';
import { buildLocalFile } from '@test/factories';
import type { FakeServices } from '@test/fakeServices';
import { renderMemberDetail } from '@test/organizations';
import { pressControl } from '@test/renderApp';
import { buildProblem } from '@test/server/InMemoryServer';

const UPLOAD_ROUTE = 'POST /organizations/{id}/members/{memberId}/files';

async function uploadFile(services: FakeServices, file: LocalFile) {
  services.filePicker.pickFiles.mockResolvedValueOnce([file]);
  await pressControl('Files', 'radio');
  await pressControl('Add our own file');
  await pressControl('Files');
}

it('lists an uploaded file among the member’s files', async () => {
  const { services } = await renderMemberDetail();

  await uploadFile(services, buildLocalFile({ name: 'Contract.pdf' }));

  expect(await screen.findByRole('button', { name: /Contract\.pdf/ })).toBeVisible();
});

it('refuses a file over 20 MB without uploading it', async () => {
  const { server, services } = await renderMemberDetail();

  await uploadFile(services, buildLocalFile({ sizeBytes: 25 * 1024 * 1024 }));

  expect(await screen.findByText(/20 MB/)).toBeOnTheScreen();
  expect(server.listRequestBodies(UPLOAD_ROUTE)).toEqual([]);
});

it('shows the server’s refusal of an upload', async () => {
  const { server, services } = await renderMemberDetail();
  server.failOnce(UPLOAD_ROUTE, buildProblem(413, 'quota_exceeded', 'The storage is full.'));

  await uploadFile(services, buildLocalFile());

  expect(await screen.findByText('The storage is full.')).toBeOnTheScreen();
});
