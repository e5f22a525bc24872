/** Length as the server counts it. String.length counts UTF-16 units. */
export function countCodePoints(text: string): number {
  return [...text].length;
}

const UNDECOMPOSABLE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', ß: 'ss', đ: 'd', ı: 'i', æ: 'ae', œ: 'oe' };

/** Lower case without accents or curly apostrophes, for searching lists that are already on the phone. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[‘’]/g, "'")
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[øłßđıæœ]/g, (letter) => UNDECOMPOSABLE_LETTERS[letter] ?? letter);
}

/** Whether text contains every word of query, blind to case and accents. */
export function matchesSearch(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}

/** "PT" for "Picos Trails": the first letters of the first two words. */
export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words.map((word) => [...word][0]?.toUpperCase()).join('');
}
