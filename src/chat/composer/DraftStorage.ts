import { useMemo } from 'react';

import type { Mode } from '../../api';
import { useAccountStore, useActiveSession } from '../../auth';
import { useServices, type FileStore, type KeyValueStore } from '../../services';
import { createDraft, type Draft } from './draft';

/**
 * An account's drafts on the device. A `chatId` of null stands for every chat that is not created
 * yet, since each gets a new id. No method rejects: a storage failure must not stop the user.
 */
export class DraftStorage {
  constructor(
    private readonly storage: KeyValueStore,
    private readonly fileStore: FileStore,
    private readonly accountId: string
  ) {}

  async loadDraft(chatId: string | null, defaultMode: Mode = 'ask'): Promise<Draft> {
    try {
      const json = await this.storage.getItem(getKey(chatId));
      const draft = createDraft({ mode: defaultMode, ...JSON.parse(json ?? '{}') });
      const photo =
        draft.photo && (await this.fileStore.findDraftFile(this.accountId, draft.photo));
      return { ...draft, photo };
    } catch (error) {
      reportStorageFailure(error);
      return createDraft({ mode: defaultMode });
    }
  }

  saveDraft(chatId: string | null, draft: Draft): void {
    this.storage.setItem(getKey(chatId), JSON.stringify(draft)).catch(reportStorageFailure);
  }

  /** Keeps the draft's photo. */
  removeDraft(chatId: string | null): void {
    this.storage.removeItem(getKey(chatId)).catch(reportStorageFailure);
  }

  /** Removes the draft of a deleted chat, with its photo. */
  async purgeDraft(chatId: string): Promise<void> {
    const { photo } = await this.loadDraft(chatId);
    this.removeDraft(chatId);
    if (photo) {
      await this.fileStore.removeFile(photo).catch(reportStorageFailure);
    }
  }
}

export function useDraftStorage(): DraftStorage {
  const storage = useAccountStore();
  const { fileStore } = useServices();
  const accountId = useActiveSession().user.id;
  return useMemo(
    () => new DraftStorage(storage, fileStore, accountId),
    [storage, fileStore, accountId]
  );
}

function getKey(chatId: string | null): string {
  return `draft:${chatId ?? 'new'}`;
}

function reportStorageFailure(error: unknown): void {
  console.warn('Failed to access a stored draft', error);
}
