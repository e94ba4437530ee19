import { useState } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import { waitForRender } from '@/components/ui/waitForRender';
import { useAppContext } from '@/hooks/useAppContext';
import { useTask } from '@/hooks/useTask';
import type { ColumnMapping } from '@/importExport/import/columns';
import { commitImport, countRecords, type RecordCounts } from '@/importExport/import/importActions';
import { listCsvRows } from '@/importExport/import/listCsvRows';
import { listNoteRows } from '@/importExport/import/listNoteRows';
import { detectColumns, parseCsv, type CsvTable } from '@/importExport/import/parseCsv';
import { planImport, type AcceptedRow, type ImportPreview } from '@/importExport/import/planImport';
import type { Answers, Question } from '@/importExport/import/questions';
import { readImportFile } from '@/importExport/import/readImportFile';
import type { SourceRow } from '@/importExport/import/SourceRow';
import { TaskCancelledError } from '@/importExport/TaskOptions';
import type { Problem } from '@/strings/Problem';

import { describeImportError } from './importMessages';

interface CsvFile {
  fileName: string;
  table: CsvTable;
  mapping: ColumnMapping;
}

type Step =
  | { name: 'source' | 'input'; problem?: Problem }
  | { name: 'reading' }
  | { name: 'questions'; rows: readonly SourceRow[]; questions: Question[] }
  | { name: 'preview'; rows: readonly SourceRow[]; questions: Question[]; preview: ImportPreview }
  | { name: 'done'; importId: string; counts: RecordCounts };

function listSuggestedAnswers(questions: readonly Question[]): Answers {
  return Object.fromEntries(
    questions.flatMap((question) =>
      question.kind === 'treatmentType' ? [[question.id, question.suggestedTypeId]] : [],
    ),
  );
}

/** The `input` step shows the columns of `csvFile`, or without one the notes. */
export function useImportFlow() {
  const context = useAppContext();
  const { fileExchange } = context.services;
  const task = useTask();
  const [step, setStep] = useState<Step>({ name: 'source' });
  const [csvFile, setCsvFile] = useState<CsvFile>();
  const [notesText, setNotesText] = useState('');
  const [answers, setAnswers] = useState<Answers>({});

  function openInput(file: CsvFile | undefined): void {
    setCsvFile(file);
    setAnswers({});
    setStep({ name: 'input' });
  }

  async function chooseFile(): Promise<void> {
    try {
      // Providers disagree on the MIME type of a CSV file, so the picker shows every file.
      const file = await fileExchange.pickFile();
      if (!file) return;
      const table = parseCsv(readImportFile(fileExchange, file));
      openInput({ fileName: file.name, table, mapping: detectColumns(table) });
    } catch (error) {
      setStep({ name: 'source', problem: describeImportError(error) });
    }
  }

  async function readRows(
    listRows: () => readonly SourceRow[],
    knownAnswers: Answers,
  ): Promise<void> {
    const options = task.start();
    setStep({ name: 'reading' });
    await waitForRender();
    try {
      const rows = listRows();
      const { questions, preview } = await planImport(context, rows, knownAnswers, options);
      setAnswers({ ...listSuggestedAnswers(questions), ...answers });
      setStep(
        preview
          ? { name: 'preview', rows, questions, preview }
          : { name: 'questions', rows, questions },
      );
    } catch (error) {
      setStep({
        name: 'input',
        problem: options.signal?.aborted ? undefined : describeImportError(error),
      });
    }
  }

  /** The input may have changed, so earlier answers are only preselected and shown again. */
  function submitInput(): Promise<void> {
    return readRows(
      () => (csvFile ? listCsvRows(csvFile.table, csvFile.mapping) : listNoteRows(notesText)),
      {},
    );
  }

  async function importRows(preview: ImportPreview, rows: readonly AcceptedRow[]): Promise<void> {
    const options = task.start();
    await waitForRender();
    try {
      await commitImport(context, preview, rows, options);
    } catch (error) {
      if (error instanceof TaskCancelledError) return;
      throw error;
    }
    playHaptic('success');
    setStep({ name: 'done', importId: preview.importId, counts: countRecords(rows) });
  }

  function goBack(): void {
    if (step.name === 'preview' && step.questions.length > 0) {
      setStep({ name: 'questions', rows: step.rows, questions: step.questions });
    } else {
      setStep({ name: step.name === 'input' ? 'source' : 'input' });
    }
  }

  return {
    step,
    task,
    csvFile,
    notesText,
    answers,
    setNotesText,
    setAnswers,
    setMapping: (mapping: ColumnMapping) => setCsvFile((file) => file && { ...file, mapping }),
    chooseFile,
    openNotes: () => openInput(undefined),
    submitInput,
    submitAnswers: (rows: readonly SourceRow[]) => readRows(() => rows, answers),
    importRows,
    goBack,
  };
}
