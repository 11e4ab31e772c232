import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { advanceSeconds, createRecordingFixture, startRecording } from './support';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('V1: two phrases around 8 s of silence appear once each, in order', () => {
  const emitInterim = (text) => (module) => module.emitResult(text, false);
  const emitFinal = (text) => (module) => module.emitResult(text, true);
  const waitInSilence = () => advanceSeconds(8);

  test.each([
    [
      'Android ends each phrase with a final result',
      [
        emitInterim('budget'),
        emitFinal('budget approved'),
        waitInSilence,
        emitInterim(' send'),
        emitFinal(' send Friday'),
      ],
    ],
    [
      'Android reports no-speech during the silence',
      [
        emitFinal('budget approved'),
        waitInSilence,
        (module) => module.emitError('no-speech'),
        emitInterim('send'),
        emitFinal('send Friday'),
      ],
    ],
    [
      'iOS 18 repeats the last final result',
      [
        emitFinal('budget approved'),
        waitInSilence,
        emitInterim(' send'),
        emitFinal(' send Friday'),
        emitFinal(' send Friday'),
      ],
    ],
    [
      'iOS 18 ends with an empty final result',
      [
        emitFinal('budget approved'),
        waitInSilence,
        emitFinal(' send Friday'),
        (module) => module.emit('result', { isFinal: true, results: [] }),
      ],
    ],
    [
      'iOS 17 extends one interim result',
      [
        emitInterim('budget approved'),
        waitInSilence,
        emitInterim('budget approved send'),
        emitFinal('budget approved send Friday'),
      ],
    ],
    [
      'iOS 17 restarts its interim result',
      [
        emitInterim('budget approved'),
        waitInSilence,
        emitInterim('send'),
        emitInterim('send Friday'),
      ],
    ],
  ])('when %s', async (_, steps) => {
    const { module, session, getNote } = await startRecording();

    for (const step of steps) {
      await step(module);
      await advanceSeconds(0.25);
    }
    await session.stop();

    expect(getNote().transcript).toBe('budget approved send Friday');
  });
});

test.each([
  [
    'speech permission is denied',
    { requestSpeechRecognizerPermissionsAsync: async () => ({ granted: false }) },
    'speechDenied',
  ],
  [
    'there is no on-device model',
    { supportsOnDeviceRecognition: () => false },
    'speechUnsupported',
  ],
  ['Android is older than 13', { supportsRecording: () => false }, 'speechUnsupported'],
])('audio is recorded without the recogniser when %s', async (_, overrides, expectedProblem) => {
  const { module, session, record, getState, getRecordedSeconds } = createRecordingFixture();
  Object.assign(module, overrides);

  await record();
  await advanceSeconds(3);
  await session.stop();

  expect(module.start).not.toHaveBeenCalled();
  expect([getState().transcriptProblem, await getRecordedSeconds()]).toEqual([expectedProblem, 3]);
});

test.each([
  ['service-not-allowed', undefined, 'speechUnsupported'],
  ['not-allowed', undefined, 'speechDenied'],
  ['language-not-supported', 13, 'languageMissing'],
])('recording continues without a transcript after the error %s', async (error, code, expected) => {
  const { module, session, getState, getRecordedSeconds } = await startRecording();
  await advanceSeconds(2);

  module.emitError(error, code);
  await advanceSeconds(3);
  await session.stop();

  expect([getState().transcriptProblem, await getRecordedSeconds()]).toEqual([expected, 5]);
});

test('a recogniser that keeps failing is replaced by the plain recorder', async () => {
  const { module, getState } = await startRecording();

  for (let attempt = 0; attempt < 3; attempt++) {
    module.emitError('busy');
    await advanceSeconds(0);
  }

  expect(getState()).toMatchObject({ status: 'recording', transcriptProblem: 'speechFailed' });
});
