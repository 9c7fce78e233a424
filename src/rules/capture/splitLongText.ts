import { countCodePoints, truncateText } from '../../utils/text';

// In order of preference: paragraphs, lines, sentences, words. Each match includes its separator.
const SEGMENT_PATTERNS = [
  /[\s\S]+?(?:\n[ \t\r]*\n|$)/g,
  /[^\n]*\n|[^\n]+/g,
  /[\s\S]+?(?:[.!?]\s|。|$)/g,
  /\S*\s|\S+/g,
];

function splitAtLimit(text: string, maxLength: number): string[] {
  const segments: string[] = [];
  for (let remainder = text; remainder !== '';) {
    // `truncateText` returns nothing when a single cluster of marks exceeds the limit.
    const segment =
      truncateText(remainder, maxLength) || Array.from(remainder).slice(0, maxLength).join('');
    segments.push(segment);
    remainder = remainder.slice(segment.length);
  }
  return segments;
}

function splitIntoSegments(text: string, maxLength: number, patterns: RegExp[]): string[] {
  if (countCodePoints(text) <= maxLength) return [text];
  const [pattern, ...finerPatterns] = patterns;
  if (!pattern) return splitAtLimit(text, maxLength);
  const segments: string[] = text.match(pattern) ?? [];
  return segments.flatMap((segment) => splitIntoSegments(segment, maxLength, finerPatterns));
}

/** Splits `text` into parts of at most `maxLength` code points. Only white space is dropped. */
export function splitLongText(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let part = '';
  let partLength = 0;
  for (const segment of splitIntoSegments(text, maxLength, SEGMENT_PATTERNS)) {
    const segmentLength = countCodePoints(segment);
    if (partLength + segmentLength > maxLength) {
      parts.push(part);
      part = '';
      partLength = 0;
    }
    part += segment;
    partLength += segmentLength;
  }
  return [...parts, part].map((value) => value.trim()).filter((value) => value !== '');
}
