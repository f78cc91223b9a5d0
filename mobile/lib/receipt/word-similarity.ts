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

export const MIN_COMPOUND_PART_LENGTH = 4;

const MIN_ABBREVIATION_LENGTH = 3;
const MIN_MISREAD_LENGTH = 6;
const VOWEL = /[aeiou]/g;

/** Gives the first letter of `word` and its other consonants, with doubled letters once. */
export function getConsonants(word: string): string {
  return (word.charAt(0) + word.slice(1).replace(VOWEL, '')).replace(/(.)\1/g, '$1');
}

function getStem(word: string): string {
  const stem = word.replace(/(?:ies|en|es|er|or|ar|[sxnyeaio])$/, '');
  return stem.length >= 5 ? stem : word.replace(/(?:ies|es|[syn]|e)$/, '');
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
    const isTelling = printedWord.length > 3 && printedWord.length >= word.length * 0.4;
    return isTelling ? SIMILARITY.truncated : SIMILARITY.hinted;
  }
  if (!isSubsequence(printedWord, word)) return SIMILARITY.unrelated;

  const printedConsonants = getConsonants(printedWord);
  const consonants = getConsonants(word);
  if (printedConsonants === consonants) return SIMILARITY.contracted;
  // With its vowels, a short subsequence is usually another word: "pear" in "peppercorn".
  if (/[aeiou]/.test(printedWord.slice(1)) && printedWord.length < 6) return SIMILARITY.unrelated;
  const isTelling = printedConsonants.length > 3 || consonants.length <= 4;
  return isTelling ? SIMILARITY.misread : SIMILARITY.hinted;
}

/** Gives the `SIMILARITY` of a word on a receipt to a word of a product's name. */
export function compareWords(printedWord: string, word: string): number {
  if (printedWord === word) return SIMILARITY.identical;

  const lengthDifference = word.length - printedWord.length;
  if (printedWord[0] === word[0] && printedWord.length >= MIN_ABBREVIATION_LENGTH) {
    const sharesPrefix = printedWord[1] === word[1] && printedWord[2] === word[2];
    if (sharesPrefix && getStem(printedWord) === getStem(word)) return SIMILARITY.inflected;

    const similarity = lengthDifference > 0 ? compareAbbreviation(printedWord, word) : 0;
    if (similarity > 0) return similarity;

    const isComparable = word.length >= MIN_MISREAD_LENGTH && Math.abs(lengthDifference) <= 1;
    if (isComparable && distance(printedWord, word) === 1) return SIMILARITY.misread;
  }

  // The last part of a compound says what it is: "Vollmilch" is milk, "Milchreis" is not.
  const isCompound =
    word.length >= MIN_COMPOUND_PART_LENGTH &&
    lengthDifference <= -MIN_COMPOUND_PART_LENGTH &&
    printedWord.endsWith(word);
  return isCompound ? SIMILARITY.compound : SIMILARITY.unrelated;
}
