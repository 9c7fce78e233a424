import { REFERENCES } from '../../vocabulary/clauseWords';
import { DANGLING_WORDS, LEADING_FILLERS, TRAILING_FILLERS } from '../../vocabulary/grammar';
import { LIST_ADDITION_VERBS, LIST_EDIT_VERBS, TASK_LEAD_INS } from '../../vocabulary/verbs';
import { describesSameTime } from '../dates/groupTimePhrases';
import { hasTitleLine, splitLines, splitSentences } from '../lines';
import type { ListStyle } from '../lists/splitDictatedList';
import { trimStart } from '../tokens';
import { readHeading, readTitle } from './headings';
import { readOpening } from './instructions';
import { isContent, isMoment } from './noteTokens';
import type { NoteToken } from './noteTokens';
import { NO_REQUEST, splitAtRequests } from './splitAtRequests';
import type { Request } from './splitAtRequests';
import { splitSegment } from './splitSegment';

/** One instruction, statement or heading. */
export interface Clause extends Request {
  tokens: NoteToken[];
  isHeading: boolean;
  listStyle: ListStyle;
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

/** Returns the index of the first run that goes on the list: "put foil", or the one before "put it". */
function findFirstListedRun(runs: NoteToken[][]): number {
  const bodies = runs.map((run) => readOpening(run).body);
  const index = bodies.map((body) => LIST_ADDITION_VERBS.matchAt(body, 0) > 0).lastIndexOf(true);
  const hasOwnObject = trimStart(bodies[index] ?? [], REFERENCES, ...EMPTY_WORDS).length > 0;
  return hasOwnObject ? index : index - 1;
}

function splitSentence(sentence: NoteToken[], defaults: Omit<Clause, 'tokens'>): Clause[] {
  const { segments, request } = splitAtRequests(sentence);
  const [firstRuns = [], ...laterRuns] = segments.map(splitSegment);
  const additionIndex = request.listKind ? findFirstListedRun(firstRuns) : 0;
  return [...firstRuns, ...laterRuns.flat()].map((tokens, index) =>
    index < additionIndex && LIST_EDIT_VERBS.matchAt(readOpening(tokens).body, 0) === 0
      ? { ...defaults, isRequested: request.isRequested, tokens }
      : { ...defaults, ...request, listKind: request.listKind ?? defaults.listKind, tokens },
  );
}

export function splitClauses(tokens: NoteToken[]): Clause[] {
  const lines = splitLines(tokens);
  const defaults: Omit<Clause, 'tokens'> = {
    ...NO_REQUEST,
    isHeading: false,
    listStyle: lines.length > 1 ? 'typed' : 'dictated',
  };
  const sentences: Clause[][] = [];

  for (const [index, line] of lines.entries()) {
    const headedLine =
      readHeading(line, index < lines.length - 1) ??
      (index === 0 && hasTitleLine(tokens) ? readTitle(line) : null);
    if (headedLine) {
      defaults.listKind = headedLine.listKind;
      sentences.push([{ ...defaults, tokens: headedLine.heading, isHeading: true }]);
    }
    for (const sentence of splitSentences(headedLine?.content ?? line)) {
      sentences.push(splitSentence(sentence, defaults));
    }
  }
  return attachLoneTimes(sentences);
}
