// Validates what the model wrote. Lengths and dates are checked later, by `mergeOrganisedNote`.
import { z } from 'zod';
import { DEFAULT_PRIORITY } from '../../constants/defaults';
import { MAX_LENGTH } from '../../constants/limits';
import type { AskReply, AskRequest } from '../../types/ai';
import { AiError } from '../../types/aiError';
import { CATEGORIES, ITEM_KINDS, PRIORITIES } from '../../types/memory';
import type { Category } from '../../types/memory';
import type { OrganisedNote } from '../../types/organisedNote';
import { collapseWhitespace, foldText, splitWords, truncateText } from '../../utils/text';
import { REPLY_LIMITS } from './replySchemas';

const CATEGORY_ALIASES: Partial<Record<Category, string[]>> = {
  home: ['home chores', 'home and chores', 'chores'],
  recipes: ['recipe'],
  tasks: ['task'],
  general: ['general notes'],
};

// Control characters other than white space, and unpaired surrogates.
const UNSTORABLE_CHARACTERS = /(?![\t\n\r])\p{Cc}|[\uD800-\uDFFF]/gu;

const textSchema = z.string().transform((text) => text.replace(UNSTORABLE_CHARACTERS, '').trim());
const keywordSchema = z.string().trim().toLowerCase();
const prioritySchema = keywordSchema.pipe(z.enum(PRIORITIES)).catch(DEFAULT_PRIORITY);
const flagSchema = z.unknown().transform((value) => value === true || value === 'true');

function defineList<Schema extends z.ZodTypeAny>(schema: Schema) {
  return z.preprocess((value) => value ?? [], z.array(schema));
}

/** Accepts a bare string in place of an object whose main property is `field`. */
function allowShorthand<Schema extends z.ZodTypeAny>(field: string, schema: Schema) {
  return z.preprocess((value) => (typeof value === 'string' ? { [field]: value } : value), schema);
}

const itemSchema = z.object({
  text: textSchema,
  dueDate: textSchema
    .transform((text) => text.slice(0, 'YYYY-MM-DD'.length))
    .nullable()
    .catch(null),
  priority: prioritySchema,
  kind: keywordSchema.pipe(z.enum(ITEM_KINDS)).nullable().catch(null),
});

const repeatSchema = z.object({
  rule: textSchema.transform((rule) => rule.toUpperCase().replace(/^RRULE:|;$/g, '')),
  timesOfDay: defineList(
    textSchema.transform((time) => time.replace(/^\d:/, '0$&').slice(0, 'HH:mm'.length)),
  ),
  fromCompletion: flagSchema,
});

const reminderSchema = z.object({
  label: textSchema.catch(''),
  fireAt: textSchema.transform((text) => text.toUpperCase().replace(' ', 'T')).catch(''),
  isTimeAssumed: flagSchema,
  repeat: allowShorthand('rule', repeatSchema).nullable().catch(null),
});

const organiseReplySchema = z.object({
  title: textSchema,
  summary: textSchema.catch(''),
  category: z.string(),
  priority: prioritySchema,
  isEvent: flagSchema,
  items: defineList(allowShorthand('text', itemSchema)),
  reminders: defineList(reminderSchema),
  ingredients: defineList(textSchema).catch([]),
  methodSteps: defineList(textSchema).catch([]),
});

const askReplySchema = z.object({ answer: textSchema, citedIds: defineList(z.unknown()) });

const MAX_LIST_LENGTHS = new Map<string, number>([
  ['items', REPLY_LIMITS.itemCount],
  ['reminders', REPLY_LIMITS.reminderCount],
  ['ingredients', REPLY_LIMITS.recipeLineCount],
  ['methodSteps', REPLY_LIMITS.recipeLineCount],
]);

function hasOversizedList(value: unknown): boolean {
  if (typeof value !== 'object' || value === null) return false;
  return Object.entries(value).some(
    ([field, list]) =>
      Array.isArray(list) && list.length > (MAX_LIST_LENGTHS.get(field) ?? Infinity),
  );
}

function findCategory(text: string): Category | undefined {
  const name = splitWords(foldText(text)).join(' ');
  return CATEGORIES.find(
    (category) => category === name || CATEGORY_ALIASES[category]?.includes(name),
  );
}

function clampLines(lines: string[], maxLength: number): string[] {
  return lines.map((line) => truncateText(collapseWhitespace(line), maxLength)).filter(Boolean);
}

export function parseOrganiseReply(value: unknown): OrganisedNote {
  // Cutting a list would drop items or reminders without a trace, so the reply is refused.
  if (hasOversizedList(value)) throw new AiError('oversizedReply');
  const reply = organiseReplySchema.safeParse(value).data;
  if (!reply) throw new AiError('invalidReply');
  const category = findCategory(reply.category);
  if (!category) throw new AiError('unknownCategory');

  const defaultKind = category === 'shopping' ? 'buy' : 'task';
  return {
    ...reply,
    category,
    items: reply.items.map((item) => ({ ...item, kind: item.kind ?? defaultKind })),
    ingredients: clampLines(reply.ingredients, MAX_LENGTH.itemText),
    methodSteps: clampLines(reply.methodSteps, REPLY_LIMITS.methodStepLength),
  };
}

/** Drops cited ids that were not in `request`. */
export function parseAskReply(value: unknown, request: AskRequest): AskReply {
  const reply = askReplySchema.safeParse(value).data;
  if (!reply?.answer) throw new AiError('invalidReply');
  const sentIds = new Set<unknown>(request.memories.map((memory) => memory.id));
  return {
    answer: truncateText(reply.answer, REPLY_LIMITS.answerLength),
    citedIds: [...new Set(reply.citedIds)].filter((id): id is string => sentIds.has(id)),
  };
}
