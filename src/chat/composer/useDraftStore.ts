import { useEffect, useState } from 'react';

import type { Mode } from '../../api';
import { useDraftStorage } from './DraftStorage';
import { DraftStore } from './DraftStore';

/** Loads the draft of a chat, or of a new chat if `chatId` is null. Returns null until then. */
export function useDraftStore(chatId: string | null, lastMode: Mode | undefined) {
  const storage = useDraftStorage();
  // Later arguments are ignored: the store changes its own chat id when a new chat is created.
  const [initial] = useState({ chatId, lastMode });
  const [drafts, setDrafts] = useState<DraftStore | null>(null);

  useEffect(() => {
    void storage
      .loadDraft(initial.chatId, initial.lastMode)
      .then(draft => setDrafts(new DraftStore(storage, initial.chatId, draft)));
  }, [storage, initial]);

  return drafts;
}
