import { expect, type APIRequestContext } from '@playwright/test';

import { MODEL_URL } from './addresses';

/** A chunk that makes the stand-in model wait until its script is resumed. */
export const PAUSE = { pause: true } as const;

interface ModelScript {
  /** Selects the request by its last message. Tests share the model, so this must be unique. */
  match: string;
  chunks?: (string | typeof PAUSE)[];
  delayMs?: number;
  finishReason?: 'stop' | 'length' | null;
  status?: number;
}

/** Scripts the stand-in model's next reply. */
export async function scriptModel(request: APIRequestContext, script: ModelScript) {
  const response = await request.post(`${MODEL_URL}/control/scripts`, { data: script });
  await expect(response).toBeOK();
  const { id } = await response.json();
  return { resume: () => request.post(`${MODEL_URL}/control/scripts/${id}/resume`) };
}
