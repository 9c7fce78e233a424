import type { Briefing } from '../../types/briefing';
import type { LocalTime } from '../../types/time';

export function getDayPart(time: LocalTime): Briefing['dayPart'] {
  if (time < '12:00') return 'morning';
  return time < '18:00' ? 'afternoon' : 'evening';
}

/** Lists the memories of the four main sections, those with a time first. */
export function listBriefingMemoryIds(briefing: Briefing): string[] {
  const occurrences = [...briefing.highPriorityReminders, ...briefing.familyActivities];
  const items = [...briefing.pendingTasks.items, ...briefing.shoppingItems.items];
  const memoryIds = [
    ...occurrences.map(({ memory }) => memory.id),
    ...items.map((item) => item.memoryId),
  ];
  return [...new Set(memoryIds)];
}

export function isAllClear(briefing: Briefing): boolean {
  return (
    listBriefingMemoryIds(briefing).length === 0 &&
    briefing.missedReminders.length === 0 &&
    briefing.otherRemindersToday.length === 0
  );
}

export function buildIntroQuestion({ date }: Briefing, language: string): string {
  return (
    `Write a short introduction to this household's briefing for ${date}: one or two calm ` +
    `sentences about what matters most, without a greeting, in the language with the code ${language}.`
  );
}
