import { screen } from '@testing-library/react-native';

import { buildLocalFile } from '@test/factories';
import { renderApp, restartApp } from '@test/renderApp';

it('uploads a photo that was taken while the app was not running', async () => {
  const { server, services } = await renderApp();
  services.filePicker.recoverPhoto.mockResolvedValueOnce(buildLocalFile({ name: 'Photo.jpg', mimeType: 'image/jpeg' }));

  await restartApp(services);

  await screen.findByText('Your photo is in Documents');
  expect(server.listRequestBodies('POST /files')).toMatchObject([{ name: 'Photo.jpg' }]);
});
