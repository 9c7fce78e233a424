/** Adds shared or linked text below a draft. Receiving the same text again adds nothing. */
export function appendIncomingText(draftText: string, incomingText: string): string {
  const existingText = draftText.trim();
  const addedText = incomingText.trim();
  if (existingText === '') return addedText;
  if (addedText === '' || `\n\n${existingText}`.endsWith(`\n\n${addedText}`)) return draftText;
  return `${existingText}\n\n${addedText}`;
}
