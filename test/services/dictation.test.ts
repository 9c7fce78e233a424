import { startTestApp } from '../support/testApp';

let app;
let recogniser;
beforeEach(async () => {
  app = await startTestApp();
  recogniser = app.device.speechRecogniser;
});

function startDictation(initialText = '') {
  const field = { text: initialText };
  const onEnd = jest.fn();
  const recognition = app.services.dictation.startDictation(
    { languageTag: 'en-GB', isOnDevice: true },
    initialText,
    { onText: (text) => (field.text = text), onLevel: jest.fn(), onEnd },
  );
  return { field, onEnd, recognition };
}

function emitInterim(transcript) {
  recogniser.emitEvent({ type: 'result', transcript, isFinal: false });
}

function emitFinal(transcript) {
  recogniser.emitEvent({ type: 'result', transcript, isFinal: true });
}

test('segments on both sides of a pause are kept', () => {
  const { field } = startDictation();

  emitFinal('milk');
  emitFinal(' eggs');

  expect(field.text).toBe('milk eggs');
});

test('an interim result replaces the previous interim result', () => {
  const { field } = startDictation();

  emitInterim('by');
  emitInterim('buy milk');

  expect(field.text).toBe('buy milk');
});

test('speech is appended to typed text', () => {
  const { field } = startDictation('buy milk');

  emitFinal('and eggs');

  expect(field.text).toBe('buy milk and eggs');
});

test('an empty final result keeps the interim text', () => {
  const { field } = startDictation();

  emitInterim('buy milk');
  emitFinal('');

  expect(field.text).toBe('buy milk');
});

test('the client error that follows a stop on Android is not a problem', () => {
  const { onEnd, recognition } = startDictation();

  recognition.stop();

  expect(onEnd.mock.calls).toEqual([[null]]);
});

test('an error without an end event ends dictation', () => {
  const { onEnd } = startDictation();

  recogniser.emitEvent({ type: 'error', code: 'audio-capture' });

  expect(onEnd.mock.calls).toEqual([['interrupted']]);
});

test('recognition stays on the device where it can, even with online consent', async () => {
  await app.services.settings.updateSettings({ isOnlineDictationAllowed: true });

  expect(await app.services.dictation.prepareDictation()).toEqual({
    status: 'ready',
    options: { languageTag: 'en-GB', isOnDevice: true },
  });
});

test('the online recogniser needs consent', async () => {
  recogniser.state.support = 'onlineOnly';

  expect(await app.services.dictation.prepareDictation()).toEqual({
    status: 'needsOnlineConsent',
    canDownloadModel: false,
  });
});

test('dictation uses its own language setting', async () => {
  await app.services.settings.updateSettings({ dictationLanguage: 'it-IT' });

  const { options } = await app.services.dictation.prepareDictation();

  expect(options.languageTag).toBe('it-IT');
});
