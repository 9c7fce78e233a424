export function IncomingShareRouter() {
  return null;
}
