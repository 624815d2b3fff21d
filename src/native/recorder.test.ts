import { AppState } from 'react-native';
import Sound from 'react-native-nitro-sound';

import { files } from '../../dev/fakes/reactNativeFs';
import { recorder } from './recorder';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../dev/fakes/reactNativeFs'));
jest.mock('react-native-nitro-sound', () => ({
  setSubscriptionDuration: jest.fn(),
  startRecorder: jest.fn(),
  stopRecorder: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
}));

const listener = { onProgress: jest.fn(), onInterrupted: jest.fn() };

function emitProgress(currentPosition, currentMetering = -30) {
  Sound.addRecordBackListener.mock.lastCall[0]({ currentPosition, currentMetering });
}

function emitAppState(state) {
  AppState.addEventListener.mock.lastCall[1](state);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  files.clear();
  Sound.startRecorder.mockImplementation(async path => files.set(path, 'audio'));
  Sound.stopRecorder.mockResolvedValue('');
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it('returns an m4a file', async () => {
  const { recording } = await recorder.start(listener);
  emitProgress(3000);
  const [path] = files.keys();
  expect(await recording.stop()).toEqual({
    status: 'recorded',
    file: { uri: `file://${path}`, name: expect.stringMatching(/\.m4a$/), mimeType: 'audio/mp4' },
  });
});

it.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('reports %d dB as level %d', async (decibels, level) => {
  await recorder.start(listener);
  emitProgress(100, decibels);
  expect(listener.onProgress).toHaveBeenCalledWith({ elapsedMs: 100, level });
});

it('reports a microphone that cannot start as unavailable', async () => {
  Sound.startRecorder.mockRejectedValue(new Error('start failed'));
  expect(await recorder.start(listener)).toEqual({ status: 'unavailable' });
});

it('reports a recording that Android cannot stop as empty', async () => {
  const { recording } = await recorder.start(listener);
  emitProgress(10);
  Sound.stopRecorder.mockRejectedValue(new Error('stop failed'));
  expect(await recording.stop()).toEqual({ status: 'empty' });
});

it('reports a recording without progress as empty', async () => {
  const { recording } = await recorder.start(listener);
  expect(await recording.stop()).toEqual({ status: 'empty' });
});

it('deletes a cancelled recording', async () => {
  const { recording } = await recorder.start(listener);
  emitProgress(3000);
  await recording.cancel();
  expect(files.size).toBe(0);
});

describe('interruption', () => {
  it('is reported when the app enters the background', async () => {
    await recorder.start(listener);
    emitAppState('background');
    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('is reported when progress stops', async () => {
    await recorder.start(listener);
    emitProgress(100);
    jest.advanceTimersByTime(10_000);
    expect(listener.onInterrupted).toHaveBeenCalledTimes(1);
  });

  it('is not reported while progress continues', async () => {
    await recorder.start(listener);
    jest.advanceTimersByTime(1500);
    emitProgress(1500);
    jest.advanceTimersByTime(1500);
    expect(listener.onInterrupted).not.toHaveBeenCalled();
  });

  it('is not reported after stop', async () => {
    const { recording } = await recorder.start(listener);
    await recording.stop();
    jest.advanceTimersByTime(10_000);
    expect(listener.onInterrupted).not.toHaveBeenCalled();
  });

  it('keeps the audio so far', async () => {
    const { recording } = await recorder.start(listener);
    emitProgress(3000);
    emitAppState('background');
    expect(await recording.stop()).toMatchObject({ status: 'recorded' });
  });
});
