// Patterns over folded words, each followed by one space. See `findPattern`.
import { defineWords } from './lexicon';

const COURTESY =
  '(?:(?:hey|hi|please|can|could|would|will|you|u|we|i|id|just|also|like|want|needs?|to|be|make sure|sure|remember|dont forget|kindly|must|help me) ){0,8}';
const CREATE =
  '(?:set|setup|create|make|add|schedule|put|send|give|get|start|need|want|like) (?:up |in |on |me |us |\\w+ (?=an? ))?';
const DESCRIPTION =
  '(?:(?:an?|the|my|another|new|quick|recurring|reoccurring|repeating|calendar|event|wake up) ){0,3}';
const LINK = '(?:to |that |about |of |for |regarding )?';
const WORD_START = '(?:^|\\b)';

/** `alternatives` are costly to compile, so they run only on text in which `keyword` matches. */
function definePattern(keyword: RegExp, alternatives: string[]): Pick<RegExp, 'exec'> {
  let pattern: RegExp | undefined;
  return {
    exec(text) {
      if (!keyword.test(text)) return null;
      pattern ??= new RegExp(`${WORD_START}(?:${alternatives.join('|')})`);
      return pattern.exec(text);
    },
  };
}

/** Ways to ask for a reminder. They are no part of what the reminder is about. */
export const REMINDER_REQUEST = definePattern(
  /remind|alarm|alert|notif|timer|self| (?:me|us|him|her) /,
  [
    `${COURTESY}(?:${[
      `(?:${CREATE})?${DESCRIPTION}reminders? (?:up |set )?`,
      `(?:${CREATE}|^)${DESCRIPTION}(?:alarm|alert|notification|timer|remind)s? (?!code|clock|is |was |batter|system|engineer)(?:me |us |him |her )?`,
      'remind(?:ed)? (?:me |us )?(?:again |please )?',
      '(?:alert|notify|ping|nudge|warn) (?:me|us|him|her) ',
      'let me know |tell me (?=to )|note to self ',
    ].join('|')})${LINK}`,
  ],
);

export const CALENDAR_REQUEST = definePattern(/calend|diary|event|note|down/, [
  `(?:to|on|in|into) (?:(?:my|the|our|\\w+s) (?:\\w+ )?)?(?:calendar|calender|diary) (?:for |that )?`,
  `${COURTESY}(?:mark (?:my|the) calendar|(?:make|add|create) (?:an? )?(?:new )?(?:calendar entry|event|note)|(?:write|note|jot) down(?= that)) ${LINK}`,
]);

const LIST_OWNER = '(?:my|the|our|a|this) ';
const LIST_NAME = `(?:${LIST_OWNER}(?:(?!to |on |waiting |guest )\\S+ |to do ){0,3}|(?:shopping|grocery|to do|todo) )?(?:list|cart|checklist) `;
/** Words that mean a list only as the destination of a verb such as "add". */
const LIST_ALIAS = `(?:${LIST_OWNER})?(?:(?:\\w+ )?(?:groceries|shopping)|(?:big|food|weekly|online|next|grocery) (?:order|shop)|(?:things )?to ?dos?|reminders|tasks|chores|errands|what (?:i|we) need (?:\\S+ ){0,3}\\S+) (?!list)`;
const ADDITION = '(?:add|adding|added|include|put|stick|note|jot)';
const LIST_PURPOSE =
  '(?:(?:of (?:things|stuff|items|chores|tasks) )?(?:i (?:need|have) )?to (?:do|buy|get|complete|accomplish) |(?:for|of) (?:shopping|groceries|chores|tasks|errands|jobs|reminders|to dos) )?';

