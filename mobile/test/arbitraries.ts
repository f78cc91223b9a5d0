import fc from 'fast-check';

export const localeArbitrary = fc.constantFrom(
  ...'en-US en-GB en-IN en-ZA de-DE de-AT de-CH fr-FR fr-CA fr-CH es-ES es-MX it-IT nl-NL'.split(
    ' ',
  ),
  ...'pt-BR pt-PT pl-PL sv-SE nb-NO da-DK fi-FI cs-CZ ru-RU tr-TR he-IL ar-EG ar-KW fa-IR'.split(
    ' ',
  ),
  ...'hi-IN bn-BD mr-IN ne-NP my-MM th-TH ja-JP ko-KR zh-CN id-ID vi-VN'.split(' '),
);

/** A valid quantity, weighted towards everyday sizes. */
export const quantityArbitrary = fc
  .oneof(fc.integer({ min: 1, max: 20_000 }), fc.integer({ min: 1, max: 100_000_000 }))
  .map((thousandths) => thousandths / 1000);

/** A quantity small enough that sums and line totals stay within the limits. */
export const smallQuantityArbitrary = fc
  .integer({ min: 1, max: 50_000 })
  .map((thousandths) => thousandths / 1000);

export const priceArbitrary = fc.record({
  cents: fc.integer({ min: 1, max: 100_000 }),
  perQuantity: smallQuantityArbitrary,
});
