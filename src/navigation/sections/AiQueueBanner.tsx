export function AiQueueBanner() {
  return null;
}
