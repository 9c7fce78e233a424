import type { DictationProblem } from '../../types/speech';

/** Joins a recognised segment to the preceding text with a single space where one is needed. */
export function appendSegment(text: string, segment: string): string {
  const trimmedSegment = segment.trim();
  const needsSpace = trimmedSegment !== '' && /\S$/.test(text);
  return needsSpace ? `${text} ${trimmedSegment}` : text + trimmedSegment;
}

/** Maps a recogniser error code to a problem. Returns null for errors that need no message. */
export function classifySpeechError(code: string, isStopping: boolean): DictationProblem | null {
  switch (code) {
    case 'aborted':
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'client':
      // Android reports `client` for an ordinary stop.
      return isStopping ? null : 'interrupted';
    case 'not-allowed':
      return 'permissionDenied';
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'unavailable';
    case 'network':
      return 'network';
    default:
      return 'interrupted';
  }
}
