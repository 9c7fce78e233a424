export function ReminderAccessBanner() {
  return null;
}
