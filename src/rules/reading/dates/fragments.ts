import { ParsingResult } from 'chrono-node/en';
import type { Parser } from 'chrono-node/en';
import { getSurroundings } from './surroundings';
import type { Surroundings } from './surroundings';
import type { TimeFields, TimeMatch } from './timeFields';

type ParsingContext = Parameters<Parser['pattern']>[0];

export interface FragmentFields extends TimeFields {
  /** Set where the words are a time only beside another fragment, as in "sat 10am". */
  requiredNeighbour?: 'before' | 'either';
}

export interface FragmentMatch extends TimeMatch {
  fields: FragmentFields;
}

/** The smallest unit that a parser finds: one day, one clock time or one interval. */
export class Fragment extends ParsingResult {
  readonly fields: FragmentFields;

  constructor(context: ParsingContext, index: number, text: string, fields: FragmentFields) {
    super(context.reference, index, text);
    this.fields = fields;
  }
}

/** Defines a chrono parser for whole words of normalised text. Absent groups are empty strings. */
export function defineParser(
  source: string,
  readFields: (groups: string[], surroundings: Surroundings) => FragmentFields | null,
): Parser {
  let pattern: RegExp | undefined;
  return {
    pattern: () => (pattern ??= new RegExp(`\\b(?:${source})(?!\\w)`)),
    extract(context, match) {
      const start = match.index ?? 0;
      // After a rejected match, chrono resumes one character later, which may be inside a word.
      if (/[\w£$€#]$|\d[.:/]$/.test(context.text.slice(Math.max(0, start - 2), start))) return null;
      const groups = match.slice(1).map((group) => group ?? '');
      const fields = readFields(
        groups,
        getSurroundings(context.text, start, start + match[0].length),
      );
      return fields && new Fragment(context, start, match[0], fields);
    },
  };
}

const NO_MATCH = /(?!)/;

/**
 * Runs `parsers` only on text that matches `trigger`. Compiling their patterns is most of the cost
 * of the first reading, and a pattern that never runs is never compiled.
 */
export function restrictParsers(trigger: RegExp, parsers: Parser[]): Parser[] {
  return parsers.map((parser) => ({
    pattern: (context) => (trigger.test(context.text) ? parser.pattern(context) : NO_MATCH),
    extract: (context, match) => parser.extract(context, match),
  }));
}
