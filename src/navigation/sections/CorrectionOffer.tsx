export function CorrectionOffer(_props: { text: string; onApplied: () => void }) {
  return null;
}
