import type { Unit } from '@/types/domain';

import { DEMO_PRODUCTS, type DemoProduct } from './demo-products';

const NOUNS = (
  'almonds,apricots,bacon,bagels,basil,beans,beef,beer,biscuits,blueberries,broccoli,cabbage,' +
  'carrots,cashews,cereal,cherries,chickpeas,chutney,cider,cod,cookies,corn,couscous,crackers,' +
  'cream,crisps,cucumber,dates,feta,figs,garlic,ginger,granola,grapes,ham,honey,hummus,ice cream,' +
  'jam,ketchup,lamb,leeks,lemons,lentils,lettuce,mango,mayonnaise,milk,mozzarella,muffins,' +
  'mushrooms,mustard,noodles,oats,olives,peaches,peanut butter,pears,peppers,pesto,pizza,pork,' +
  'prawns,raisins,rice,salami,salsa,soup,soy sauce,sugar,tea,tofu,tomatoes,tortillas,tuna,turkey,' +
  'vinegar,walnuts,wine,yogurt'
).split(',');

const QUALIFIERS = (
  'Organic,Fresh,Frozen,Smoked,Dried,Light,Classic,Italian,Greek,Spicy,Sweet,Mini,Value,Premium,' +
  'Local,Wild,Roasted,Sliced,Golden,Red,Crème,Family size,Farmhouse,Hillside,Müller’s'
).split(',');

const AMOUNTS: { quantity: number; unit: Unit }[] = [
  { quantity: 1, unit: 'unit' },
  { quantity: 500, unit: 'g' },
  { quantity: 2, unit: 'unit' },
  { quantity: 0.8, unit: 'kg' },
];

/** The first `productCount` of 2,026 products: the demo's staples, then ones with `frequency` 0. */
export function createCatalog(productCount: number): DemoProduct[] {
  const products = [
    ...DEMO_PRODUCTS.map((product) => ({ ...product })),
    ...QUALIFIERS.flatMap((_, round) =>
      NOUNS.map((noun, index): DemoProduct => ({
        name: `${QUALIFIERS[(round + index) % QUALIFIERS.length]} ${noun}`,
        quantity: 1,
        unit: 'unit',
        ...AMOUNTS[index % AMOUNTS.length],
        cents: 99 + ((index * 37 + round * 11) % 700),
        frequency: 0,
      })),
    ),
  ];
  if (productCount > products.length) {
    throw new RangeError(`productCount ${productCount} exceeds ${products.length}`);
  }
  return products.slice(0, productCount);
}
