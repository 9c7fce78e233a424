import { appendSentence, replaceOutdatedText } from '../../rules/corrections/annotateMemory';
import { applyChange, getChangedMemoryId } from '../../rules/corrections/applyChange';
import { describeChanges } from '../../rules/corrections/describeChanges';
import { parseCorrections } from '../../rules/corrections/parseCorrection';
import { listCancelOptions, listMoveOptions } from '../../rules/corrections/scheduleOptions';
import { listRemovalOptions, listTickOptions } from '../../rules/corrections/tickOptions';
import type { CorrectionProposal, CorrectionStatement, EntryChange } from '../../types/correction';
import type { MemoryRecord, Undo } from '../../types/record';
import { groupBy } from '../../utils/collections';
import type { RecordEdit } from '../memories/recordEditor';
import { selectCondensedRecords } from '../storage/records';
import type { AskDependencies } from './dependencies';
import { getReadingContext } from '../readingContext';

const MAX_CANDIDATE_COUNT = 15;
const MAX_OPTION_COUNT = 4;

interface AppliedCorrection {
  undo: Undo;
  /** Whether a memory now holds all of the captured text, so that the draft can be discarded. */
  isTextStored: boolean;
}

export function createCorrectionService(dependencies: AskDependencies) {
  const { clock, database, drafts, editor, i18n, localisation, search } = dependencies;

  async function searchSubject(text: string) {
    const { concepts, hits } = await search.rankIndexedMemories(text, {
      filter: (document) => document.hasOpenEntries,
    });
    const memoryIds = hits.slice(0, MAX_CANDIDATE_COUNT).map((hit) => hit.id);
    const records = await database.read((connection) =>
      selectCondensedRecords(connection, memoryIds),
    );
    return { text, concepts, records };
  }

  async function matchStatement(statement: CorrectionStatement) {
    const time = clock.getCurrentTime();
    if ('subjects' in statement) {
      const subjects = await Promise.all(statement.subjects.map(searchSubject));
      if (statement.action === 'remove') return listRemovalOptions(subjects, time);
      const { concepts } = await search.rankIndexedMemories(statement.verb ?? '', {});
      return listTickOptions(subjects, { text: statement.verb, concepts }, time);
    }
    const matches = await searchSubject(statement.subject);
    const options =
      statement.action === 'cancel'
        ? listCancelOptions(statement, matches, time)
        : listMoveOptions(statement, matches, time);
    return { options, hasOtherText: false };
  }

  /** Returns null for an ordinary note. It changes nothing, and uses the index as built so far. */
  async function proposeCorrection(text: string): Promise<CorrectionProposal | null> {
    for (const statement of parseCorrections(text, getReadingContext(dependencies))) {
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

    function annotateRecord(record: MemoryRecord, recordChanges: EntryChange[]) {
      // Text that is kept from the AI must not join a memory that can be sent.
      const isWithheld = draft.keptFromAi && !record.memory.keptFromAi;
      const updated = recordChanges.reduce((current, change) => {
        const result = isWithheld
          ? i18n.t('corrections.withheldResult')
          : describeChanges([change], wording).result;
        return replaceOutdatedText(current, change, result, wording);
      }, record);
      if (isWithheld) return updated;
      const withSentence = appendSentence(updated, proposal.sentence, wording);
      if (withSentence) isSentenceStored = true;
      return withSentence ?? updated;
    }

    const edits = Array.from(
      groupBy(changes, getChangedMemoryId),
      ([memoryId, recordChanges]): RecordEdit => ({
        memoryId,
        transform(record, context) {
          const changed = recordChanges.reduce(
            (current, change) => applyChange(current, change, context),
            record,
          );
          return annotateRecord(changed, recordChanges);
        },
      }),
    );
    const undo = await editor.editRecords(edits);
    return { undo, isTextStored: isSentenceStored && !proposal.hasOtherText };
  }

  return { proposeCorrection, applyCorrection };
}
