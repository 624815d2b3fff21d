import { createStore, useStore } from 'zustand';

/** By message id. The thread unmounts a row that scrolls out of view, and its state with it. */
const revealedCounts = createStore<Record<string, number>>(() => ({}));

/** How many steps of an answer Tutor mode has revealed. Infinity includes the final answer. */
export function useTutorProgress(messageId: string) {
  return {
    revealedCount: useStore(revealedCounts, counts => counts[messageId] ?? 0),
    setRevealedCount: (count: number) => revealedCounts.setState({ [messageId]: count }),
  };
}
