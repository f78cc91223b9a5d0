/** Text up to a comma or semicolon that is outside quotes, parentheses and numbers. */
const PHRASE = /(?:"[^"]*"|\([^()]*\)|\d(?:,\d+)+|[^,;，、،])+/g;
const CONJUNCTION = / (?:and|&|und|et|y) /i;
const LEADING_CONJUNCTION = /^(?:and|&|also|plus) /i;
/** Product names that contain a conjunction. */
const PAIRED_NAME =
  /\b(?:half|mac|macaroni|salt|sweet|cheese|fruit|head|cookies|pork) (?:and|&) (?:half|cheese|vinegar|sour|onion|nut|shoulders|cream|beans)\b/i;
const REQUEST_PREFIX =
  /^(?:(?:(?:hi|hey|hello)[!,]?|please|pls|(?:can|could) you) )*(?:(?:get|buy|grab|bring|pick up|(?:we |i )?need) )(?:(?:me|us|some) )*/i;
const COURTESY_SUFFIX = /[.!?]? (?:please|pls|thanks|thank you|thx)$/i;

/** A recipe's instruction after a comma, which says nothing about what to buy. */
const PREPARATION =
  /^(?:(?:finely|roughly|thinly|freshly|lightly|coarsely) )?(?:(?:chopped|diced|sliced|minced|grated|crushed|peeled|beaten|melted|softened|sifted|drained|rinsed|halved|quartered|cubed|trimmed|deseeded|juiced|zested|divided|optional)(?:$| and | or | into )|cut into |to (?:taste|serve|garnish)$|for (?:\w+ing|garnish)$|plus (?:extra|more) |at room temperature$)/i;
/** An adjective after a comma, which belongs to the preceding name: `salt, coarse`. */
const QUALIFIER =
  /^(?:coarse|fine|ground|large|medium|small|fresh|frozen|dried|ripe|organic|(?:un)?salted|(?:un)?smoked|whole|plain|(?:semi[- ])?skimmed|red|green|white|brown)$/i;
const AMOUNT_ONLY = /^[x×]? ?\d[\d.,/]* ?(?:x|k?g|m?l|lbs?|oz)?$/i;

function splitPhrases(text: string): string[] {
  return (text.match(PHRASE) ?? []).map((phrase) => phrase.trim()).filter(Boolean);
}

/** Removes `, finely chopped` from `2 onions, finely chopped`. */
export function removePreparation(text: string): string {
  const phrases = splitPhrases(text);
  const keptPhrases = phrases.filter((phrase, index) => index === 0 || !PREPARATION.test(phrase));
  return keptPhrases.length === phrases.length ? text : keptPhrases.join(', ');
}

/** Splits running text, such as `get milk, eggs and bread please`, into one phrase per item. */
export function splitItemPhrases(text: string): string[] {
  const sentence = text
    .replace(REQUEST_PREFIX, '')
    .replace(/[.!?]{1,3}$/, '')
    .replace(COURTESY_SUFFIX, '');
  const phrases: string[] = [];
  for (const phrase of splitPhrases(sentence)) {
    const isContinuation = [PREPARATION, QUALIFIER, AMOUNT_ONLY].some((form) => form.test(phrase));
    phrases.push(isContinuation && phrases.length > 0 ? `${phrases.pop()}, ${phrase}` : phrase);
  }

  const lastPhrase = phrases.at(-1);
  if (lastPhrase === undefined) return [text];
  const isEnumeration = phrases.length > 1 || REQUEST_PREFIX.test(text);
  if (!isEnumeration) return phrases;
  const lastItems = lastPhrase.replace(LEADING_CONJUNCTION, '');
  const isSingleItem = PAIRED_NAME.test(lastItems) || /[,("]/.test(lastItems);
  return [...phrases.slice(0, -1), ...(isSingleItem ? [lastItems] : lastItems.split(CONJUNCTION))];
}
