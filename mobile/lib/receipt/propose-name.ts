import truncate from 'lodash/truncate';
import upperFirst from 'lodash/upperFirst';

import { MAX_NAME_LENGTH } from '@/constants/limits';
import { cleanPrintedName } from '@/lib/receipt/name-words';

/** Till abbreviations that have one meaning. */
const WORDS_BY_ABBREVIATION = new Map(
  `bnls=boneless bf=beef bns=beans blk=black brd=bread brn=brown brst=breast btr=butter bttr=butter
   ched=cheddar chkn=chicken ckn=chicken chs=cheese choc=chocolate crm=cream frsh=fresh frz=frozen
   frzn=frozen grk=greek grn=green grnd=ground jce=juice jmbo=jumbo lg=large lrg=large mlk=milk
   mozz=mozzarella org=organic pdr=powder pln=plain pnt=peanut sce=sauce sdls=seedless sgr=sugar
   shrd=shredded sklss=skinless skls=skinless slcd=sliced slt=salt smkd=smoked swt=sweet
   unsltd=unsalted veg=vegetable whl=whole wht=white wtr=water ygrt=yogurt yog=yogurt`
    .split(/\s+/)
    .map((entry) => entry.split('=') as [string, string]),
);

function formatWord(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  const isAcronym =
    word.length <= 3 && /^[B-DF-HJ-NP-TV-XZ]+$/.test(word) && !/^K?G$|^ML$/.test(word);
  return WORDS_BY_ABBREVIATION.get(lowerCaseWord) ?? (isAcronym ? word : lowerCaseWord);
}

/**
 * Proposes a product name for `printedName`: in sentence case, without codes and marks, with common
 * abbreviations spelled out. It is empty if `printedName` has no letter.
 */
export function proposeProductName(printedName: string): string {
  const name = cleanPrintedName(printedName)
    .replace(/(\p{Ll})(\p{Lu}\p{Ll})/gu, '$1 $2')
    .replace(/(\p{L})\.(?!\d)/gu, '$1 ')
    .replace(/[*^#_~|\s\p{Cc}]+/gu, ' ')
    .replace(/^[^\p{L}\p{N}(]+/u, '')
    .replace(/\p{L}+/gu, formatWord)
    .trim();
  if (!/\p{L}/u.test(name)) return '';
  return truncate(upperFirst(name), { length: MAX_NAME_LENGTH, separator: ' ', omission: '' });
}
