import { distance } from 'fastest-levenshtein';

/** Similarities by the way in which a printed word differs from a product's word. */
export const SIMILARITY = {
  identical: 1,
  inflected: 0.95,
  truncated: 0.85,
  contracted: 0.8,
  misread: 0.75,
  compound: 0.75,
  /** Three letters of a long word: too little unless another word agrees. */
  hinted: 0.6,
  unrelated: 0,
};

export const MIN_COMPOUND_PART_LENGTH = 3;

const MIN_ABBREVIATION_LENGTH = 3;
const MIN_MISREAD_LENGTH = 6;
const MIN_LONG_STEM_LENGTH = 5;
const SHORT_STEM_ENDING = /^(?:e?s)?$/;
const LONG_STEM_ENDING = /^(?:[aeioy]|e?[ns]|ies|[aeo]r|x)?$/;
/** An English compound is another product than its last part: pineapple, licorice, buttermilk. */
const ENGLISH_COMPOUND_END =
  /^(?:apple|rice|milk|corn|nut|fruit|melon|cake|berry|berrie|meal|paste|bean|seed|fish|ball)s?$/;
const VOWEL = /[aeiou]/g;

/** Gives the first letter of `word` and its other consonants, with doubled letters once. */
export function getConsonants(word: string): string {
  return (word.charAt(0) + word.slice(1).replace(VOWEL, '')).replace(/(.)\1/g, '$1');
}

function isInflection(first: string, second: string): boolean {
  let stemLength = 0;
  while (stemLength < first.length && first[stemLength] === second[stemLength]) stemLength++;
  if (stemLength < MIN_ABBREVIATION_LENGTH) return false;

  const ending = stemLength < MIN_LONG_STEM_LENGTH ? SHORT_STEM_ENDING : LONG_STEM_ENDING;
  return ending.test(first.slice(stemLength)) && ending.test(second.slice(stemLength));
}

function isSubsequence(letters: string, word: string): boolean {
  let index = -1;
  for (const letter of letters) {
    index = word.indexOf(letter, index + 1);
    if (index < 0) return false;
  }
  return true;
}

function compareAbbreviation(printedWord: string, word: string): number {
  if (word.startsWith(printedWord)) {
    const isDistinctive = printedWord.length > 3 && printedWord.length >= word.length * 0.4;
    return isDistinctive ? SIMILARITY.truncated : SIMILARITY.hinted;
  }
  if (!isSubsequence(printedWord, word) && !isSubsequence(printedWord, word.replace(/ies$/, 'y')))
    return SIMILARITY.unrelated;

  const printedConsonants = getConsonants(printedWord);
  const consonants = getConsonants(word);
  if (printedConsonants === consonants) return SIMILARITY.contracted;
  // With its vowels, a short subsequence is usually another word: "pear" in "peppercorn".
  if (/[aeiou]/.test(printedWord.slice(1)) && printedWord.length < 6) return SIMILARITY.unrelated;
  return printedConsonants.length > 3 ? SIMILARITY.misread : SIMILARITY.hinted;
}

/** Gives the `SIMILARITY` of a word on a receipt to a word of a product's name. */
export function compareWords(printedWord: string, word: string): number {
  if (printedWord === word) return SIMILARITY.identical;

  const lengthDifference = word.length - printedWord.length;
  if (printedWord[0] === word[0] && printedWord.length >= MIN_ABBREVIATION_LENGTH) {
    if (isInflection(printedWord, word)) return SIMILARITY.inflected;

    const similarity = lengthDifference > 0 ? compareAbbreviation(printedWord, word) : 0;
    if (similarity > 0) return similarity;

    const isComparable = word.length >= MIN_MISREAD_LENGTH && Math.abs(lengthDifference) <= 1;
    if (isComparable && distance(printedWord, word) === 1) return SIMILARITY.misread;
  }

  // The last part of a compound says what it is: "Vollmilch" is milk, "Milchreis" is not.
  const isCompound =
    word.length > MIN_COMPOUND_PART_LENGTH &&
    lengthDifference <= -MIN_COMPOUND_PART_LENGTH &&
    printedWord.endsWith(word) &&
    !ENGLISH_COMPOUND_END.test(word);
  return isCompound ? SIMILARITY.compound : SIMILARITY.unrelated;
}
