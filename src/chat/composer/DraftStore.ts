import { createStore, type StoreApi } from 'zustand';

import type { Question } from '../messages/question';
import { createDraft, createNextDraft, mergeDrafts, type Draft } from './draft';
import type { DraftStorage } from './DraftStorage';

/** One chat's draft, written to the device on every change. */
export class DraftStore {
  readonly store: StoreApi<Draft>;
  /** Stays in storage until the server accepts it, so that it survives the app being killed. */
  private sendingDraft: Draft | null = null;

  constructor(
    private readonly storage: DraftStorage,
    private chatId: string | null,
    initialDraft: Draft
  ) {
    this.store = createStore(() => initialDraft);
  }

  get draft(): Draft {
    return this.store.getState();
  }

  /** Changed content is a different question, so it does not keep the ids of a failed send. */
  update(changes: Partial<Draft>): void {
    this.replace({ ...this.draft, submission: null, ...changes });
  }

  startEdit({ id, text, mode, targetLanguage, attachment }: Question): void {
    const previousDraft = this.draft.edit?.previousDraft ?? this.draft;
    const edit = { questionId: id, attachment, previousDraft };
    this.replace(createDraft({ text, mode, targetLanguage, edit }));
  }

  /** Discards the content, or cancels the edit. */
  clear(): void {
    this.replace(createNextDraft(this.draft));
  }

  /** Empties the composer while `send` runs, and puts the draft back if `send` rejects. */
  async submit(submission: NonNullable<Draft['submission']>, send: () => Promise<void>) {
    const sendingDraft = { ...this.draft, submission };
    this.sendingDraft = sendingDraft;
    this.clear();
    try {
      await send();
    } catch (error) {
      this.store.setState(mergeDrafts(sendingDraft, this.draft));
      throw error;
    } finally {
      this.sendingDraft = null;
      this.save();
    }
    this.moveToChat(submission.chatId);
  }

  private moveToChat(chatId: string): void {
    if (this.chatId === null) {
      this.storage.removeDraft(null);
      this.chatId = chatId;
      this.save();
    }
  }

  private replace(draft: Draft): void {
    this.store.setState(draft);
    this.save();
  }

  private save(): void {
    const draft = this.sendingDraft ? mergeDrafts(this.sendingDraft, this.draft) : this.draft;
    this.storage.saveDraft(this.chatId, draft);
  }
}
