// The first match counts: Edge also says "Chrome", and Android also says "Linux".
const BROWSER_PATTERNS = {
  Edge: /Edg/,
  Opera: /OPR/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const SYSTEM_PATTERNS = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  Android: /Android/,
  ChromeOS: /CrOS/,
  Windows: /Windows/,
  macOS: /Macintosh/,
  Linux: /Linux/,
};

/** Returns a name such as `Firefox, Windows`, without the parts that it does not recognise. */
export function getBrowserName(userAgent: string): string {
  return [BROWSER_PATTERNS, SYSTEM_PATTERNS]
    .map(
      patterns =>
        Object.entries(patterns).find(([, pattern]) =>
          pattern.test(userAgent)
        )?.[0]
    )
    .filter(Boolean)
    .join(', ');
}
