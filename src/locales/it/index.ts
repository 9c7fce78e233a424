import about from './about.json';
import ai from './ai.json';
import ask from './ask.json';
import backup from './backup.json';
import briefing from './briefing.json';
import calendar from './calendar.json';
import capture from './capture.json';
import common from './common.json';
import corrections from './corrections.json';
import dictation from './dictation.json';
import firstRun from './firstRun.json';
import home from './home.json';
import memory from './memory.json';
import recipes from './recipes.json';
import recovery from './recovery.json';
import reminders from './reminders.json';
import settings from './settings.json';
import sharing from './sharing.json';
import shopping from './shopping.json';
import sorting from './sorting.json';
import tasks from './tasks.json';

export const it = {
  about,
  ai,
  ask,
  backup,
  briefing,
  calendar,
  capture,
  common,
  corrections,
  dictation,
  firstRun,
  home,
  memory,
  recipes,
  recovery,
  reminders,
  settings,
  sharing,
  shopping,
  sorting,
  tasks,
};
