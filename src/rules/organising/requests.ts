import type { OrganiseRequest } from '../../types/ai';
import type { Memory } from '../../types/memory';
import type { CurrentTime } from '../../types/time';
import { getDatePart } from '../time/calendar';
import { getToday } from '../time/zones';

const SAMPLE_TEXT = 'Buy bread and return the library books tomorrow at 4pm';

/** `today` is the day of capture, so that "tomorrow" keeps its meaning in a job that runs late. */
export function buildOrganiseRequest(memory: Memory): OrganiseRequest {
  return {
    rawText: memory.rawText,
    today: getDatePart(memory.capturedLocalTime),
    timezone: memory.capturedTimeZone,
  };
}

/** Builds the request that tests a provider. It holds no user text. */
export function buildSampleRequest(time: CurrentTime): OrganiseRequest {
  return { rawText: SAMPLE_TEXT, today: getToday(time), timezone: time.timeZone };
}
