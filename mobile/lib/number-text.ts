import { numericQuantity } from 'numeric-quantity';

import { getSeparators, normalizeNumberText } from '@/lib/decimal';
import { parseQuantity, type QuantityResult } from '@/lib/quantity';

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const VULGAR_FRACTION = /[¼-¾⅐-⅞]/;

const NUMERAL_FORMS = [
  String.raw`(?:\d+ )?\d+ ?[/⁄] ?\d+`,
  String.raw`(?:\d+ ?)?${VULGAR_FRACTION.source}`,
  String.raw`[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?(?![\d%])`,
  String.raw`[.,]?\p{Nd}+(?:[.,'’٫٬]\p{Nd}+)*`,
];

/** Regular expression source (flags `iu`) for a fraction, a grouped integer or a decimal. */
export const NUMERAL_PATTERN = `(?:${NUMERAL_FORMS.join('|')})`;

/** Regular expression source (flags `iu`) for a number in words, up to the following space. */
export const NUMBER_WORD_PATTERN = `(?:(?:an? )?half(?: an?)?|an?|${NUMBER_WORDS.join('|')})(?= )`;

function parseNumberWord(word: string): number {
  if (word.includes('half')) return 0.5;
  return word === 'a' || word === 'an' ? 1 : NUMBER_WORDS.indexOf(word) + 1;
}

/** Parses a match of `NUMERAL_PATTERN` or `NUMBER_WORD_PATTERN`. Fractions are not rounded. */
export function parseNumberText(text: string, locale: string): QuantityResult {
  if (/^[a-z]/i.test(text)) return { ok: true, quantity: parseNumberWord(text.toLowerCase()) };

  if (VULGAR_FRACTION.test(text) || /[/⁄]/.test(text)) {
    const quantity = numericQuantity(text.replace(/ ?[/⁄] ?/, '/'), { round: false });
    return Number.isFinite(quantity)
      ? { ok: true, quantity }
      : { ok: false, reason: 'Enter a fraction like 1/2' };
  }

  const [firstGroup, secondGroup] = normalizeNumberText(text).split(' ');
  if (secondGroup !== undefined && getSeparators(locale).group !== ' ') {
    const choices = `${text.replace(/ /g, '')} or ${firstGroup} × ${secondGroup}`;
    return { ok: false, reason: `That could mean two quantities. Write ${choices}` };
  }
  return parseQuantity(text, { locale });
}
