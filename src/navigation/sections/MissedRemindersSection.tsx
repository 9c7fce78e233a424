export function MissedRemindersSection() {
  return null;
}
