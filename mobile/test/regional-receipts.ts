/** Receipts in each country's conventions, with the expected items and adjustment. */
export const REGIONAL_RECEIPTS = [
  {
    title: 'UK, loyalty prices restated as savings',
    text: `VAT No: 123 4567 89
Open 07.00 - 22.00
1 Semi Skimmed Milk 4 Pts      £1.45
2 Mature Cheddar 350g          £7.00
  £3.50 each
  Card Price £3.00            -£1.00
1 Total Greek Yogurt           £2.75
1 Birthday Card                £1.50
Subtotal:                     £12.70
Savings:                      -£1.00
TOTAL:                        £11.70
Card                          £11.70`,
    items: [
      'Semi Skimmed Milk 4 Pts: 1 unit 145',
      'Mature Cheddar 350g: 2 unit 600',
      'Total Greek Yogurt: 1 unit 275',
      'Birthday Card: 1 unit 150',
    ],
    adjustmentCents: 0,
  },
  {
    title: 'US, pounds, a void and two taxes',
    text: `OAT CEREAL   004100012345 F   3.98 N
PLUMS        000000004040 KF
  1.52 lb @ 1 lb /2.48        3.77 N
DISH SOAP    003700054321     2.97 X
** VOIDED ENTRY **
DISH SOAP    003700054321     2.97-X
4 @ 2/5.00
SELTZER                       10.00 T
CRV                           0.20
SUBTOTAL                      17.95
TAX 1  6.000 %                0.60
TAX 2  1.000 %                0.10
TOTAL                         18.65
DEBIT TEND                    18.65`,
    items: ['OAT CEREAL: 1 unit 398', 'PLUMS: 1.52 lb 377', 'SELTZER: 4 unit 1000'],
    adjustmentCents: 90,
  },
  {
    title: 'US, price and "you pay" columns',
    text: `GROCERY
PASTA SAUCE          4.99   3.49 S
  Regular Price      4.99
  Member Savings     1.50-
PRODUCE
2 QTY LEMONS         1.58   1.58 S
TAX                  0.00
**** BALANCE         5.07`,
    items: ['PASTA SAUCE: 1 unit 349', 'LEMONS: 2 unit 158'],
    adjustmentCents: 0,
  },
  {
    title: 'Australia, included GST and rounding',
    text: `TAX INVOICE
Pumpkin Kent
 1.204 kg NET @ $3.50/kg     4.21
Sparkling Water 1.25L
 Qty 3 @ $1.10 each          3.30
4 SUBTOTAL                  $7.51
Rounding                   -$0.01
TOTAL                       $7.50
Total includes GST          $0.30`,
    items: ['Pumpkin Kent: 1.204 kg 421', 'Sparkling Water 1.25L: 3 unit 330'],
    adjustmentCents: -1,
  },
  {
    title: 'France, section sums and a total before discounts',
    text: `>> CREMERIE
BEURRE DOUX 250G           2,35 €  11
YAOURT NATURE
   2 X 1,20€               2,40 €  11
Total Crèmerie             4,75 €
>> PRIMEUR
POIREAUX                   1€62
   0,540 kg x 3,00 €/kg
TOTAL 4 ARTICLES           6,37 €
BON DE REDUCTION           0,50 €
RESTE A PAYER              5,87 €
CB                         5,87 €`,
    items: ['BEURRE DOUX 250G: 1 unit 235', 'YAOURT NATURE: 2 unit 240', 'POIREAUX: 0.54 kg 162'],
    adjustmentCents: -50,
  },
  {
    title: 'Spain, a count column and a tax table',
    text: `Descripción P. Unit Importe
1 12 HUEVOS 2,60
3 ATUN CLARO 1,15 3,45
1 CALABACIN
0,480 kg 1,75 €/kg 0,84
TOTAL (€) 6,89
TARJETA 6,89
IVA BASE CUOTA
4% 3,31 0,13
TOTAL 6,45 0,44`,
    items: ['12 HUEVOS: 1 unit 260', 'ATUN CLARO: 3 unit 345', 'CALABACIN: 0.48 kg 84'],
    adjustmentCents: 0,
  },
  {
    title: 'Italy, a VAT column and counts before the item',
    text: `DESCRIZIONE        IVA    PREZZO(€)
FARINA 00          4,00%    0,95
2 x 1,39
PASSATA            4,00%    2,78
SCONTO SOCI        4,00%   -0,40
VINO ROSSO        22,00%    4,90
SUBTOTALE                   8,23
TOTALE COMPLESSIVO          8,23
di cui IVA                  1,01`,
    items: ['FARINA 00: 1 unit 95', 'PASSATA: 2 unit 238', 'VINO ROSSO: 1 unit 490'],
    adjustmentCents: 0,
  },
  {
    title: 'the Netherlands, named discounts after the subtotal',
    text: `1  HALFVOLLE MELK         1,19
2  PINDAKAAS      2,50    5,00 B
   +STATIEGELD            0,15
3  SUBTOTAAL              6,34
BONUS  PINDAKAAS         -1,25
UW VOORDEEL               1,25
SUBTOTAAL                 5,09
TOTAAL                    5,09`,
    items: ['HALFVOLLE MELK: 1 unit 119', 'PINDAKAAS: 2 unit 375'],
    adjustmentCents: 15,
  },
  {
    title: 'Poland, net amounts and VAT before the total',
    text: `PARAGON FISKALNY
Masło extra    C   2 x6,99   13,98C
OPUST                        -2,00
                             11,98
Jabłka luz     C   0,750 x3,20  2,40C
SPRZEDAŻ OPODATKOWANA C      14,38
PTU C 5,00 %                  0,68
SUMA PTU                      0,68
SUMA PLN                     14,38`,
    items: ['Masło extra: 2 unit 1198', 'Jabłka luz: 0.75 kg 240'],
    adjustmentCents: 0,
  },
  {
    title: 'Sweden, price before quantity and grouped thousands',
    text: `Oxfilé 2312345600000 499,00 2,10 kg 1 047,90
Läsk 7310000000001 12,50 2,00 st 25,00
Pant 2,00
Att betala 1 074,90
Kort 1 074,90`,
    items: ['Oxfilé: 2.1 kg 104790', 'Läsk: 2 unit 2500'],
    adjustmentCents: 200,
  },
  {
    title: 'Denmark, trailing minus signs',
    text: `LETMÆLK
2 x 11,95          23,90
RABAT               3,90-
RUGBRØD            18,00
I ALT              38,00
DANKORT            38,00
HERAF MOMS          7,60`,
    items: ['LETMÆLK: 2 unit 2000', 'RUGBRØD: 1 unit 1800'],
    adjustmentCents: 0,
  },
  {
    title: 'Finland, weight below the item',
    text: `KURKKU             1,08
  0,362 KG   2,99 €/KG
KAHVI             11,98
  2 KPL   5,99 €/KPL
YHTEENSÄ          13,06`,
    items: ['KURKKU: 0.362 kg 108', 'KAHVI: 2 unit 1198'],
    adjustmentCents: 0,
  },
  {
    title: 'Germany, price × count, a returned deposit and a basket discount',
    text: `Haferdrink     1,15 x  3     3,45 A
Möhren                       1,29 A
Pfandrückgabe               -0,75 B
Rabatt 10%                  -0,47
zu zahlen                    3,52`,
    items: ['Haferdrink: 3 unit 345', 'Möhren: 1 unit 129'],
    adjustmentCents: -122,
  },
];
