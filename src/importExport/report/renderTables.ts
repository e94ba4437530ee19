import { toSubstanceKey } from '@/domain/dose';
import { groupByKey } from '@/domain/groupByKey';
import { describeSites } from '@/domain/map/sites';
import type { Session } from '@/domain/records/session';
import { getSessionDate, getSessionDose, getSessionTitle } from '@/domain/session';
import type { Tables } from '@/store/tables';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { describeDose } from '@/strings/doseDescriptions';
import { AREA_LABELS, ROUTE_LABELS } from '@/strings/labels';

import { html, type Html } from './html';

export interface TableContext {
  treatmentTypes: Tables['treatmentTypes'];
  formatter: Formatter;
  includesNotes: boolean;
}

function describeDate(session: Session, formatter: Formatter): string {
  return formatter.formatDate(getSessionDate(session));
}

function describeSessionDose(session: Session, formatter: Formatter): string {
  const dose = getSessionDose(session);
  return dose ? describeDose(dose, formatter) : '';
}

/** The title, over the substance and type where they add something. */
// prettier-ignore
function renderName(session: Session, { treatmentTypes }: TableContext): Html {
  const type = treatmentTypes.getById(session.treatmentTypeId);
  const title = getSessionTitle(session, type);
  const details = [session.substance, type?.name].filter((name) => name !== title);
  return html`<div class="strong">${title}</div><div class="secondary">${joinCaption(...details)}</div>`;
}

// prettier-ignore
function renderTable(columns: Record<string, number>, rowGroups: readonly Html[]): Html {
  const headers = Object.entries(columns).map(([label, widthPercent]) =>
    html`<th style="width:${widthPercent}%">${label}</th>`);
  return html`<table><thead><tr>${headers}</tr></thead>${rowGroups}</table>`;
}

function getTreatmentKey({ treatmentTypeId, productName = '', substance = '' }: Session): string {
  return [treatmentTypeId, productName, substance].map(toSubstanceKey).join('\n');
}

/** One row per treatment, in the order of the types, which puts injectables first. */
// prettier-ignore
export function renderSummaryTable(sessions: readonly Session[], context: TableContext): Html {
  const { formatter } = context;
  const sessionsByType = context.treatmentTypes.records.flatMap(({ id }) =>
    sessions.filter(({ treatmentTypeId }) => treatmentTypeId === id));
  const rows = [...groupByKey(sessionsByType, getTreatmentKey).values()].map((group) => {
    const [first] = group;
    const last = group.at(-1) ?? first;
    const batches = new Set(group.flatMap(({ batch }) => batch ?? []));
    return html`<tbody><tr>
      <td>${renderName(last, context)}</td>
      <td>${formatter.formatNumber(group.length)}</td>
      <td>${describeDate(first, formatter)}<div class="strong">${describeSessionDose(first, formatter)}</div></td>
      <td>${describeDate(last, formatter)}<div class="strong">${describeSessionDose(last, formatter)}</div></td>
      <td>${[...batches].join(', ')}</td>
    </tr></tbody>`;
  });
  return renderTable({ Treatment: 31, Sessions: 11, First: 19, Latest: 19, Batches: 20 }, rows);
}

/** Daily skincare would fill dozens of pages with rows that say no more than the summary does. */
function isRoutineSkincare(session: Session, { treatmentTypes, includesNotes }: TableContext) {
  const { treatmentTypeId, dose, batch, clinic, notes, points, sideEffects } = session;
  const hasDetails =
    dose || batch || clinic || points.length || sideEffects?.length || (includesNotes && notes);
  return treatmentTypes.getById(treatmentTypeId)?.category === 'topical' && !hasDetails;
}

// prettier-ignore
export function renderSessionTable(sessions: readonly Session[], context: TableContext): Html {
  const { formatter, includesNotes } = context;
  const listedSessions = sessions.filter((session) => !isRoutineSkincare(session, context));
  const unlistedCount = sessions.length - listedSessions.length;
  const rows = listedSessions.map((session) => {
    const { durationMinutes, needleDepthMm, route, sideEffects = [], clinic, points } = session;
    const technique = joinCaption(
      route && ROUTE_LABELS[route],
      needleDepthMm !== undefined && `${formatter.formatNumber(needleDepthMm)} mm deep`,
      durationMinutes !== undefined && formatter.formatMinutes(durationMinutes),
    );
    const remarks = joinCaption(
      clinic && `Clinic: ${clinic}`,
      sideEffects.length > 0 && `Side effects: ${sideEffects.join(', ')}`,
      includesNotes && session.notes,
    );
    return html`<tbody><tr>
      <td>${describeDate(session, formatter)}<div class="secondary">${formatter.formatTime(session.occurredAt, session.utcOffsetMinutes)}</div></td>
      <td>${renderName(session, context)}</td>
      <td><div class="strong">${describeSessionDose(session, formatter)}</div><div class="secondary">${technique}</div></td>
      <td>${session.batch}</td>
      <td>${describeSites(points) || AREA_LABELS[session.area]}</td>
    </tr>${remarks && html`<tr><td></td><td colspan="4" class="notes">${remarks}</td></tr>`}</tbody>`;
  });
  return html`
    ${unlistedCount > 0 && html`<p class="secondary">Counted under Treatments but not listed: ${formatter.formatCount(unlistedCount, 'topical session')} with no further details.</p>`}
    ${rows.length > 0 && renderTable({ Date: 14, Treatment: 28, Dose: 22, Batch: 14, Site: 22 }, rows)}`;
}
