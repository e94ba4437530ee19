import type { Measurement } from '@/domain/records/measurement';
import type { Session } from '@/domain/records/session';
import { commitImport } from '@/importExport/import/importActions';
import { listCsvRows } from '@/importExport/import/listCsvRows';
import { detectColumns, parseCsv } from '@/importExport/import/parseCsv';
import { planImport, type ImportPreview } from '@/importExport/import/planImport';
import type { Answers } from '@/importExport/import/questions';
import type { SourceRow } from '@/importExport/import/SourceRow';
import type { AppContext } from '@/store/AppContext';

import { createTestContext } from './createTestContext';

export function readCsv(text: string): SourceRow[] {
  const table = parseCsv(text);
  return listCsvRows(table, detectColumns(table));
}

interface PreviewOptions {
  answers?: Answers;
  context?: AppContext;
}

/** Accepts the suggested type of each new name. Throws on any other open question. */
export async function previewRows(
  rows: readonly SourceRow[],
  { answers, context }: PreviewOptions = {},
): Promise<ImportPreview & { sessions: Session[]; measurements: Measurement[] }> {
  const appContext = context ?? (await createTestContext());
  const { questions } = await planImport(appContext, rows, {});
  const suggestions = questions.flatMap((question) =>
    question.kind === 'treatmentType' ? [[question.id, question.suggestedTypeId] as const] : [],
  );
  const { preview } = await planImport(appContext, rows, {
    ...Object.fromEntries(suggestions),
    ...answers,
  });
  if (!preview) throw new Error(`Open questions among ${questions.map(({ id }) => id).join(', ')}`);
  const records = preview.newRows.map(({ record }) => record);
  return {
    ...preview,
    sessions: records.flatMap((record) => (record.kind === 'session' ? record.session : [])),
    measurements: records.flatMap((record) =>
      record.kind === 'session' ? [] : record.measurement,
    ),
  };
}

export function previewCsv(text: string, options?: PreviewOptions) {
  return previewRows(readCsv(text), options);
}

/** Returns the import's ID. */
export async function importCsv(context: AppContext, text: string): Promise<string> {
  const preview = await previewCsv(text, { context });
  await commitImport(context, preview, preview.newRows);
  return preview.importId;
}
