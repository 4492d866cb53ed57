import { randomBytes, randomUUID } from 'node:crypto';

import type { NotificationListener } from '@/services/notifications';
import type { Services } from '@/services/services';

import { buildLocalFile, NOW } from './factories';
import { createInMemoryBlobStore, createInMemoryKeyValueStore, fakeCipher } from './fakeStorage';
import type { InMemoryServer } from './server/InMemoryServer';

export type FakeServices = ReturnType<typeof createFakeServices>;

export function createFakeServices(server: InMemoryServer) {
  const secrets = new Map<string, string>();
  return {
    apiUrl: 'https://capnora.example',
    appearance: { setColorScheme: jest.fn() },
    appVersion: '1.0.0',
    blobStore: createInMemoryBlobStore(),
    cipher: fakeCipher,
    clock: { getCurrentTime: jest.fn(() => new Date(NOW)) },
    datePicker: { presentation: 'dialog', openDialog: jest.fn() },
    deviceAuthentication: {
      isEnrolled: jest.fn().mockResolvedValue(true),
      authenticateUser: jest.fn().mockResolvedValue(true),
    },
    deviceName: 'iPhone 17',
    fetch: jest.fn(server.fetch),
    filePicker: {
      requestCameraPermission: jest.fn().mockResolvedValue(true),
      takePhoto: jest.fn().mockResolvedValue([]),
      recoverPhoto: jest.fn(),
      pickPhotos: jest.fn().mockResolvedValue([]),
      pickFiles: jest.fn().mockResolvedValue([]),
    },
    files: {
      createTemporaryFile: (name, mimeType) => ({
        write: jest.fn(),
        close: () => ({ uri: `file:///${name}`, name, mimeType }),
      }),
      readFile: jest.fn(async ({ sizeBytes = 2048 }): Promise<Uint8Array> => new Uint8Array(sizeBytes)),
      deleteFile: jest.fn(),
      deleteTemporaryFiles: jest.fn(),
      async uploadFile({ url, fields }) {
        const response = await server.fetch(url, { method: 'POST', body: JSON.stringify(fields) });
        return { status: response.status, body: await response.text() };
      },
    },
    haptics: { playTap: jest.fn() },
    incomingLinks: { subscribe: jest.fn((_onPath: (path: string) => void) => jest.fn()) },
    keyValueStore: createInMemoryKeyValueStore(),
    network: { subscribe: jest.fn((_listener: (isReachable: boolean) => void) => jest.fn()) },
    notifications: {
      platform: 'ios',
      getPermission: jest.fn().mockResolvedValue('denied'),
      requestPermission: jest.fn(),
      getPushToken: jest.fn().mockResolvedValue('push-token'),
      replaceScheduled: jest.fn(),
      unregisterDevice: jest.fn().mockResolvedValue(undefined),
      subscribe: jest.fn((_listener: NotificationListener) => jest.fn()),
    },
    printing: {
      printFile: jest.fn(),
      renderPdf: jest.fn(async (_html: string, name: string) => buildLocalFile({ name })),
    },
    random: { generateBytes: randomBytes, generateId: () => randomUUID() },
    screenPrivacy: { setCaptureBlocked: jest.fn() },
    reporter: { setUserId: jest.fn(), reportError: jest.fn() },
    secureStore: {
      getItem: jest.fn(async (key) => secrets.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secrets.set(key, value)),
      deleteItem: jest.fn(async (key) => void secrets.delete(key)),
    },
    sharing: { shareFile: jest.fn(), shareText: jest.fn(), copyText: jest.fn() },
    outgoingLinks: { openUrl: jest.fn() },
    systemSettings: { openAppSettings: jest.fn() },
    viewCapture: { capturePng: jest.fn() },
  } satisfies Services;
}
