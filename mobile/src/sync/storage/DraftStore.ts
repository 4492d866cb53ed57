import { createMutex } from '@/utils/mutex';

import { decodeValue, encodeValue } from './format';
import type { UserStorage } from './UserStorage';

const DIRECTORY = 'drafts';

/** Keeps unsubmitted input on the device. Operations run in the order of their calls. */
export class DraftStore {
  private readonly unsavedDrafts = new Map<string, unknown>();
  private readonly runExclusive = createMutex();

  constructor(private readonly storage: UserStorage) {}

  readDraft<Draft>(id: string): Promise<Draft | null> {
    return this.runExclusive(async () => {
      const content = await this.storage.readBlob(DIRECTORY, id);
      return content && decodeValue<Draft>(content);
    });
  }

  /** Calls that arrive during a write share the next one. */
  saveDraft(id: string, draft: unknown): Promise<void> {
    this.unsavedDrafts.set(id, draft);
    return this.runExclusive(async () => {
      const latestDraft = this.unsavedDrafts.get(id);
      if (this.unsavedDrafts.delete(id)) await this.storage.writeBlob(DIRECTORY, id, encodeValue(latestDraft));
    });
  }

  /** Deletes every draft that is not in `ids`. */
  async retainDrafts(ids: readonly string[]): Promise<void> {
    await this.runExclusive(() => this.storage.retainBlobs(DIRECTORY, ids));
  }
}
