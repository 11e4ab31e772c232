import { execFileSync } from 'node:child_process';
import { expect, test, vi } from 'vitest';

import { concatenateBytes, createMemoryAudioFiles } from '../../dev/voice/memoryAudioFiles';
import { locateSamples, readWaveform, writeWav } from '../../src/services/recording/wav';
import { createSamples, createWav } from './support';

const READ_WITH_PYTHON = `
import io, itertools, json, sys, wave
reader = wave.open(io.BytesIO(sys.stdin.buffer.read()))
frames = reader.readframes(reader.getnframes())
print(json.dumps({
    "format": [reader.getnchannels(), reader.getsampwidth(), reader.getframerate()],
    "seconds": reader.getnframes() / reader.getframerate(),
    "runs": [[value, len(list(run)) / 32000] for value, run in itertools.groupby(frames)],
}))`;

/** Python's wave module is the independent reader. `runs` holds [byte value, seconds] pairs. */
function readWithPython(bytes) {
  return JSON.parse(execFileSync('python3', ['-c', READ_WITH_PYTHON], { input: bytes }).toString());
}

/** Core Audio pads its header to 4,096 bytes, and writes the sizes when it closes the file. */
function createCoreAudioWav(samples, { isClosed }) {
  const header = Buffer.alloc(4096);
  header.set(createWav(new Uint8Array()).subarray(0, 36));
  header.writeUInt32LE(4088 + (isClosed ? samples.length : 0), 4);
  header.write('FLLR', 36);
  header.writeUInt32LE(4044, 40);
  header.write('data', 4088);
  header.writeUInt32LE(isClosed ? samples.length : 0, 4092);
  return concatenateBytes(header, samples);
}

async function joinSegments(segments, files = createMemoryAudioFiles()) {
  segments.forEach((bytes, index) => files.contents.set(String(index), bytes));
  const ranges = await Promise.all(segments.map((_, index) => locateSamples(files, String(index))));
  await writeWav(files, ranges, 'joined.wav');
  return files.contents.get('joined.wav');
}

test('segments of every recorder join into a valid WAV file of the summed duration', async () => {
  const joined = await joinSegments([
    createCoreAudioWav(createSamples(2, 1), { isClosed: true }),
    createWav(createSamples(40, 2)),
    createSamples(0.5, 3),
  ]);

  expect(readWithPython(joined)).toEqual({
    format: [1, 2, 16_000],
    seconds: 42.5,
    runs: [
      [1, 2],
      [2, 40],
      [3, 0.5],
    ],
  });
});

test('a segment that was never closed keeps all its samples', async () => {
  const joined = await joinSegments([createCoreAudioWav(createSamples(3), { isClosed: false })]);

  expect(readWithPython(joined).seconds).toBe(3);
});

test.each([
  ['is empty', new Uint8Array()],
  ['ends inside its header', createWav(createSamples(1)).subarray(0, 30)],
  ['holds half a sample', new Uint8Array([9])],
])('a segment that %s adds nothing', async (_, brokenSegment) => {
  const joined = await joinSegments([brokenSegment, createSamples(1)]);

  expect(readWithPython(joined).runs).toEqual([[1, 1]]);
});

test('joining reads at most 1 MiB at a time', async () => {
  const files = createMemoryAudioFiles();
  const read = vi.spyOn(files, 'read');

  await joinSegments([createSamples(100)], files);

  expect(Math.max(...read.mock.calls.map(([, , byteCount]) => byteCount))).toBe(1024 * 1024);
});

test('the waveform is relative to the loudest part', async () => {
  const files = createMemoryAudioFiles();
  const samples = concatenateBytes(createSamples(1, 0), createSamples(1, 8), createSamples(1, 4));
  files.contents.set('note.wav', createWav(samples));

  expect(await readWaveform(files, 'note.wav', 3)).toEqual([0, 1, 0.5]);
});
