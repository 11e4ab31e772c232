/** Every recording is 16 kHz, 16-bit, mono PCM: the only format that Android's recogniser writes. */
import type { AudioFileStore } from '../voice/audioFiles';

export const SAMPLE_RATE = 16_000;
const BYTES_PER_SAMPLE = 2;
export const BYTES_PER_SECOND = SAMPLE_RATE * BYTES_PER_SAMPLE;

const WAV_HEADER_BYTES = 44;
const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
/** iOS pads its header to 4,096 bytes. */
const MAX_HEADER_BYTES = 8_192;
const COPY_BYTES = 1024 * 1024;
const MAX_AMPLITUDE = 0x8000;
const SILENCE_DECIBELS = -50;

/** The part of a file that holds samples. */
interface SampleRange {
  path: string;
  offset: number;
  byteCount: number;
}

function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readTag(bytes: Uint8Array, offset: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function alignToSample(byteCount: number): number {
  return byteCount - (byteCount % BYTES_PER_SAMPLE);
}

export function createWavHeader(sampleByteCount: number): Uint8Array {
  const header = new Uint8Array(WAV_HEADER_BYTES);
  const view = createView(header);
  const writeTag = (offset: number, tag: string): void =>
    header.set(
      Array.from(tag, (character) => character.charCodeAt(0)),
      offset,
    );
  writeTag(0, 'RIFF');
  view.setUint32(4, WAV_HEADER_BYTES - CHUNK_HEADER_BYTES + sampleByteCount, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  view.setUint32(16, 16, true); // Chunk size
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, BYTES_PER_SECOND, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, sampleByteCount, true);
  return header;
}

/** Finds the samples in a WAV file, or in a file of samples with no header. */
export async function locateSamples(files: AudioFileStore, path: string): Promise<SampleRange> {
  const fileSize = (await files.getSize(path)) ?? 0;
  const header = await files.read(path, 0, MAX_HEADER_BYTES);
  if (readTag(header, 0) !== 'RIFF') return { path, offset: 0, byteCount: alignToSample(fileSize) };

  const view = createView(header);
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= header.length) {
    const tag = readTag(header, offset);
    const chunkSize = view.getUint32(offset + 4, true);
    offset += CHUNK_HEADER_BYTES;
    if (tag === 'data') {
      // A killed recorder never wrote the sizes, and its samples run to the end of the file.
      const isClosed = view.getUint32(4, true) + CHUNK_HEADER_BYTES === fileSize;
      const byteCount = Math.min(isClosed ? chunkSize : Infinity, fileSize - offset);
      return { path, offset, byteCount: alignToSample(byteCount) };
    }
    offset += chunkSize + (chunkSize % 2);
  }
  return { path, offset: fileSize, byteCount: 0 };
}

export function countSampleBytes(ranges: SampleRange[]): number {
  return ranges.reduce((total, range) => total + range.byteCount, 0);
}

/** Writes the ranges as one WAV file, holding at most COPY_BYTES in memory. */
export async function writeWav(
  files: AudioFileStore,
  ranges: SampleRange[],
  outputPath: string,
): Promise<void> {
  await files.create(outputPath);
  await files.append(outputPath, createWavHeader(countSampleBytes(ranges)));
  for (const { path, offset, byteCount } of ranges) {
    for (let copiedBytes = 0; copiedBytes < byteCount; copiedBytes += COPY_BYTES) {
      const readBytes = Math.min(COPY_BYTES, byteCount - copiedBytes);
      await files.append(outputPath, await files.read(path, offset + copiedBytes, readBytes));
    }
  }
}

function getPeakAmplitude(samples: Uint8Array): number {
  const view = createView(samples);
  let peak = 0;
  for (let offset = 0; offset + BYTES_PER_SAMPLE <= samples.length; offset += BYTES_PER_SAMPLE) {
    peak = Math.max(peak, Math.abs(view.getInt16(offset, true)));
  }
  return peak;
}

/** The loudest sample on a decibel scale, from 0 (inaudible) to 1. */
export function getPeakLevel(samples: Uint8Array): number {
  const decibels = 20 * Math.log10(getPeakAmplitude(samples) / MAX_AMPLITUDE);
  return Math.max(0, 1 - decibels / SILENCE_DECIBELS);
}

/** The peaks of barCount evenly spaced tenths of a second, relative to the loudest of them. */
export async function readWaveform(
  files: AudioFileStore,
  path: string,
  barCount: number,
): Promise<number[]> {
  const { offset, byteCount } = await locateSamples(files, path);
  const peaks: number[] = [];
  for (let index = 0; index < barCount; index++) {
    const barOffset = offset + alignToSample(Math.floor((byteCount * index) / barCount));
    peaks.push(getPeakAmplitude(await files.read(path, barOffset, BYTES_PER_SECOND / 10)));
  }
  const highestPeak = Math.max(1, ...peaks);
  return peaks.map((peak) => peak / highestPeak);
}
