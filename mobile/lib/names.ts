import deburr from 'lodash/deburr';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { RuleError } from '@/lib/rule-error';
import type { ParseFailure } from '@/types/domain';

export type NameResult = { ok: true; name: string } | ParseFailure;

/** Single-spaced printable ASCII, which normalisation leaves unchanged and which most names are. */
const CLEAN_ASCII = /^[!-~]+(?: [!-~]+)*$/;

/** Removes invisible characters, collapses whitespace and normalises to NFC. */
export function cleanName(text: string): string {
  if (CLEAN_ASCII.test(text)) return text;
  return text
    .replace(/[\u200b\u200e\u200f\u2060\u00ad]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .normalize('NFC')
    .trim();
}

/** Parses the name of a product, list or recipe. */
export function parseName(text: string): NameResult {
  const name = cleanName(text);
  if (name === '') return { ok: false, reason: 'Enter a name' };
  if ([...name].length > MAX_NAME_LENGTH) {
    return { ok: false, reason: `Use at most ${MAX_NAME_LENGTH} characters` };
  }
  return { ok: true, name };
}

/** Like `parseName`, but throws a `RuleError`. */
export function requireName(text: string): string {
  const result = parseName(text);
  if (!result.ok) throw new RuleError(result.reason);
  return result.name;
}

/** The identity of a product name. The pass through upper case folds ß to ss and ς to σ. */
export function getNameKey(name: string): string {
  if (CLEAN_ASCII.test(name)) return name.toLowerCase();
  return cleanName(name.normalize('NFKC'))
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .normalize('NFC');
}

/** `getNameKey` without accents. */
export function getSearchKey(name: string): string {
  if (CLEAN_ASCII.test(name)) return name.toLowerCase();
  return deburr(getNameKey(name).normalize('NFD')).normalize('NFC');
}
