/** Applied in order; the first rule that matches gives the stem. */
const STEM_RULES: [ending: RegExp, replacement: string][] = [
  [/(loa|lea|hal|cal)ves$/, '$1f'],
  [/knives$/, 'knife'],
  [/([^aeiou])(?:ie?s?|ys?)$/, '$1i'],
  [/(o|ch|sh|x)es?$/, '$1'],
  [/sses?$/, 'ss'],
  [/(e|el|er)ns?$/, '$1'],
  [/([^s])s$/, '$1'],
];

const MIN_INFLECTED_LENGTH = 3;

/**
 * Gives a form shared by the singular and plural of the lower-case `word`, not always a real word:
 * `berry` and `berries` give `berri`. Covers English, and the `-s` and `-n` plurals of its neighbours.
 */
export function getWordStem(word: string): string {
  if (word.length < MIN_INFLECTED_LENGTH) return word;
  const rule = STEM_RULES.find(([ending]) => ending.test(word));
  return rule ? word.replace(rule[0], rule[1]) : word;
}
