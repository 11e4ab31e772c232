import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { startDictation } from '../../src/services/recording/dictation';
import { getRecognitionLocale, startRecognition } from '../../src/services/voice/nativeRecognition';
import { startStreamCapture } from '../../src/services/voice/voiceRecorder';
import {
  advanceSeconds,
  createEmitter,
  createRecognitionModule,
  createRecordingFixture,
} from './support';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

const createListener = () => ({ onStart: vi.fn(), onLevel: vi.fn(), onResult: vi.fn() });

describe('recogniser', () => {
  function startCapture(options = {}, module = createRecognitionModule()) {
    const listener = createListener();
    const capture = startRecognition(module, listener, { locale: 'en-GB', ...options });
    return { module, listener, capture };
  }

  function createSilentModule() {
    return { ...createRecognitionModule(), start: vi.fn(), stop: vi.fn(), abort: vi.fn() };
  }

  test('recognition is required to run on the device', () => {
    const { module } = startCapture();

    expect(module.start.mock.lastCall[0].requiresOnDeviceRecognition).toBe(true);
  });

  test('a stop before the microphone opens is sent after it opens', () => {
    const { module, capture } = startCapture({}, createSilentModule());

    capture.stop();
    const earlyCallCount = module.stop.mock.calls.length;
    module.emit('audiostart', { uri: null });

    expect([earlyCallCount, module.stop.mock.calls.length]).toEqual([0, 1]);
  });

  test('a repeated end of the previous capture is ignored', () => {
    const { module, listener } = startCapture({}, createSilentModule());

    module.emit('end');
    module.emit('audiostart', { uri: null });

    expect(listener.onStart).toHaveBeenCalled();
  });

  test('a stop that gets no end aborts the recogniser', async () => {
    const { module, capture } = startCapture();
    module.stop.mockImplementation(() => undefined);

    capture.stop();
    await advanceSeconds(3);

    expect([await capture.ended, module.abort.mock.calls.length]).toEqual(['ended', 1]);
  });

  test('an error with no end still ends the capture', async () => {
    const { module, capture } = startCapture({}, createSilentModule());

    module.emit('error', { error: 'not-allowed' });
    await advanceSeconds(6);

    expect(await capture.ended).toBe('speechDenied');
  });

  test('a recogniser that never starts fails', async () => {
    const { capture } = startCapture({}, createSilentModule());

    await advanceSeconds(13);

    expect(await capture.ended).toBe('failed');
  });

  test('a capture whose file could not be created fails', async () => {
    const outputFile = { directoryUri: 'file:///audio/', name: '000000' };
    const { module, capture } = startCapture({ outputFile }, createSilentModule());

    module.emit('audiostart', { uri: null });
    module.emit('end');

    expect(await capture.ended).toBe('failed');
  });

  test('a long segment ends between utterances', async () => {
    const { module } = startCapture({ segmentDurationMs: 60_000 });
    await advanceSeconds(61);

    module.emitResult('still', false);
    const callCountInUtterance = module.stop.mock.calls.length;
    module.emitResult('still speaking', true);

    expect([callCountInUtterance, module.stop.mock.calls.length]).toEqual([0, 1]);
  });

  test.each([
    ['en-GB', 'en-GB'],
    ['zh-Hans-CN', 'zh-CN'],
    ['es-419', 'es-419'],
    ['th-TH-u-ca-buddhist', 'th-TH'],
  ])('the device locale %s is recognised as %s', (languageTag, expected) => {
    expect(getRecognitionLocale(languageTag)).toBe(expected);
  });
});

describe('plain recorder', () => {
  function startCapture({
    start = async () => undefined,
    write = vi.fn(async () => undefined),
  } = {}) {
    const stream = { ...createEmitter(), start, stop: vi.fn(), release: vi.fn() };
    const emitBuffer = (bytes, sampleRate = 16_000) =>
      stream.emit('audioStreamBuffer', {
        data: new Uint8Array(bytes).buffer,
        sampleRate,
        channels: 1,
      });
    return {
      stream,
      write,
      emitBuffer,
      capture: startStreamCapture(stream, createListener(), write),
    };
  }

  test('every buffer is written, in order, before the capture ends', async () => {
    const { write, emitBuffer, capture } = startCapture();
    emitBuffer([1, 2]);
    emitBuffer([3, 4]);

    capture.stop();
    await capture.ended;

    expect(write.mock.calls.flatMap(([samples]) => [...samples])).toEqual([1, 2, 3, 4]);
  });

  test('a stream that goes quiet counts as interrupted', async () => {
    const { capture } = startCapture();

    await advanceSeconds(2);

    expect(await capture.ended).toBe('interrupted');
  });

  test('a microphone that another app holds fails the capture', async () => {
    const { capture } = startCapture({ start: () => Promise.reject(new Error('busy')) });

    expect(await capture.ended).toBe('failed');
  });

  test('a failed write fails the capture and releases the microphone', async () => {
    const { stream, emitBuffer, capture } = startCapture({
      write: () => Promise.reject(new Error()),
    });

    emitBuffer([1, 2]);

    expect([await capture.ended, stream.stop.mock.calls.length]).toEqual(['failed', 1]);
  });

  test('audio at another sample rate is not written', async () => {
    const { write, emitBuffer, capture } = startCapture();

    emitBuffer([1, 2], 48_000);

    expect([await capture.ended, write.mock.calls.length]).toEqual(['failed', 0]);
  });
});

describe('dictation', () => {
  test('it reports the whole text and ends after a silence', async () => {
    const { voice, module } = createRecordingFixture();
    const onText = vi.fn();
    const dictation = startDictation(voice, onText);
    await advanceSeconds(1);

    module.emitResult('which vendors', true);
    module.emitResult(' did I shortlist', false);
    await advanceSeconds(3);

    expect(await dictation.ended).toBe('ended');
    expect(onText).toHaveBeenLastCalledWith('which vendors did I shortlist');
  });

  test('it stores no audio', async () => {
    const { voice, module } = createRecordingFixture();

    startDictation(voice, vi.fn());
    await advanceSeconds(0);

    expect(module.start.mock.lastCall[0].recordingOptions).toBeUndefined();
  });

  test('it does not start without an on-device model', async () => {
    const { voice, module } = createRecordingFixture();
    module.supportsOnDeviceRecognition = () => false;

    const outcome = await startDictation(voice, vi.fn()).ended;

    expect([outcome, module.start.mock.calls.length]).toEqual(['speechUnsupported', 0]);
  });

  test('it reports a denied microphone', async () => {
    const { voice } = createRecordingFixture();
    voice.isMicrophoneGranted = false;

    expect(await startDictation(voice, vi.fn()).ended).toBe('microphoneDenied');
  });
});
