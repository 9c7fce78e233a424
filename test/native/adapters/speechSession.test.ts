import { Platform } from 'react-native';
import {
  nativeAbort,
  nativeRecogniser,
  nativeStop,
  SPEECH_EVENT_NAMES,
  waitForNativeStart,
} from '../support/nativeSpeech';
import { createSpeechRecogniser } from '../../../src/services/device/speechRecogniser';
import type { SpeechEvent } from '../../../src/types/speech';
import { yieldToEventLoop } from '../../../src/utils/async';

let recogniser = createSpeechRecogniser();

function requestRecognition() {
  const events: SpeechEvent[] = [];
  const options = { languageTag: 'en-GB', isOnDevice: true };
  return { events, ...recogniser.start(options, (event) => events.push(event)) };
}

async function startRecognition() {
  const recognition = requestRecognition();
  await waitForNativeStart();
  return recognition;
}

async function startRecording() {
  const recognition = await startRecognition();
  nativeRecogniser.emit('audiostart');
  return recognition;
}

function listSubscribedEvents() {
  return SPEECH_EVENT_NAMES.filter((name) => nativeRecogniser.listenerCount(name) > 0);
}

beforeEach(() => {
  SPEECH_EVENT_NAMES.forEach((name) => nativeRecogniser.removeAllListeners(name));
  recogniser = createSpeechRecogniser();
});

test.each([true, false])('reports the permission result %s', async (granted) => {
  nativeRecogniser.requestPermissionsAsync.mockResolvedValue({ granted });
  expect(await recogniser.requestPermission()).toBe(granted);
});

test('asks for interim results and volume events', async () => {
  requestRecognition();
  expect(await waitForNativeStart()).toMatchObject({
    interimResults: true,
    volumeChangeEventOptions: { enabled: true },
  });
});

test('reports only the first alternative of a result', async () => {
  const { events } = await startRecording();
  const results = [{ transcript: 'buy flour' }, { transcript: 'by flower' }];
  nativeRecogniser.emit('result', { isFinal: false, results });
  expect(events).toEqual([{ type: 'result', transcript: 'buy flour', isFinal: false }]);
});

test('reports a final result without alternatives as empty', async () => {
  const { events } = await startRecording();
  nativeRecogniser.emit('result', { isFinal: true, results: [] });
  expect(events).toEqual([{ type: 'result', transcript: '', isFinal: true }]);
});

test.each([
  [-120, 0],
  [4, 0.5],
  [35, 1],
])('maps the volume %d to the level %d', async (value, level) => {
  const { events } = await startRecording();
  nativeRecogniser.emit('volumechange', { value });
  expect(events).toEqual([{ type: 'volume', level }]);
});

test('still reports the final result and the end after a stop', async () => {
  const { events, stop } = await startRecording();
  stop();
  nativeRecogniser.emit('result', { isFinal: true, results: [{ transcript: 'milk' }] });
  nativeRecogniser.emit('end');
  await yieldToEventLoop();
  expect(nativeStop).toHaveBeenCalledTimes(1);
  expect(events.map((event) => event.type)).toEqual(['result', 'end']);
});

test('removes its listeners at the end', async () => {
  await startRecording();
  expect(listSubscribedEvents()).toEqual(SPEECH_EVENT_NAMES);
  nativeRecogniser.emit('end');
  expect(listSubscribedEvents()).toEqual([]);
});

test('deactivates the audio session at the end only on iOS', async () => {
  await startRecording();
  nativeRecogniser.emit('end');
  expect(nativeRecogniser.setAudioSessionActiveIOS.mock.calls).toEqual(
    Platform.select({ ios: [[false, { notifyOthersOnDeactivation: true }]], android: [] }),
  );
});

test('ends after a failed start that sends no end', async () => {
  const { events } = await startRecognition();
  nativeRecogniser.emit('error', { error: 'not-allowed' });
  await yieldToEventLoop();
  expect(events).toEqual([{ type: 'error', code: 'not-allowed' }, { type: 'end' }]);
  expect(listSubscribedEvents()).toEqual([]);
});

test('defers an abort until the microphone has started', async () => {
  const { abort } = await startRecognition();
  abort();
  expect(nativeAbort).not.toHaveBeenCalled();
  nativeRecogniser.emit('audiostart');
  expect(nativeAbort).toHaveBeenCalledTimes(1);
});

test('never starts a recognition that was aborted while queued', async () => {
  requestRecognition().abort();
  await yieldToEventLoop();
  expect(nativeRecogniser.start).not.toHaveBeenCalled();
});

test('delivers the late events of an aborted recognition to no listener', async () => {
  const aborted = await startRecording();
  aborted.abort();
  const next = requestRecognition();
  await yieldToEventLoop();

  nativeRecogniser.emit('result', { isFinal: true, results: [{ transcript: 'old' }] });
  nativeRecogniser.emit('error', { error: 'aborted' });
  nativeRecogniser.emit('end');
  await waitForNativeStart();
  nativeRecogniser.emit('end');
  nativeRecogniser.emit('audiostart');
  nativeRecogniser.emit('result', { isFinal: false, results: [{ transcript: 'new' }] });
  await yieldToEventLoop();

  expect(aborted.events).toEqual([]);
  expect(next.events).toEqual([{ type: 'result', transcript: 'new', isFinal: false }]);
});

test('aborting an ended recognition leaves the next one running', async () => {
  const ended = await startRecording();
  nativeRecogniser.emit('end');
  await startRecording();
  ended.abort();
  expect(nativeAbort).not.toHaveBeenCalled();
});
