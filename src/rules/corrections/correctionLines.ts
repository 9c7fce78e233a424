// An applied correction is kept as a line at the end of its memory's original text.
const LINE_PREFIX = '» ';
// The shape of `corrections.line` in every language: "» Update, Thu 7 Jan: …".
const CORRECTION_LINE = /^» \p{L}+, [^:\d]{0,20}\d[^:]{0,20}: /u;

export function appendCorrectionLine(rawText: string, correction: string): string {
  return `${rawText}\n${LINE_PREFIX}${correction}`;
}

export function separateCorrections(rawText: string) {
  const lines = rawText.split('\n');
  return {
    originalText: lines.filter((line) => !CORRECTION_LINE.test(line)).join('\n'),
    corrections: lines
      .filter((line) => CORRECTION_LINE.test(line))
      .map((line) => line.slice(LINE_PREFIX.length)),
  };
}
