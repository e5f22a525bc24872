/** The digit 0 of the scripts that phone keypads type: Arabic-Indic, Persian, Devanagari and Bengali. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];

/** Trims text and converts its digits and separators to ASCII. */
export function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^ -~]/g, (character) => {
      const digits = ZERO_CODE_POINTS.map((zero) => character.charCodeAt(0) - zero);
      return String(digits.find((digit) => digit >= 0 && digit <= 9) ?? character);
    })
    .replaceAll('٫', '.')
    .replaceAll('٬', ' ')
    .trim();
}

/** Returns 0 for blank text, and null if text is not a whole number. */
export function parseWholeNumber(text: string): number | null {
  const digits = normalizeNumberText(text);
  return /^\d*$/.test(digits) ? Number(digits) : null;
}
