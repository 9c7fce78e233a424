import type { ItemKind } from '../../../types/memory';
import { DANGLING_WORDS, LEADING_FILLERS, TRAILING_FILLERS } from '../../vocabulary/grammar';
import { LIST_ADDITION_VERBS, TASK_LEAD_INS } from '../../vocabulary/verbs';
import { describesSameTime } from '../dates/groupTimePhrases';
import { hasTitleLine, splitLines, splitSentences } from '../lines';
import { trimStart } from '../tokens';
import { readHeading, readTitle } from './headings';
import { isContent, isMoment } from './noteTokens';
import type { NoteToken } from './noteTokens';
import { splitAtRequests } from './splitAtRequests';
import type { Request } from './splitAtRequests';
import { splitSegment } from './splitSegment';

/** One instruction, statement or heading. */
export interface Clause extends Request {
  tokens: NoteToken[];
  isHeading: boolean;
  /** Whether the note has several lines, each of which is then one entry. */
  isDelimited: boolean;
}

const EMPTY_WORDS = [
  LEADING_FILLERS,
  TRAILING_FILLERS,
  DANGLING_WORDS,
  TASK_LEAD_INS,
  LIST_ADDITION_VERBS,
];

function hasSubject({ tokens }: Clause): boolean {
  return trimStart(tokens.filter(isContent), ...EMPTY_WORDS).length > 0;
}

function canTakeTime(clause: Clause, timeToken: NoteToken | undefined): boolean {
  const ownTime = clause.tokens.find(isMoment)?.time;
  return !ownTime || !timeToken?.time || describesSameTime(ownTime.fields, timeToken.time.fields);
}

/** Gives a time that stands alone, as in "…, remind me at 7", to the clause that it belongs to. */
function attachLoneTimes(sentences: Clause[][]): Clause[] {
  const clauses: Clause[] = [];
  let pendingTimes: NoteToken[] = [];
  for (const sentence of sentences) {
    const lastSubjectIndex = sentence.map(hasSubject).lastIndexOf(true);
    sentence.forEach((clause, index) => {
      if (hasSubject(clause)) {
        clauses.push({ ...clause, tokens: [...pendingTimes, ...clause.tokens] });
        pendingTimes = [];
        return;
      }
      const times = clause.tokens.filter(({ time }) => time);
      const previous = clauses.at(-1);
      const pointsForwards = index < lastSubjectIndex || clause.tokens.at(-1)?.text === ':';
      if (previous && !pointsForwards && (clause.isRequested || canTakeTime(previous, times[0]))) {
        previous.tokens.push(...times);
        previous.isRequested ||= clause.isRequested;
      } else {
        pendingTimes.push(...times);
      }
    });
  }
  const lastClause = sentences.flat().at(-1);
  return lastClause && pendingTimes.length > 0
    ? [...clauses, { ...lastClause, tokens: pendingTimes }]
    : clauses;
}

export function splitClauses(tokens: NoteToken[]): Clause[] {
  const lines = splitLines(tokens);
  const isDelimited = lines.length > 1;
  const sentences: Clause[][] = [];
  let headingKind: ItemKind | null = null;

  for (const [index, line] of lines.entries()) {
    const headedLine =
      readHeading(line, index < lines.length - 1) ??
      (index === 0 && hasTitleLine(tokens) ? readTitle(line) : null);
    if (headedLine) {
      headingKind = headedLine.listKind;
      const request = {
        isRequested: false,
        isAlarm: false,
        hasDestination: false,
        listKind: headingKind,
      };
      sentences.push([{ ...request, tokens: headedLine.heading, isHeading: true, isDelimited }]);
    }
    for (const sentence of splitSentences(headedLine?.content ?? line)) {
      const { segments, request } = splitAtRequests(sentence);
      const sharedFields = {
        ...request,
        listKind: request.listKind ?? headingKind,
        isHeading: false,
        isDelimited,
      };
      sentences.push(
        segments.flatMap(splitSegment).map((run) => ({ ...sharedFields, tokens: run })),
      );
    }
  }
  return attachLoneTimes(sentences);
}
