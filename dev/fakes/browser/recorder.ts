import type { Recorder, RecordingResult } from '../../../src/services';
import { getSimulation } from './simulation';

const PROGRESS_INTERVAL_MS = 100;
const INTERRUPTION_DELAY_MS = 2000;

/** Synthetic speech from espeak-ng: "This is a sample recording. Solve two x plus six…" */
const SPEECH_URL = new URL('./samples/speech.m4a', import.meta.url);
const SILENCE_URL = new URL('./samples/silence.m4a', import.meta.url);

function getSpeechLevel(elapsedMs: number): number {
  return 0.15 + 0.8 * Math.abs(Math.sin(elapsedMs / 170) * Math.cos(elapsedMs / 610));
}

async function loadSample(url: URL): Promise<RecordingResult> {
  const uri = URL.createObjectURL(await (await fetch(url)).blob());
  const file = { uri, name: `${crypto.randomUUID()}.m4a`, mimeType: 'audio/mp4' };
  return { status: 'recorded', file };
}

/** Uses no microphone: every recording is one of the two sample clips. */
export const recorder: Recorder = {
  async start(listener) {
    const simulation = getSimulation('recording');
    if (simulation === 'unavailable') {
      return { status: 'unavailable' };
    }
    const isSilent = simulation === 'silence';
    const startTime = Date.now();
    const timer = setInterval(() => {
      const elapsedMs = Date.now() - startTime;
      listener.onProgress({ elapsedMs, level: isSilent ? 0 : getSpeechLevel(elapsedMs) });
      if (simulation === 'interrupted' && elapsedMs >= INTERRUPTION_DELAY_MS) {
        clearInterval(timer);
        listener.onInterrupted();
      }
    }, PROGRESS_INTERVAL_MS);

    const stop = () => {
      clearInterval(timer);
      return loadSample(isSilent ? SILENCE_URL : SPEECH_URL);
    };
    return { status: 'recording', recording: { stop, cancel: async () => clearInterval(timer) } };
  },
};
