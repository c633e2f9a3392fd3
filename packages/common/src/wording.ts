export function capitalise(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

const COUNT_FORMAT = new Intl.NumberFormat("en");

export function formatCount(count: number): string {
  return COUNT_FORMAT.format(count);
}

/** "1 pour", "1,200 pours". */
export function countOf(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
