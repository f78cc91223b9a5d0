/** Prints `lines` (name, then amount) and their total as a till would. */
export function printReceipt(lines: string[], total: string): string {
  return ['CORNER MARKET', ...lines, `TOTAL  ${total}`].join('\n');
}
