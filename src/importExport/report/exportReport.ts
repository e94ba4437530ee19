import { base64 } from '@scure/base';

import { toLocalDate } from '@/domain/localDate';
import type { FileType } from '@/services/fileExchange/FileExchange';
import type { AppContext } from '@/store/AppContext';
import { createFormatter } from '@/strings/createFormatter';

import { assertNotAborted, type TaskOptions } from '../TaskOptions';
import { writeExportFile, type ExportFile } from '../export/writeExportFile';

import { renderReport, type EmbeddedPhoto } from './renderReport';
import {
  listPhotos,
  MAX_REPORT_PHOTO_COUNT,
  selectReportSessions,
  selectPeriodSessions,
  type ReportOptions,
} from './reportContents';

const PDF_FILE_TYPE: FileType = {
  mimeType: 'application/pdf',
  uniformTypeIdentifier: 'com.adobe.pdf',
};
const LETTER_PAPER_REGION = /-(?:US|CA|MX|PH)\b/;
/** The printer reports no progress, so it takes the rest of the bar. */
const PHOTO_PROGRESS_SHARE = 0.6;

/** Prints the report to a temporary file that the caller owns. A missing photo is left out. */
export async function exportReport(
  { services, store }: AppContext,
  options: ReportOptions,
  { signal, onProgress }: TaskOptions = {},
): Promise<ExportFile> {
  const tables = store.getState();
  const sessions = selectReportSessions(tables, options);
  const chosenPhotos = options.includesPhotos
    ? listPhotos(sessions).slice(-MAX_REPORT_PHOTO_COUNT)
    : [];
  const photos: EmbeddedPhoto[] = [];
  for (const [index, photo] of chosenPhotos.entries()) {
    await onProgress?.((PHOTO_PROGRESS_SHARE * index) / chosenPhotos.length);
    assertNotAborted(signal);
    const bytes = await services.photoFiles.readBytes(photo.filePath, 'full');
    if (bytes) photos.push({ photo, jpegBase64: base64.encode(bytes) });
  }
  await onProgress?.(PHOTO_PROGRESS_SHARE);

  const preferences = services.locale.getPreferences();
  const today = toLocalDate(services.clock.getNow());
  const excludedSessionCount =
    selectPeriodSessions(tables, options.startDate, options.endDate).length - sessions.length;
  const document = renderReport(
    {
      options,
      sessions,
      excludedSessionCount,
      photos,
      treatmentTypes: tables.treatmentTypes,
      today,
    },
    createFormatter(preferences),
  );
  const paperSize = LETTER_PAPER_REGION.test(preferences.languageTag) ? 'letter' : 'a4';
  const pdfBytes = await services.pdfPrinter.printPdf(document, paperSize);
  assertNotAborted(signal);

  const file = { name: `stipple-report-${today}.pdf`, type: PDF_FILE_TYPE };
  return writeExportFile(services.fileExchange, file, (writeBytes) => writeBytes(pdfBytes));
}
