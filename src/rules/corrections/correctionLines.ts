// An applied correction is kept as a line at the end of its memory's original text.
const LINE_PREFIX = '» ';

export function appendCorrectionLine(rawText: string, correction: string): string {
  return `${rawText}\n${LINE_PREFIX}${correction}`;
}

export function separateCorrections(rawText: string) {
  const [originalText = '', ...corrections] = rawText.split(`\n${LINE_PREFIX}`);
  return { originalText, corrections };
}
