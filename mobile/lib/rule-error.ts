/** A refusal by a product rule, as opposed to a storage failure. `message` is shown to the shopper. */
export class RuleError extends Error {
  override name = 'RuleError';
}
