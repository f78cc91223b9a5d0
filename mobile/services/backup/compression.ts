import { Gunzip, Gzip } from 'fflate';
import sumBy from 'lodash/sumBy';

import { checkExportSize } from '@/services/backup/export-format';
import { yieldIfDue, type ProgressListener } from '@/services/backup/time-slicing';

// Each step is sized to take a few milliseconds in an interpreter.
const COMPRESSION_STEP_BYTES = 8192;
const DECOMPRESSION_STEP_BYTES = 2048;
const DECODING_STEP_BYTES = 32_768;

/** The fastest level, and a small hash table. */
const GZIP_OPTIONS = { level: 1, mem: 2, mtime: 0 } as const;
const GZIP_SIGNATURE = [0x1f, 0x8b];
const GZIP_SIZE_FIELD_BYTES = 4;
const MAX_DEFLATE_RATIO = 1032;

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(parts, (part) => part.length));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

async function processInSteps(
  bytes: Uint8Array,
  stepByteCount: number,
  processStep: (stepBytes: Uint8Array, endOffset: number) => void,
): Promise<void> {
  for (let offset = 0; offset < bytes.length; offset += stepByteCount) {
    const endOffset = Math.min(offset + stepByteCount, bytes.length);
    processStep(bytes.subarray(offset, endOffset), endOffset);
    await yieldIfDue();
  }
}

/** Encodes `textChunks` as UTF-8. Throws if the text is too large to be imported again. */
export async function encodeText(textChunks: string[]): Promise<Uint8Array> {
  const encoder = new TextEncoder();
  const parts: Uint8Array[] = [];
  for (const text of textChunks) {
    parts.push(encoder.encode(text));
    await yieldIfDue();
  }
  const bytes = concatenateBytes(parts);
  checkExportSize(bytes.length);
  return bytes;
}

/** Gzips the result of `encodeText`. `textChunks` must not be empty. */
export async function compressText(
  textChunks: string[],
  onProgress?: ProgressListener,
): Promise<Uint8Array> {
  const bytes = await encodeText(textChunks);
  const parts: Uint8Array[] = [];
  const gzip = new Gzip(GZIP_OPTIONS, (part) => parts.push(part));
  await processInSteps(bytes, COMPRESSION_STEP_BYTES, (step, endOffset) => {
    const isLastStep = endOffset === bytes.length;
    gzip.push(step, isLastStep);
    // Until its first flush, fflate buffers 96 KB and then compresses it in one long call.
    if (endOffset === step.length && !isLastStep) gzip.flush();
    onProgress?.(endOffset / bytes.length);
  });
  return concatenateBytes(parts);
}

async function decompressGzip(
  bytes: Uint8Array,
  onProgress: ProgressListener,
): Promise<Uint8Array> {
  // The declared size refuses a well-formed file at once; the running count stops any other. A
  // truncated file ends in arbitrary bytes, so a size that DEFLATE cannot reach is disregarded.
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  const declaredByteCount = view.getUint32(bytes.length - GZIP_SIZE_FIELD_BYTES, true);
  if (declaredByteCount <= bytes.length * MAX_DEFLATE_RATIO) checkExportSize(declaredByteCount);

  const parts: Uint8Array[] = [];
  let byteCount = 0;
  const gunzip = new Gunzip((part) => {
    byteCount += part.length;
    checkExportSize(byteCount);
    if (byteCount > declaredByteCount) {
      throw new RangeError(`byteCount ${byteCount} exceeds the declared ${declaredByteCount}`);
    }
    parts.push(part);
  });
  await processInSteps(bytes, DECOMPRESSION_STEP_BYTES, (step, endOffset) => {
    gunzip.push(step, endOffset === bytes.length);
    onProgress(endOffset / bytes.length);
  });
  return concatenateBytes(parts);
}

/** Decodes UTF-8, gzipped or not, without its byte order mark. Throws if `bytes` is malformed. */
export async function decodeText(bytes: Uint8Array, onProgress: ProgressListener): Promise<string> {
  checkExportSize(bytes.length);
  const isCompressed = GZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const textBytes = isCompressed ? await decompressGzip(bytes, onProgress) : bytes;

  // Expo implements TextDecoder in JavaScript, so decoding also runs in steps.
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const textChunks: string[] = [];
  await processInSteps(textBytes, DECODING_STEP_BYTES, (step, endOffset) => {
    textChunks.push(decoder.decode(step, { stream: endOffset < textBytes.length }));
  });
  return textChunks.join('');
}
