import { useEffect, useState } from 'react';

import type { Chat } from '../../api';
import { useAccountStore, useActiveSession } from '../../auth';
import { useServices } from '../../services';
import { createDraft, type Draft } from './draft';
import { DraftStore, getDraftKey, warnOfStorageFailure } from './DraftStore';

/** Loads the draft of a chat, or of a new chat if `chatId` is null. Returns null until then. */
export function useDraftStore(chatId: string | null, lastMode: Chat['lastMode']) {
  const storage = useAccountStore();
  const { fileStore } = useServices();
  const accountId = useActiveSession().user.id;
  // The first values hold: the store moves itself when a new chat is created.
  const [{ key, mode }] = useState({ key: getDraftKey(chatId), mode: lastMode ?? 'ask' });
  const [drafts, setDrafts] = useState<DraftStore | null>(null);

  useEffect(() => {
    async function loadDraft(): Promise<Draft> {
      const draft = createDraft({ mode, ...JSON.parse((await storage.getItem(key)) ?? '{}') });
      const photo = draft.photo && (await fileStore.findDraftFile(accountId, draft.photo));
      return { ...draft, photo };
    }
    void loadDraft()
      .catch(error => {
        warnOfStorageFailure(error);
        return createDraft({ mode });
      })
      .then(draft => setDrafts(new DraftStore(storage, key, draft)));
  }, [storage, fileStore, accountId, key, mode]);

  return drafts;
}
