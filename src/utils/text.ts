// One emoji with its modifiers, tags and joined parts, a flag, or one character with its marks.
const CHARACTER_CLUSTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|[\s\S](?:[\p{M}\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D[\s\S])*/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Cuts `text` to at most `maxLength` code points without splitting an emoji or an accent. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  let length = 0;
  for (const cluster of text.matchAll(CHARACTER_CLUSTER)) {
    length += countCodePoints(cluster[0]);
    if (length > maxLength) return text.slice(0, cluster.index).trimEnd();
  }
  return text;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Lower-cases `text` and removes Latin accents and apostrophes, for comparison. */
export function foldText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .normalize('NFC')
    .toLowerCase();
}

export function splitWords(text: string): string[] {
  return text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
}

/** Leaves a web address as it is. */
export function capitaliseFirstLetter(text: string): string {
  if (/^(?:https?:\/\/|www\.)/.test(text)) return text;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins the parts of a subtitle with a middle dot, omitting absent ones. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
