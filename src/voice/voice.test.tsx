import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi, pressButton, renderWithProviders } from '../../dev/testing';
import { VoiceButton } from '.';

async function renderVoiceButton(options?: Parameters<typeof renderWithProviders>[1]) {
  const onTranscript = jest.fn();
  const app = await renderWithProviders(<VoiceButton onTranscript={onTranscript} />, options);
  return { ...app, onTranscript, recorder: app.services.recorder };
}

async function openRecorder() {
  const app = await renderVoiceButton();
  await pressButton('Record a question');
  await screen.findByRole('button', { name: 'Start recording' });
  return app;
}

const getRecordButton = () => screen.getByRole('button', { name: /^(Start|Finish) recording$/ });

function fireTouch(phase: 'Grant' | 'Move' | 'Release', timestamp: number, pageX = 0) {
  const nativeEvent = { timestamp, pageX, pageY: 0 };
  return act(async () => fireEvent(getRecordButton(), `responder${phase}`, { nativeEvent }));
}

async function holdAndRelease() {
  await fireTouch('Grant', 0);
  await fireTouch('Release', 3000);
}

async function tapRecordButton() {
  await fireTouch('Grant', 0);
  await fireTouch('Release', 100);
}

describe('recording', () => {
  it('delivers the transcript when the held button is released', async () => {
    const { api, onTranscript } = await openRecorder();

    await holdAndRelease();

    await waitFor(() => expect(onTranscript.mock.calls).toEqual([[api.media.transcript]]));
  });

  it('shows the elapsed time', async () => {
    const { recorder } = await openRecorder();
    await fireTouch('Grant', 0);

    act(() => recorder.emitProgress({ elapsedMs: 72_400, level: 0.5 }));

    expect(screen.getByRole('timer', { name: '1:12 of 2:00' })).toBeOnTheScreen();
  });

  it('cancels when the finger slides away', async () => {
    const { api, recorder } = await openRecorder();
    await fireTouch('Grant', 0);
    await fireTouch('Move', 2000, -120);
    expect(screen.getByText('Release to cancel')).toBeOnTheScreen();

    await fireTouch('Release', 3000, -120);

    expect(recorder.state).toBe('cancelled');
    expect(api.getRequests('post', '/transcribe')).toEqual([]);
  });

  it('records from one tap to the next', async () => {
    const { recorder, onTranscript } = await openRecorder();
    await tapRecordButton();
    expect(recorder.state).toBe('recording');

    await tapRecordButton();

    await waitFor(() => expect(onTranscript).toHaveBeenCalledTimes(1));
  });

  it("records through a screen reader's activate action", async () => {
    const { onTranscript } = await openRecorder();
    const activateButton = () =>
      act(async () => fireEvent(getRecordButton(), 'accessibilityAction'));

    await activateButton();
    await activateButton();

    await waitFor(() => expect(onTranscript).toHaveBeenCalledTimes(1));
  });

  it('stops by itself at two minutes', async () => {
    const { recorder, onTranscript } = await openRecorder();
    await fireTouch('Grant', 0);

    await act(async () => recorder.emitProgress({ elapsedMs: 120_000, level: 0.5 }));

    await waitFor(() => expect(onTranscript).toHaveBeenCalledTimes(1));
  });

  it('transcribes what was said before an interruption', async () => {
    const { recorder, onTranscript } = await openRecorder();
    await tapRecordButton();

    await act(async () => recorder.emitInterruption());

    await waitFor(() => expect(onTranscript).toHaveBeenCalledTimes(1));
  });

  it('releases the microphone when the sheet is dismissed', async () => {
    const { recorder } = await openRecorder();
    await tapRecordButton();

    await pressButton('Dismiss');

    expect(recorder.state).toBe('cancelled');
  });

  it('releases the microphone when the screen closes', async () => {
    const { recorder } = await openRecorder();
    await tapRecordButton();

    screen.unmount();

    await waitFor(() => expect(recorder.state).toBe('cancelled'));
  });

  it('reports a microphone that is in use', async () => {
    const { recorder } = await openRecorder();
    recorder.isAvailable = false;

    await holdAndRelease();

    expect(screen.getByText("Couldn't start recording")).toBeOnTheScreen();
  });
});

describe('transcription', () => {
  it(`says "Didn't catch that" for an empty transcript`, async () => {
    const { api, onTranscript } = await openRecorder();
    api.media.transcript = '';

    await holdAndRelease();

    expect(await screen.findByText("Didn't catch that")).toBeOnTheScreen();
    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('sends no recording that captured no audio', async () => {
    const { api, recorder } = await openRecorder();
    recorder.result = { status: 'empty' };

    await holdAndRelease();

    expect(await screen.findByText("Didn't catch that")).toBeOnTheScreen();
    expect(api.getRequests('post', '/transcribe')).toEqual([]);
  });

  it('retries with the same recording, also after the sheet was closed', async () => {
    const { api, services, onTranscript } = await openRecorder();
    api.failNext('post', '/transcribe', 'network');
    await holdAndRelease();
    await screen.findByText("Couldn't transcribe that");
    await pressButton('Dismiss');
    await pressButton('Record a question');
    expect(services.fileStore.removedFiles).toEqual([]);

    await pressButton('Retry');

    await waitFor(() => expect(onTranscript).toHaveBeenCalledTimes(1));
  });

  it('offers no retry for a damaged recording', async () => {
    const { api } = await openRecorder();
    api.failNext('post', '/transcribe', 'invalid_audio');

    await holdAndRelease();

    expect(await screen.findByRole('button', { name: 'Record again' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('delivers nothing after Cancel', async () => {
    const { api, onTranscript } = await openRecorder();
    const finishTranscription = api.delayNext('post', '/transcribe');
    await holdAndRelease();

    await pressButton('Cancel recording');
    await act(async () => finishTranscription());

    expect(onTranscript).not.toHaveBeenCalled();
  });

  it('deletes the audio once it is transcribed', async () => {
    const { services } = await openRecorder();

    await holdAndRelease();

    await waitFor(() => expect(services.fileStore.removedFiles).toHaveLength(1));
  });
});

it('offers the settings when microphone access is denied', async () => {
  const { services } = await renderVoiceButton();
  services.permissions.statuses.microphone = 'denied';

  await pressButton('Record a question');
  await pressButton('Open settings');

  expect(services.permissions.openSettingsCount).toBe(1);
});

it('says that voice input is not available before it asks for the microphone', async () => {
  const api = createInMemoryApi();
  api.media.availability.isSpeechAvailable = false;
  const { services } = await renderVoiceButton({ api });
  await waitFor(() => expect(api.getRequests('get', '/media/availability')).not.toEqual([]));

  await pressButton('Record a question');

  expect(await screen.findByText("Voice input isn't available")).toBeOnTheScreen();
  expect(services.permissions.requests).toEqual([]);
});
