import { execFileSync } from 'node:child_process';
import { array, assert, constantFrom, nat, oneof, property, string } from 'fast-check';
import { MAX_LENGTH } from '../../../src/constants/limits';
import { checkReplyDates } from '../../../src/rules/reading/checkReplyDates';
import { findDateSpan } from '../../../src/rules/reading/findDateSpan';
import { findMentionedTime } from '../../../src/rules/reading/findMentionedTime';
import { readNote } from '../../../src/rules/reading/readNote';
import { splitShoppingText } from '../../../src/rules/reading/splitShoppingText';
import { parseRepeat } from '../../../src/rules/reminders/parseRepeat';
import { resolveProposedTime } from '../../../src/rules/time/proposedTime';
import { countCodePoints } from '../../../src/utils/text';
import { CONTEXT } from './support';

const WORDS =
  `buy|milk|and|,|.|\n|:|(|call|remind me to|every|other|day|week|month|year|hours|minutes|times a day|for|until|at|on|in|the|31st|February|May|next|last|Monday|tomorrow|tonight|half past|pm|0|29/2|12:30|no wait|before|ago|of|tbsp|whisk|birthday|constructor|😀`.split(
    '|',
  );
const noteText = oneof(
  { weight: 1, arbitrary: string({ unit: 'binary', maxLength: 200 }) },
  {
    weight: 5,
    arbitrary: array(oneof({ weight: 8, arbitrary: constantFrom(...WORDS) }, nat(12), nat(999)), {
      maxLength: 20,
      size: 'max',
    }).map((words) => words.join(' ')),
  },
);
const CAPTURE = {
  createdAt: `${CONTEXT.now}:00.000Z`,
  capturedLocalTime: CONTEXT.now,
  capturedTimeZone: 'UTC',
};

function checkAnyText(check) {
  assert(property(noteText, check), { seed: 20270107, numRuns: 250 });
}

test('no text makes a reading function throw', () => {
  checkAnyText((text) => {
    for (const readText of [readNote, findDateSpan, findMentionedTime, splitShoppingText]) {
      expect(() => readText(text, CONTEXT)).not.toThrow();
    }
  });
});

test('every reminder is in the future', () => {
  checkAnyText((text) => {
    for (const reminder of readNote(text, CONTEXT)?.reminders ?? []) {
      expect(Date.parse(resolveProposedTime(reminder, CAPTURE))).toBeGreaterThan(
        Date.parse(CAPTURE.createdAt),
      );
    }
  });
});

test('every repeat is one that the reminder engine accepts', () => {
  checkAnyText((text) => {
    const repeats = readNote(text, CONTEXT)?.reminders.flatMap(({ repeat }) => repeat ?? []) ?? [];
    expect(repeats.map(parseRepeat)).not.toContain(null);
  });
});

test('every title fits its limit', () => {
  checkAnyText((text) => {
    expect(countCodePoints(readNote(text, CONTEXT)?.title ?? '')).toBeLessThanOrEqual(
      MAX_LENGTH.title,
    );
  });
});

test("the reader's own result never needs correcting", () => {
  checkAnyText((text) => {
    const reading = readNote(text, CONTEXT);
    expect(reading && checkReplyDates(text, reading, CONTEXT).wasCorrected).toBeFalsy();
  });
});

// Each clock time falls in the daylight saving gap of one of these zones.
test.each(['Europe/London', 'America/New_York', 'Pacific/Auckland'])(
  'reads the same when TZ is %s',
  (timeZone) => {
    const inputs = [
      { text: 'ferry tomorrow at 1:30am', now: '2027-03-27T23:50', locale: 'en-GB' },
      { text: 'ferry March 14 at 2:30am', now: '2027-03-14T02:10', locale: 'en-US' },
      { text: 'ferry in 2 hours', now: '2027-09-26T00:30', locale: 'en-NZ' },
    ];
    const output = execFileSync(process.execPath, ['--import', 'tsx', 'scripts/understand.ts'], {
      input: inputs.map((input) => JSON.stringify(input)).join('\n'),
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });
    expect(
      output
        .trim()
        .split('\n')
        .flatMap((line) => JSON.parse(line).reminders),
    ).toEqual([
      { date: '2027-03-28', time: '01:30', repeat: null },
      { date: '2027-03-14', time: '02:30', repeat: null },
      { date: '2027-09-26', time: '02:30', repeat: null },
    ]);
  },
);
