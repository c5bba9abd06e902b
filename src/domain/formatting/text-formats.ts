/** Groups digits in lakhs and crores: "1,25,000". On Hermes, `Intl` output varies by device. */
export function formatNumber(integer: number): string {
  return String(integer).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
}

export function formatRupees(amount: number): string {
  return `₹${formatNumber(amount)}`;
}

/** "1 return" or "1,200 returns" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "1 party" or "34 parties" */
export function formatPartyCount(count: number): string {
  return formatCount(count, 'party', 'parties');
}

/** "A", "A and B" or "A, B and C". Hermes has no `Intl.ListFormat`. */
export function formatList(items: string[]): string {
  if (items.length <= 1) return items.join('');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}
