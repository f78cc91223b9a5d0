import { getNameWords } from '@/lib/receipt/name-words';

/** Words that make another product of an ingredient: apple juice is not apples. */
const PRODUCT_FORMS = new Set(
  getNameWords(`juice jce drink soda tea sauce sce soup paste puree ketchup jam jelly oil vinegar
    chips crisps cake pie bread roll rolls muffin muffins cookie cookies biscuits bar bars cereal
    candy chocolate choc yogurt yoghurt yog ygrt cream ice smoothie pizza salad dressing dip powder
    seasoning stock broth noodle noodles milk butter cheese soap shampoo peanut coconut almond oat
    soy saft soße sauce suppe kuchen schokolade joghurt eis jus soupe gâteau chocolat yaourt glace
    confiture compote huile zumo salsa sopa yogur helado aceite succo sugo gelato olio sap saus soep
    taart sok sos zupa jogurt`),
);

/** Products that a shopper names without their form: cheddar is cheese. */
const KINDS_BY_FORM = new Map([
  ['cheese', getNameWords('cheddar mozzarella parmesan feta gouda brie ricotta halloumi swiss')],
  ['bread', getNameWords('sourdough baguette ciabatta pita naan rye toast')],
  ['sauce', getNameWords('marinara pesto salsa ketchup sriracha')],
  ['soda', getNameWords('cola lemonade tonic')],
  ['cereal', getNameWords('cornflakes flakes granola muesli')],
]);

export function isImpliedForm(form: string, productWords: string[]): boolean {
  return KINDS_BY_FORM.get(form)?.some((kind) => productWords.includes(kind)) ?? false;
}

export function isProductForm(word: string): boolean {
  return PRODUCT_FORMS.has(word);
}
