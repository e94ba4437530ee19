import { toLocalDate } from '@/domain/localDate';
import type { LocalDate } from '@/domain/records/fields';
import type { Photo } from '@/domain/records/photo';
import type { Session } from '@/domain/records/session';
import type { Tables } from '@/store/tables';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { AREA_LABELS, PHOTO_KIND_LABELS } from '@/strings/labels';

import { html, type Html } from './html';
import { renderMaps } from './renderMaps';
import { renderSessionTable, renderSummaryTable } from './renderTables';
import type { ReportOptions } from './reportContents';
import { REPORT_STYLES } from './reportStyles';

export interface EmbeddedPhoto {
  photo: Photo;
  jpegBase64: string;
}

interface Report {
  options: ReportOptions;
  /** Oldest first. */
  sessions: readonly Session[];
  /** How many sessions of the period `options.excludedTypeIds` leaves out. */
  excludedSessionCount: number;
  photos: readonly EmbeddedPhoto[];
  treatmentTypes: Tables['treatmentTypes'];
  today: LocalDate;
}

// prettier-ignore
function renderPhotos({ photos, sessions }: Report, formatter: Formatter): Html | false {
  const totalCount = sessions.reduce((count, session) => count + session.photos.length, 0);
  const figures = photos.map(({ photo, jpegBase64 }) => {
    const date = formatter.formatDate(toLocalDate(photo.takenAt));
    return html`<figure><img src="data:image/jpeg;base64,${jpegBase64}" alt=""><figcaption>${joinCaption(date, PHOTO_KIND_LABELS[photo.kind], AREA_LABELS[photo.area])}</figcaption></figure>`;
  });
  return photos.length > 0 && html`<section>
    <h2>Photos</h2>
    ${photos.length < totalCount && html`<p class="secondary">${photos.length} of the ${totalCount} photos in this period.</p>`}
    ${figures}
  </section>`;
}

/** A self-contained document. Its content security policy forbids scripts and requests. */
// prettier-ignore
export function renderReport(report: Report, formatter: Formatter): string {
  const { options, sessions, treatmentTypes, excludedSessionCount, today } = report;
  const { formatDate, formatCount } = formatter;
  const context = { treatmentTypes, formatter, includesNotes: options.includesNotes };
  const period = `${formatDate(options.startDate)} to ${formatDate(options.endDate)}`;
  return html`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'; img-src data:">
  <title>Treatment record</title>
  ${REPORT_STYLES}
</head>
<body>
  <header>
    <div class="overline">Stipple · Created ${formatDate(today)}</div>
    <h1>Treatment record</h1>
    <p class="period">${joinCaption(period, formatCount(sessions.length, 'session'))}</p>
    <p class="secondary">Entered by the patient and not verified. Recordkeeping only, not medical advice.
      ${excludedSessionCount > 0 && 'It covers selected treatments only.'}</p>
  </header>
  <h2>Treatments</h2>
  ${renderSummaryTable(sessions, context)}
  ${renderMaps(sessions.flatMap(({ points }) => points), formatter)}
  <h2>Sessions, newest first</h2>
  ${renderSessionTable([...sessions].reverse(), context)}
  ${renderPhotos(report, formatter)}
</body>
</html>`.text;
}
