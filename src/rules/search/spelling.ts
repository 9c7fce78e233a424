import SearchableMap from 'minisearch/SearchableMap';

const MAX_EDIT_DISTANCE = 2;
const CORRECTABLE_WORD = /^\p{L}{4,30}$/u;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function extractConsonants(word: string): string {
  return word.replace(/[aeiouy]/g, '').replace(/(.)\1/g, '$1');
}

/** Short words tolerate fewer edits, because their neighbours are usually different words. */
function isPlausibleTypo(word: string, candidate: string, editDistance: number): boolean {
  if (editDistance === 0) return false;
  // "tuner" and "planet" are not "tune" and "plane".
  if (word.length <= 6 && word.startsWith(candidate)) return false;
  if (editDistance === 1) return word.length >= 5 || candidate.length > word.length;
  if (word.length >= 9 || sortLetters(word) === sortLetters(candidate)) return true;
  return word.length >= 6 && extractConsonants(word) === extractConsonants(candidate);
}

/** Finds words by prefix or by a misspelling. A misspelling must have the right first letter. */
export function createSpellingDictionary() {
  const treesByInitial = new Map<string, SearchableMap<true>>();

  function addWord(word: string): void {
    const tree = treesByInitial.get(word.charAt(0)) ?? new SearchableMap<true>();
    treesByInitial.set(word.charAt(0), tree.set(word, true));
  }

  function removeWord(word: string): void {
    const tree = treesByInitial.get(word.charAt(0));
    tree?.delete(word);
    if (tree?.keys().next().done) treesByInitial.delete(word.charAt(0));
  }

  function listCompletions(prefix: string): string[] {
    return [...(treesByInitial.get(prefix.charAt(0))?.atPrefix(prefix).keys() ?? [])];
  }

  /** Returns the closest spelling first. */
  function listSimilarWords(word: string): string[] {
    const tree = treesByInitial.get(word.charAt(0));
    if (!tree || !CORRECTABLE_WORD.test(word)) return [];
    return [...tree.fuzzyGet(word, MAX_EDIT_DISTANCE)]
      .map(([candidate, [, editDistance]]) => ({ candidate, editDistance }))
      .filter(({ candidate, editDistance }) => isPlausibleTypo(word, candidate, editDistance))
      .sort((first, second) => first.editDistance - second.editDistance)
      .map(({ candidate }) => candidate);
  }

  return { addWord, removeWord, listCompletions, listSimilarWords };
}
