// The JSON schemas sent as `response_format`. Strict providers require every property and allow no
// others, so optional values are nullable. The bounds stop a small model from generating endlessly.
import { MAX_LENGTH } from '../../constants/limits';
import { REPEAT_LIMITS } from '../../rules/reminders/repeatPattern';
import { CATEGORIES, ITEM_KINDS, PRIORITIES } from '../../types/memory';

export const REPLY_LIMITS = {
  itemCount: 200,
  reminderCount: 50,
  recipeLineCount: 100,
  methodStepLength: 500,
  answerLength: 1500,
  citedIdCount: 40,
} as const;

const MAX_RULE_LENGTH = 120;
const MAX_FIRE_AT_LENGTH = 25;
const UUID_LENGTH = 36;

const BOOLEAN = { type: 'boolean' };
const defineString = (maxLength: number) => ({ type: 'string', maxLength });
const defineEnum = (values: readonly string[]) => ({ type: 'string', enum: values });
const defineArray = (items: object, maxItems: number) => ({ type: 'array', items, maxItems });
const defineNullable = (schema: object) => ({ anyOf: [schema, { type: 'null' }] });
const defineObject = (properties: Record<string, object>) => ({
  type: 'object',
  properties,
  required: Object.keys(properties),
  additionalProperties: false,
});

const ITEM_SCHEMA = defineObject({
  text: defineString(MAX_LENGTH.itemText),
  kind: defineEnum(ITEM_KINDS),
  dueDate: defineNullable(defineString('YYYY-MM-DD'.length)),
  priority: defineEnum(PRIORITIES),
});

const REPEAT_SCHEMA = defineObject({
  rule: defineString(MAX_RULE_LENGTH),
  timesOfDay: defineArray(defineString('HH:mm'.length), REPEAT_LIMITS.timesOfDay),
  fromCompletion: BOOLEAN,
});

const REMINDER_SCHEMA = defineObject({
  label: defineString(MAX_LENGTH.reminderLabel),
  fireAt: defineString(MAX_FIRE_AT_LENGTH),
  isTimeAssumed: BOOLEAN,
  repeat: defineNullable(REPEAT_SCHEMA),
});

export const ORGANISE_REPLY_SCHEMA = defineObject({
  title: defineString(MAX_LENGTH.title),
  summary: defineString(MAX_LENGTH.summary),
  category: defineEnum(CATEGORIES),
  priority: defineEnum(PRIORITIES),
  isEvent: BOOLEAN,
  items: defineArray(ITEM_SCHEMA, REPLY_LIMITS.itemCount),
  reminders: defineArray(REMINDER_SCHEMA, REPLY_LIMITS.reminderCount),
  ingredients: defineArray(defineString(MAX_LENGTH.itemText), REPLY_LIMITS.recipeLineCount),
  methodSteps: defineArray(
    defineString(REPLY_LIMITS.methodStepLength),
    REPLY_LIMITS.recipeLineCount,
  ),
});

export const ASK_REPLY_SCHEMA = defineObject({
  answer: { ...defineString(REPLY_LIMITS.answerLength), minLength: 1 },
  citedIds: defineArray(defineString(UUID_LENGTH), REPLY_LIMITS.citedIdCount),
});
