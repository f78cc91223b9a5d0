/** Receipts with irregular layouts, with the expected items and adjustment. */
export const LAYOUT_RECEIPTS = [
  {
    title: 'an e-receipt with its total first and fees',
    text: `Thanks for your order
Order total $21.53
Sourdough Loaf
Qty: 1
$5.49
Baby Spinach, 5 oz
$3.25 each
Qty: 2
$6.50
Subtotal $11.99
Delivery fee $4.99
Driver tip $4.00
Estimated tax $0.55`,
    items: ['Sourdough Loaf: 1 unit 549', 'Baby Spinach, 5 oz: 2 unit 650'],
    adjustmentCents: 954,
  },
  {
    title: 'one cell per line',
    text: 'Corner Shop\nItem\nQty\nPrice\nTotal\nRice\n2\n1.20\n2.40\nLentils\n1\n0.95\n0.95\nTotal\nEUR\n3.35',
    items: ['Rice: 2 unit 240', 'Lentils: 1 unit 95'],
    adjustmentCents: 0,
  },
  {
    title: 'one cell per line with the count first',
    text: 'Your items\n2\nRice\n£2.40\n1\nLentils\n£0.95\n1\nSalt\n£0.60\nTotal\n£3.95',
    items: ['Rice: 2 unit 240', 'Lentils: 1 unit 95', 'Salt: 1 unit 60'],
    adjustmentCents: 0,
  },
  {
    title: 'a block of names, then a block of prices',
    text: `CORNER SHOP\n4 Mill Lane\nRICE\nPEARS\n0.500 kg @ 3.00/kg\nSALT\nSUBTOTAL\nTAX\nTOTAL\nCome again
2.40\n1.50\n0.60 F\n4.50\n0.20\n4.70`,
    items: ['RICE: 1 unit 240', 'PEARS: 0.5 kg 150', 'SALT: 1 unit 60'],
    adjustmentCents: 20,
  },
  {
    title: 'separate blocks for the items and the sums',
    text: 'CORNER SHOP\nRICE\nPEARS\nSALT\n2.40\n1.50\n0.60\nTOTAL\nCASH\nCHANGE\n4.50\n5.00\n0.50',
    items: ['RICE: 1 unit 240', 'PEARS: 1 unit 150', 'SALT: 1 unit 60'],
    adjustmentCents: 0,
  },
  {
    title: 'prices above their names',
    text: 'CORNER SHOP\n-----\n2.40\nRICE\n1.50\nPEARS\n3.90\nTOTAL',
    items: ['RICE: 1 unit 240', 'PEARS: 1 unit 150'],
    adjustmentCents: 0,
  },
  {
    title: 'wrapped names',
    text: `Rice                      2.40
Free Range Corn Fed Chicken
Thighs                    5.10
Extra Virgin Olive Oil    6.00
  Cold Pressed
Total                    13.50`,
    items: [
      'Rice: 1 unit 240',
      'Free Range Corn Fed Chicken Thighs: 1 unit 510',
      'Extra Virgin Olive Oil Cold Pressed: 1 unit 600',
    ],
    adjustmentCents: 0,
  },
  {
    title: 'two section totals after the last item',
    text: `LAIT DEMI ECREME     1.05
LIQ VAISSELLE        1.89
YAOURT NATURE        3.50
  Remise            -0.88
Total alimentaire    3.67
Total non alimentaire  1.89
TOTAL A PAYER        5.56`,
    items: [
      'LAIT DEMI ECREME: 1 unit 105',
      'LIQ VAISSELLE: 1 unit 189',
      'YAOURT NATURE: 1 unit 262',
    ],
    adjustmentCents: 0,
  },
  {
    title: 'a regular and a paid price column, with the saving restated',
    text: `TOMATO SOUP     2.49   1.50 S
  Member Savings -0.99
PEANUT BUTTER   3.49   3.49 S
BALANCE                4.99`,
    items: ['TOMATO SOUP: 1 unit 150', 'PEANUT BUTTER: 1 unit 349'],
    adjustmentCents: 0,
  },
  {
    title: 'a weight in the count column, and a discount that runs a name together',
    text: `2 BIO PINDAKAAS 2,49 4,98
0.652KG BANANEN 1,99 1,30
SUBTOTAAL 6,28
BONUS BIOPINDAKAAS -1,25
TOTAAL 5,03`,
    items: ['BIO PINDAKAAS: 2 unit 373', 'BANANEN: 0.652 kg 130'],
    adjustmentCents: 0,
  },
  {
    title: 'a tax class one space after every name',
    text: `Mleko UHT C 2 x3,49 6,98C
Chleb C 1 x3,29 3,29C
Papier A 1 x12,99 12,99A
SUMA PLN 23,26`,
    items: ['Mleko UHT: 2 unit 698', 'Chleb: 1 unit 329', 'Papier: 1 unit 1299'],
    adjustmentCents: 0,
  },
  {
    title: 'a multipack, and an offer whose cheapest item is free',
    text: `CRISPS X6        2.20
SHAMPOO          3.00
CONDITIONER      3.20
  Cheapest free -3.00
VITAMIN C        1.10
TOTAL            6.50`,
    items: [
      'CRISPS X6: 1 unit 220',
      'SHAMPOO: 1 unit 0',
      'CONDITIONER: 1 unit 320',
      'VITAMIN C: 1 unit 110',
    ],
    adjustmentCents: 0,
  },
  {
    title: 'a currency sign between two amounts, a heading and a weight after a name',
    text: `CAFE MOULU
2 X 2.89€ 5.78€
Fruits du jour:
POIRE 0.412 kg 1.64€
Total 7.42€
Bon immediat 1.00€
Reste à payer 6.42€`,
    items: ['CAFE MOULU: 2 unit 578', 'POIRE: 0.412 kg 164'],
    adjustmentCents: -100,
  },
];
