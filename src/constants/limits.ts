/** Maximum lengths, in code points. */
export const MAX_LENGTH = {
  rawText: 5000,
  title: 80,
  provisionalTitle: 60,
  summary: 300,
  itemText: 200,
  reminderLabel: 200,
} as const;

export const PAGE_SIZE = 30;

/** The longest text, in code points, that Capture offers to split into several memories. */
export const MAX_SPLITTABLE_LENGTH = 100_000;
