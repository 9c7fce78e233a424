import { appendSentence, replaceOutdatedText } from '../../rules/corrections/annotateMemory';
import { applyChange, getChangedMemoryId } from '../../rules/corrections/applyChange';
import { parseCorrections } from '../../rules/corrections/parseCorrection';
import { listCancelOptions, listMoveOptions } from '../../rules/corrections/scheduleOptions';
import { listTickOptions } from '../../rules/corrections/tickOptions';
import { toLocalDateTime } from '../../rules/time/zones';
import type { CorrectionProposal, CorrectionStatement, EntryChange } from '../../types/correction';
import type { Undo } from '../../types/record';
import type { RecordEdit } from '../memories/recordEditor';
import { selectCompleteRecords } from '../storage/records';
import type { AskDependencies } from './dependencies';

const MAX_CANDIDATE_COUNT = 15;
const MAX_OPTION_COUNT = 4;

interface AppliedCorrection {
  undo: Undo;
  /** Whether a memory now holds all of the captured text, so that the draft can be discarded. */
  isTextStored: boolean;
}

export function createCorrectionService(dependencies: AskDependencies) {
  const { clock, database, drafts, editor, i18n, localisation, search, systemSettings } =
    dependencies;

  async function searchSubject(text: string) {
    const { concepts, hits } = await search.rankIndexedMemories(text, {
      filter: (document) => document.hasOpenEntries,
    });
    const memoryIds = hits.slice(0, MAX_CANDIDATE_COUNT).map((hit) => hit.id);
    const records = await database.read((connection) =>
      selectCompleteRecords(connection, memoryIds),
    );
    return { text, concepts, records };
  }

  async function matchStatement(statement: CorrectionStatement) {
    const time = clock.getCurrentTime();
    if (statement.action === 'tick') {
      const { concepts } = await search.rankIndexedMemories(statement.verb ?? '', {});
      const subjects = await Promise.all(statement.subjects.map(searchSubject));
      return listTickOptions(subjects, { text: statement.verb, concepts }, time);
    }
    const matches = await searchSubject(statement.subject);
    const options =
      statement.action === 'move'
        ? listMoveOptions(statement, matches, time)
        : listCancelOptions(statement, matches, time);
    return { options, hasOtherText: false };
  }

  /** Returns null for an ordinary note. It changes nothing, and uses the index as built so far. */
  async function proposeCorrection(text: string): Promise<CorrectionProposal | null> {
    const { now, timeZone } = clock.getCurrentTime();
    const { languageTag } = systemSettings.getLocale();
    for (const statement of parseCorrections(text, {
      now: toLocalDateTime(now, timeZone),
      languageTag,
    })) {
      const { options, hasOtherText } = await matchStatement(statement);
      if (options.length === 0) continue;
      return {
        sentence: statement.sentence,
        hasOtherText: hasOtherText || statement.hasOtherText,
        options: options.slice(0, MAX_OPTION_COUNT),
      };
    }
    return null;
  }

  /** Applies one of the proposal's options in a single transaction. */
  async function applyCorrection(
    proposal: CorrectionProposal,
    changes: EntryChange[],
  ): Promise<AppliedCorrection> {
    const wording = { t: i18n.t, dates: localisation.getDateFormatter() };
    const draft = await drafts.loadDraft();
    let isSentenceStored = false;

    const changeEdits = changes.map((change): RecordEdit => ({
      memoryId: getChangedMemoryId(change),
      transform: (record, context) =>
        replaceOutdatedText(applyChange(record, change, context), change, wording),
    }));
    const sentenceEdits = Array.from(
      new Set(changes.map(getChangedMemoryId)),
      (memoryId): RecordEdit => ({
        memoryId,
        transform(record) {
          // Text that is kept from the AI must not join a memory that can be sent.
          if (draft.keptFromAi && !record.memory.keptFromAi) return record;
          const annotated = appendSentence(record, proposal.sentence, wording);
          if (annotated) isSentenceStored = true;
          return annotated ?? record;
        },
      }),
    );
    const undo = await editor.editRecords([...changeEdits, ...sentenceEdits]);
    return { undo, isTextStored: isSentenceStored && !proposal.hasOtherText };
  }

  return { proposeCorrection, applyCorrection };
}
