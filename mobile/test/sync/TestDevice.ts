import { randomUUID } from 'node:crypto';

import type { Credential, User } from '@/api/schema.gen';
import { createRuntime, type Runtime } from '@/contexts/runtime';
import { documentResource } from '@/features/documents/hooks/useDocuments';
import { credentialResource } from '@/features/wallet/hooks/useCredentials';
import { applyQueuedWrites } from '@/sync/localRecords';
import { getRecordsKey } from '@/sync/resource';
import { SyncEngine } from '@/sync/SyncEngine';
import { submitUpload, submitWrite } from '@/sync/writeCommands';

import type { LastWriteWinsServer } from './LastWriteWinsServer';
import { buildSession } from '../factories';
import { createFakeServices, type FakeServices } from '../fakeServices';

/** One phone's sync engine without screens. Its storage outlives `restart`. */
export class TestDevice {
  connection: 'online' | 'offline' | 'losingReplies' = 'online';
  clockSkewMs = 0;
  readonly services: FakeServices;
  runtime: Runtime;
  engine: SyncEngine;

  constructor(private readonly server: LastWriteWinsServer) {
    this.services = createFakeServices(server);
    const { uploadFile } = this.services.files;
    this.services.files.uploadFile = (upload) => this.transmitRequest(() => uploadFile(upload));
    this.services.fetch.mockImplementation((url, options) =>
      this.transmitRequest(() => server.fetchWithDate(url, options)),
    );
    this.services.clock.getCurrentTime.mockImplementation(() => new Date(server.timeMs + this.clockSkewMs));
  }

  get writes() {
    return this.engine.queue.writes;
  }

  async restart(user: User = this.server.user) {
    this.stop();
    this.runtime = createRuntime(this.services);
    await this.runtime.sessionStore.getState().setSession(buildSession(user));
    this.engine = new SyncEngine(this.runtime, [credentialResource, documentResource], user.id);
    await this.engine.start();
    await this.engine.fetchStaleCollections();
    await this.engine.recordCache.saveCollection(credentialResource.name);
  }

  stop() {
    this.engine?.stop();
    this.runtime?.queryClient.clear();
  }

  async reconnect() {
    this.connection = 'online';
    // The first call can join a replay that started without a connection.
    await this.engine.replayer.replayWrites();
    await this.engine.replayer.replayWrites();
    await this.runtime.queryClient.cancelQueries();
    await this.runtime.queryClient.invalidateQueries();
    await this.engine.fetchStaleCollections();
  }

  listCredentials() {
    const records = this.runtime.queryClient.getQueryData<Credential[]>(getRecordsKey(credentialResource)) ?? [];
    return applyQueuedWrites(credentialResource, records, this.writes);
  }

  async saveCredential({ id = randomUUID(), ...values }: Partial<Credential> = {}) {
    const baseUpdatedAt = this.engine.findLocalRecord(credentialResource, id)?.updatedAt;
    this.server.timeMs += 1000;
    await submitWrite(
      this.engine,
      { resourceName: credentialResource.name, recordId: id },
      { kind: 'put', values: { category: 'certification', title: 'ACLS', ...values }, baseUpdatedAt },
    );
    return id;
  }

  deleteCredential(id: string) {
    return submitWrite(this.engine, { resourceName: credentialResource.name, recordId: id }, { kind: 'delete' });
  }

  async uploadPhoto(content = new Uint8Array([1, 2, 3])) {
    const id = randomUUID();
    await this.engine.queue.writeUploadContent(id, content);
    await submitUpload(
      this.engine,
      { resourceName: documentResource.name, recordId: id },
      { name: 'card.jpg', mimeType: 'image/jpeg', sizeBytes: content.length },
      { signal: new AbortController().signal },
    );
    return id;
  }

  private async transmitRequest<Reply>(sendRequest: () => Promise<Reply>) {
    if (this.connection === 'online') return sendRequest();
    if (this.connection === 'losingReplies') await sendRequest();
    throw new TypeError('Network request failed');
  }
}

const startedDevices: TestDevice[] = [];

afterEach(() => startedDevices.splice(0).forEach((device) => device.stop()));

export async function startDevice(server: LastWriteWinsServer, { clockSkewMs = 0 } = {}) {
  const device = Object.assign(new TestDevice(server), { clockSkewMs });
  startedDevices.push(device);
  await device.restart();
  return device;
}
