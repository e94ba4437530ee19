import type { TreatmentType } from '@/domain/records/treatmentType';
import type { AppContext } from '@/store/AppContext';

import { assertNotAborted, type TaskOptions } from '../TaskOptions';

import { createDuplicateDetector, type DuplicateKind } from './createDuplicateDetector';
import { createRecordReader, type ImportedRecord } from './createRecordReader';
import type { Answers, AskQuestion, Question } from './questions';
import { RowError, type Rejection, type SourceRow } from './SourceRow';

const PROGRESS_ROW_INTERVAL = 250;

export interface AcceptedRow {
  row: SourceRow;
  record: ImportedRecord;
  duplicate?: DuplicateKind;
}

export interface RejectedRow extends Rejection {
  row: SourceRow;
}

export interface ImportPreview {
  importId: string;
  newRows: AcceptedRow[];
  duplicateRows: AcceptedRow[];
  rejectedRows: RejectedRow[];
  /** Custom types that the input defines and the app lacks. */
  newTypes: TreatmentType[];
}

export interface ImportPlan {
  /** Every question that the rows raise, answered or not. */
  questions: Question[];
  /** Absent while a question has no answer. */
  preview?: ImportPreview;
}

/** Reads every row and changes nothing. */
export async function planImport(
  context: AppContext,
  rows: readonly SourceRow[],
  answers: Answers,
  { signal, onProgress }: TaskOptions = {},
): Promise<ImportPlan> {
  const questionsById = new Map<string, Question>();
  const ask: AskQuestion = (question, provisionalAnswer) => {
    if (!questionsById.has(question.id)) questionsById.set(question.id, question);
    return (answers[question.id] ?? provisionalAnswer) as typeof provisionalAnswer;
  };
  const importId = context.services.idGenerator.createId();
  const { readRecord, newTypes } = createRecordReader(context, rows, importId, ask);
  // The reader has passed over every row, and the detector passes over every stored record.
  await onProgress?.(0);
  const findDuplicate = createDuplicateDetector(context.store.getState());
  const preview: ImportPreview = {
    importId,
    newRows: [],
    duplicateRows: [],
    rejectedRows: [],
    newTypes,
  };

  function addRow(row: SourceRow): void {
    try {
      const record = readRecord(row);
      const duplicate = findDuplicate(record, row);
      (duplicate ? preview.duplicateRows : preview.newRows).push({ row, record, duplicate });
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      preview.rejectedRows.push({ row, reason: error.reason, value: error.value });
    }
  }

  for (let startIndex = 0; startIndex < rows.length; startIndex += PROGRESS_ROW_INTERVAL) {
    await onProgress?.(startIndex / rows.length);
    assertNotAborted(signal);
    rows.slice(startIndex, startIndex + PROGRESS_ROW_INTERVAL).forEach(addRow);
  }

  const questions = [...questionsById.values()];
  return questions.every(({ id }) => answers[id]) ? { questions, preview } : { questions };
}
