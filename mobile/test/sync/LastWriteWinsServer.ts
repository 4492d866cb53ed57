import type { Credential } from '@/api/schema.gen';

import { buildCredential, NOW } from '../factories';
import { buildProblem, InMemoryServer } from '../server/InMemoryServer';

/** Adds a clock and the write protocol of server/internal/record to the credential routes. */
export class LastWriteWinsServer extends InMemoryServer {
  timeMs = Date.parse(NOW);
  /** The title of every write that was applied, in order. */
  readonly appliedTitles: string[] = [];
  readonly deletedIds = new Set<string>();

  constructor() {
    super();
    const credentials = this.getCollection<Credential>('/credentials');
    const overwrittenByWrite = new Map<string, Credential | undefined>();

    this.setRoute('put', '/credentials/{id}', ({ params: { id }, body: { baseUpdatedAt, ...values } }) => {
      const previous = credentials.get(id);
      if (this.deletedIds.has(id)) return buildProblem(410, 'record_deleted', 'This was deleted on another device.');
      if (previous && values.updatedAt < previous.updatedAt) {
        return buildProblem(409, 'stale_write', 'This was changed more recently on another device.');
      }
      const updatedAt = new Date(Math.min(Date.parse(values.updatedAt), this.timeMs)).toISOString();
      const saved = this.putRecord('/credentials', buildCredential({ versionId: id, ...values, id, updatedAt }));
      const isUnseen = previous && baseUpdatedAt && baseUpdatedAt < previous.updatedAt;
      this.appliedTitles.push(saved.title);
      if (!isUnseen) return saved;
      const overwrittenRecord = overwrittenByWrite.get(`${id} ${values.updatedAt} ${previous.updatedAt}`) ?? previous;
      overwrittenByWrite.set(`${id} ${values.updatedAt} ${updatedAt}`, overwrittenRecord);
      return { ...saved, overwrittenRecord };
    });

    this.setRoute('delete', '/credentials/{id}', ({ params: { id } }) => {
      this.deletedIds.add(id);
      return void credentials.delete(id);
    });
  }

  listCredentials() {
    return this.listRecords<Credential>('/credentials');
  }

  async fetchWithDate(url: string, options: RequestInit) {
    this.timeMs += 1;
    const response = await this.fetch(url, options);
    response.headers.set('Date', new Date(this.timeMs).toUTCString());
    return response;
  }
}
