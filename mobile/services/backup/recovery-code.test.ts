import { hkdfSync } from 'node:crypto';

import { bech32m } from '@scure/base';
import fc from 'fast-check';

import {
  deriveCredentials,
  generateRecoveryCode,
  getCodeGroups,
  parseRecoveryCode,
} from '@/services/backup/recovery-code';
import { TEST_CODE, TEST_SECRET } from '@/test/backup-phone';

const ALPHABET = 'qpzry9x8gf2tvdw0s3jn54khce6mua7l';
const codeArbitrary = fc
  .uint8Array({ minLength: 16, maxLength: 16 })
  .map((bytes) => generateRecoveryCode(() => bytes));

test('accepts a code as it is shown, with any separator', () => {
  fc.assert(
    fc.property(
      codeArbitrary,
      fc.constantFrom('', ' ', '-', '\r\n', '\u00a0'),
      (code, separator) => {
        expect(parseRecoveryCode(getCodeGroups(code).join(separator))).toEqual({ ok: true, code });
      },
    ),
  );
});

test('reads look-alike characters as the ones in the alphabet', () => {
  fc.assert(
    fc.property(codeArbitrary, (code) => {
      const text = code.replaceAll('0', 'O').replaceAll('l', '1').replaceAll('8', 'B');
      expect(parseRecoveryCode(text)).toEqual({ ok: true, code });
    }),
  );
});

test('rejects any single wrong character', () => {
  fc.assert(
    fc.property(
      codeArbitrary,
      fc.nat(31),
      fc.constantFrom(...ALPHABET),
      (code, index, character) => {
        fc.pre(code[index] !== character);
        const text = code.slice(0, index) + character + code.slice(index + 1);
        expect(parseRecoveryCode(text)).toEqual({
          ok: false,
          reason: 'There is a typo. Check each group',
        });
      },
    ),
  );
});

test('gives the length of an incomplete code', () => {
  expect(parseRecoveryCode(TEST_CODE.slice(4)).reason).toBe(
    'A code has 32 characters. This has 28',
  );
});

test('derives the token and the key with HKDF-SHA256 under their version-1 labels', () => {
  const deriveHex = (label) =>
    Buffer.from(hkdfSync('sha256', TEST_SECRET, '', label, 32)).toString('hex');

  const { authToken, encryptionKey } = deriveCredentials(TEST_CODE);

  expect(authToken).toBe(deriveHex('tillcast/v1/auth-token'));
  expect(Buffer.from(encryptionKey).toString('hex')).toBe(deriveHex('tillcast/v1/encryption-key'));
});

test('encodes the secret as Bech32m with the prefix tillcast', () => {
  expect(`tillcast1${TEST_CODE}`).toBe(bech32m.encode('tillcast', bech32m.toWords(TEST_SECRET)));
});
