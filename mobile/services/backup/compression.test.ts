import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';
import noop from 'lodash/noop';

import { compressText, decodeText } from '@/services/backup/compression';

const words = fc.sample(fc.string({ unit: 'grapheme', minLength: 1 }), 300);
const longText = fc.sample(fc.constantFrom(...words), 40_000).join('');

// The sizes straddle the compression step and fflate's buffer.
test.each([1, 8191, 8192, 8193, 16_384, 98_303, 98_304, 98_305, 163_840])(
  'writes %i bytes as gzip that zlib accepts',
  async (byteCount) => {
    const text = Buffer.from(longText).toString('base64').slice(0, byteCount);

    expect(gunzipSync(await compressText([text])).toString()).toBe(text);
  },
);

test('round-trips multi-byte text of many steps', async () => {
  expect(await decodeText(await compressText(['{', longText]), noop)).toBe(`{${longText}`);
});

test('refuses to write text that could not be imported again', async () => {
  const textChunks = Array(51).fill('x'.repeat(1_000_000));

  await expect(compressText(textChunks)).rejects.toMatchObject({ kind: 'dataTooLarge' });
});
