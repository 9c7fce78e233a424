import { foldText } from '../../utils/text';

/** A word in the two forms by which lexicons look it up. */
export interface Term {
  word: string;
  singular: string;
}

/** A set of words and phrases. */
export interface Lexicon {
  /** Returns the term count of the longest entry that starts at `index`, or 0. */
  matchAt(terms: readonly Term[], index: number): number;
  /** Whether `term` alone is an entry. */
  has(term: Term | undefined): boolean;
  /** Returns the index at which the first entry starts, or -1. */
  findIndex(terms: readonly Term[]): number;
  occursIn(terms: readonly Term[]): boolean;
  countMatches(terms: readonly Term[]): number;
}

/** Returns a key that a noun shares with its plural. It is not always a real word. */
function toSingularKey(word: string): string {
  if (word.length < 3 || word === 'news') return word;
  if (word.endsWith('ie')) return `${word.slice(0, -2)}y`;
  if (!word.endsWith('s') || word.endsWith('ss') || word.length < 4) return word;
  if (word.endsWith('ies')) return `${word.slice(0, -3)}y`;
  return word.slice(0, /(?:[tg]o|ch|sh|ss|x)es$/.test(word) ? -2 : -1);
}

export function createTerm(text: string): Term {
  const word = /^[a-z]+$/i.test(text) ? text.toLowerCase() : foldText(text).replace(/\b-\b/g, ' ');
  return { word, singular: toSingularKey(word) };
}

/** Splits a vocabulary's source text, in which commas and line breaks separate entries. */
export function splitEntries(source: string): string[] {
  return source.split(/[,\n]\s*/).filter(Boolean);
}

/** Maps each entry to true, and each other leading part of an entry to false. */
function buildPrefixIndex(source: string): Map<string, boolean> {
  const prefixIndex = new Map<string, boolean>();
  for (const entry of splitEntries(source)) {
    for (let end = entry.indexOf(' '); end >= 0; end = entry.indexOf(' ', end + 1)) {
      const prefix = entry.slice(0, end);
      if (!prefixIndex.has(prefix)) prefixIndex.set(prefix, false);
    }
    prefixIndex.set(entry, true);
    if (entry.endsWith('ie')) prefixIndex.set(toSingularKey(entry), true);
  }
  return prefixIndex;
}

function defineLexicon(source: string, matchesPlurals: boolean): Lexicon {
  // Built on first use, so that loading a vocabulary costs nothing at start-up.
  let prefixIndex: Map<string, boolean> | undefined;

  function matchAt(terms: readonly Term[], index: number): number {
    prefixIndex ??= buildPrefixIndex(source);
    let prefix = '';
    let matchLength = 0;
    for (let length = 1; ; length += 1) {
      const term = terms[index + length - 1];
      if (!term) return matchLength;
      const isPluralEntry =
        matchesPlurals && term.singular !== term.word && prefixIndex.get(prefix + term.singular);
      const isEntry = isPluralEntry || prefixIndex.get(prefix + term.word);
      if (isEntry === undefined) return matchLength;
      if (isEntry) matchLength = length;
      prefix += `${term.word} `;
    }
  }

  function findIndex(terms: readonly Term[]): number {
    return terms.findIndex((_, index) => matchAt(terms, index) > 0);
  }

  function countMatches(terms: readonly Term[]): number {
    let matchCount = 0;
    for (let index = 0; index < terms.length;) {
      const length = matchAt(terms, index);
      if (length > 0) matchCount += 1;
      index += length || 1;
    }
    return matchCount;
  }

  return {
    matchAt,
    findIndex,
    countMatches,
    has: (term) => term !== undefined && matchAt([term], 0) > 0,
    occursIn: (terms) => findIndex(terms) >= 0,
  };
}

/** Entries are lower case, without accents, apostrophes or hyphens. They match exactly. */
export function defineWords(source: string): Lexicon {
  return defineLexicon(source, false);
}

/** As `defineWords`, but an entry also matches its regular plural. */
export function defineNouns(source: string): Lexicon {
  return defineLexicon(source, true);
}
