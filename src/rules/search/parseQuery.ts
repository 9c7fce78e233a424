import type { Concept, WordKind } from '../../types/search';
import { listAlternatives } from './alternatives';
import { AMBIGUOUS_TOPICS } from './data/generalWords';
import { toNameMarker } from './markers';
import { correctSpelling, segmentWords } from './segmentQuery';
import type { Lexicon } from './segmentQuery';
import { extractQueryWords, extractTerms, isStopWord, toTerm } from './words';

const MAX_WORD_COUNT = 60;
const MIN_PREFIX_LENGTH = 2;
/** A name in fewer memories identifies them as well as a topic does. */
const MIN_PERSON_DOCUMENT_COUNT = 3;
const MIN_CAPITALISED_FRACTION = 0.2;
const POSSESSIVE = /[\p{L}\p{M}]{1,30}['’]s\b/giu;
const HIRAGANA = /^[\u3041-\u309f]+$/;
const OBJECT_PREPOSITION = /^(?:for|of|on|to)(?: (?:the|my|our|a))?$/;
const AMBIGUOUS_TERMS = extractTerms(AMBIGUOUS_TOPICS);

interface Phrase {
  words: string[];
  kind: WordKind;
  isKnown: boolean;
  /** The stop words between the previous phrase and this one. */
  precedingText: string;
}

function isFrequentName(word: string, { index }: Lexicon): boolean {
  const documentCount = index.countDocumentsWith(word);
  const capitalisedCount = index.countDocumentsWith(toNameMarker(word));
  return (
    documentCount >= MIN_PERSON_DOCUMENT_COUNT &&
    capitalisedCount >= documentCount * MIN_CAPITALISED_FRACTION
  );
}

function classifyWords(words: string[], lexicon: Lexicon): Pick<Phrase, 'kind' | 'isKnown'> {
  const joinedWord = words.join('');
  const entry = lexicon.vocabulary.findEntry(words) ?? lexicon.vocabulary.findEntry([joinedWord]);
  if (entry) return { kind: entry.kind, isKnown: true };
  // Hiragana mostly spells inflections, and a stop word is kept only as a possible prefix.
  if (HIRAGANA.test(joinedWord) || isStopWord(joinedWord)) {
    return { kind: 'modifier', isKnown: false };
  }
  return { kind: isFrequentName(joinedWord, lexicon) ? 'person' : 'topic', isKnown: false };
}

function listPhrases(segments: string[][], endsWithPrefix: boolean, lexicon: Lexicon): Phrase[] {
  const phrases: Phrase[] = [];
  let stopWords: string[] = [];
  for (const words of segments) {
    const isPrefix = endsWithPrefix && words === segments.at(-1);
    if (isStopWord(words.join(' ')) && !isPrefix) {
      stopWords.push(...words);
    } else {
      phrases.push({ words, ...classifyWords(words, lexicon), precedingText: stopWords.join(' ') });
      stopWords = [];
    }
  }
  return phrases;
}

/** In "the dog's microchip" the owner is no topic, because the note may call the dog by name. */
function markOwners(phrases: Phrase[], text: string): Phrase[] {
  const owners = new Set(text.match(POSSESSIVE)?.flatMap(extractQueryWords));
  return phrases.map((phrase, index) => {
    const ownedPhrase = phrases.slice(index + 1).find(({ kind }) => kind !== 'modifier');
    const ownsTopic =
      owners.has(phrase.words.join(' ')) &&
      ownedPhrase?.kind === 'topic' &&
      ownedPhrase.precedingText === '';
    return ownsTopic ? { ...phrase, kind: 'person' } : phrase;
  });
}

function isKnownTopic(phrase: Phrase | undefined): phrase is Phrase {
  return phrase?.kind === 'topic' && phrase.isKnown;
}

/** True for both words of "car insurance", and for the first of "ski gloves" or "key to the shed". */
function isCompoundPart(phrases: Phrase[], index: number): boolean {
  const phrase = phrases[index];
  const nextPhrase = phrases[index + 1];
  if (!isKnownTopic(phrase)) return false;
  const followsTopic = isKnownTopic(phrases[index - 1]) && phrase.precedingText === '';
  if (followsTopic && AMBIGUOUS_TERMS.has(toTerm(phrase.words.join('')))) return true;
  if (!isKnownTopic(nextPhrase)) return false;
  return nextPhrase.precedingText === '' || OBJECT_PREPOSITION.test(nextPhrase.precedingText);
}

/** Only the most specific kind of word in a query decides whether a document matches. */
function chooseRole({ kind }: Phrase, index: number, phrases: Phrase[]): Concept['role'] {
  const kinds = new Set(phrases.map((phrase) => phrase.kind));
  if (kinds.has('topic')) {
    if (kind !== 'topic') return 'optional';
    // Without stop words the query may be a list of keywords, such as "milk bread".
    const isSentence = phrases.some((phrase) => phrase.precedingText !== '');
    return isSentence && isCompoundPart(phrases, index) ? 'partial' : 'sufficient';
  }
  if (kind === 'modifier') return kinds.size === 1 ? 'sufficient' : 'optional';
  return kinds.has('person') && kinds.has('attribute') ? 'partial' : 'sufficient';
}

export function parseQuery(text: string, isTyping: boolean, lexicon: Lexicon): Concept[] {
  const typedWords = extractQueryWords(text).slice(0, MAX_WORD_COUNT);
  const lastWord = typedWords.at(-1) ?? '';
  const endsWithPrefix =
    isTyping &&
    lastWord.length >= MIN_PREFIX_LENGTH &&
    /[\p{L}\p{N}]$/u.test(text) &&
    lexicon.index.listCompletions(lastWord).length > 0;
  const words = typedWords.map((word) =>
    endsWithPrefix && word === lastWord ? word : correctSpelling(word, lexicon),
  );
  const segments = segmentWords(words, lexicon);
  const phrases = markOwners(listPhrases(segments, endsWithPrefix, lexicon), text);
  return phrases.map((phrase, index) => ({
    kind: phrase.kind,
    isKnown: phrase.isKnown,
    role: chooseRole(phrase, index, phrases),
    alternatives: listAlternatives(
      phrase.words,
      endsWithPrefix && phrase === phrases.at(-1),
      lexicon,
    ),
  }));
}
