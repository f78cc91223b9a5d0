import type { Unit } from '@/types/domain';

/** A typed number times `factor` is a quantity in `unit`; a null `unit` is a plain count. */
export type Measure = { unit: Unit | null; factor: number };

const MEASURE_WORDS: [words: string, measure: Measure][] = [
  ['kg kgs kilo kilos kilogram kilograms kilogramm kilogramme kilogrammes', createMeasure('kg')],
  ['g gr grs gm gms gram grams gramm gramme grammes gramo gramos', createMeasure('g')],
  ['l lt ltr ltrs litre litres liter liters litro litros', createMeasure('l')],
  ['ml mls millilitre millilitres milliliter milliliters', createMeasure('ml')],
  ['cl', createMeasure('ml', 10)],
  ['dl', createMeasure('ml', 100)],
  ['lb lbs pound pounds', createMeasure('lb')],
  ['oz ozs ounce ounces', createMeasure('oz')],
  ['unit units pc pcs piece pieces ea each ct count stk stück', createMeasure('unit')],
  ['dozen dozens doz dutzend douzaine douzaines docena docenas', createMeasure(null, 12)],
];

const MEASURES_BY_WORD = new Map(
  MEASURE_WORDS.flatMap(([words, measure]) => words.split(' ').map((word) => [word, measure])),
);

/** Measures that no `Unit` expresses exactly, or that differ between countries. */
const UNSUPPORTED_MEASURE =
  /^(?:(?:fl\.? ?|fluid )(?:oz|ounce)|cup|tbsp|tbs|tbl|tablespoon|tsp|teaspoon|spoon|spoonful|pint|pt|quart|qt|gallon|gal|pinch|dash|splash|drizzle|knob|handful|sprig|clove|slice|rasher|stick|stalk|el|tl|prise|tasse|cuillère|cucharada|cucharadita|taza)(?:e?s|n)?$/i;

const CONTAINER =
  /^(?:bag|bottle|box|bunch|can|carton|head|jar|loaf|loave|pack|package|packet|punnet|tin|tub)(e?s)?$/i;

function createMeasure(unit: Unit | null, factor = 1): Measure {
  return { unit, factor };
}

export function findMeasure(word: string): Measure | null {
  return MEASURES_BY_WORD.get(word.toLowerCase()) ?? null;
}

export function isUnsupportedMeasure(word: string): boolean {
  return UNSUPPORTED_MEASURE.test(word);
}

/** The grammatical number of a container word such as `bottles`, or null for any other word. */
export function getContainerForm(word: string): 'singular' | 'plural' | null {
  const match = CONTAINER.exec(word);
  if (!match) return null;
  return match[1] ? 'plural' : 'singular';
}