export const LIST_REQUEST = definePattern(new RegExp(`list|cart|${ADDITION}`), [
  `(?:take|remove|delete|cross|scratch|erase|drop|get rid of) (?:\\S+ ){1,4}(?:off|from) (?:of )?${LIST_NAME}${LIST_PURPOSE}`,
  `^${COURTESY}(?:swap|replace|switch) (?:\\S+ ){1,4}?(?:(?:on|in) ${LIST_NAME}(?:for|with) |(?:for|with) (?=(?:\\S+ ){1,7}list ))`,
  `(?:(?:one more|another|new) (?:thing|item|one) )?(?:to|on|onto|in|into|for) ${LIST_NAME}${LIST_PURPOSE}`,
  `(?:to|on|onto|in|as)(?<=\\b${ADDITION} (?:\\S+ ){0,12}\\w+) ${LIST_ALIAS}`,
  `^${COURTESY}(?:make|start|create|begin) (?:me )?${LIST_NAME}(?:for (?:\\S+ ){1,3})?(?:with |: |and (?=${ADDITION} ))`,
  `(?:update |open |bring up |pull up |^)${LIST_NAME}(?:with |needs |to include |should have |should include |is missing |(?=(?:and |, )?add ))`,
]);

export const TASK_HEADINGS = defineWords(
  'to do, todo, to dos, todos, task, tasks, job, jobs, chore, chores, errands, admin, checklist, packing, pack, reminders',
);

export const HIGH_PRIORITY_CUES = defineWords(`
urgent, urgently, asap, important, critical, immediately, right away, straight away, overdue
high priority, top priority, must not forget, mustnt forget, do not forget, final notice, last chance`);

export const LOW_PRIORITY_CUES = defineWords(`
not urgent, not important, no rush, no hurry, low priority, someday, some day, eventually, at some point
if theres time, when i get a chance, when you get a chance, when i have time, nice to have`);

/** Words that make a dose optional, so that its reminder waits for the user's confirmation. */
export const OPTIONAL_CUES = defineWords(
  'as needed, if needed, when needed, as required, if necessary, up to, max, maximum, no more than',
);

/** Wording of a letter or a text message that someone else wrote. */
export const MESSAGE_CUES = defineWords(`
dear, hello, hi, this is, confirm, reschedule
please, your, parents, families, residents, pupils, students, reply, regards, sincerely
thank you, thanks, cheers, best wishes, questions, contact, everyone`);

/** The greeting or sender before the news, as in "Dear parents, please note that…". */
export const MESSAGE_LEAD_IN =
  /^(?:(?:dear|hello|hi) (?:\S+ ){0,4}?, |(?:\S+ ){1,7}: (?=(?:\S+ ){3}))?(?:(?:\S+ ){0,6}(?:note|aware|advised|inform you|announce) that )?/;

/** A request to buy again whatever was just named. Its object has an amount and no name. */
export const REPLACEMENT_REQUEST = new RegExp(
  `^(?:\\S+ )?(?:needs?|get|buy|order|purchase|grab|pick) (?:(?:${[
    'it|them|ones?|up|ordered|some|more|another|a|two|three|few|couple|\\d\\w*',
    'new|spare|bigger|the next|size|(?:replacement|refill|pair|pack|multipack)s?|bag|bottle|box|jar|tin|tube',
  ].join('|')}) )*$`,
);

export const PROHIBITION = /^no (?!more )(?!.* left )/;

/** "Add it" and "put some on there", which repeat a request and name nothing. */
export const REPEATED_ADDITION =
  /^(?:add|include|put|stick|pop|write|jot) (?:it|that|them|those|these|this|some|more|both) (?:(?:on|down|there|to|it) )*$/;

/** Wording that says of one more item what was said of the last: "and so has the jam". */
export const ECHO = /^(?:\W |and )*(?:so (?:has|have|is|are)|same (?:with|for|goes for)|ditto) /;

/** The words before "to" in "Mum asked me to…". */
export const REPORTED_REQUEST =
  /^(?:\S+ ){1,3}(?:(?:asked|wants|needs|told|reminded) (?:me|us)|says|said) (?=to )/;
