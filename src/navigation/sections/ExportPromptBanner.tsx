export function ExportPromptBanner() {
  return null;
}
