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
      return await this.resolvePhotos(draft);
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

  /** Removes the draft of a deleted chat, with its photos. */
  async purgeDraft(chatId: string): Promise<void> {
    const { photo, edit } = await this.loadDraft(chatId);
    this.removeDraft(chatId);
    for (const file of [photo, edit?.previousDraft.photo]) {
      if (file) {
        await this.fileStore.removeFile(file).catch(reportStorageFailure);
      }
    }
  }

  /** Gives each photo of `draft` its current `uri`, and drops one whose file is gone. */
  private async resolvePhotos(draft: Draft): Promise<Draft> {
    const { photo, edit } = draft;
    return {
      ...draft,
      photo: photo && (await this.fileStore.findDraftFile(this.accountId, photo)),
      edit: edit && { ...edit, previousDraft: await this.resolvePhotos(edit.previousDraft) },
    };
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
