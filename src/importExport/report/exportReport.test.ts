import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import type { Session } from '@/domain/records/session';
import { createTestContext } from '@tests/support/createTestContext';
import { buildPhoto, writePhotoFiles } from '@tests/support/photoFixtures';
import { buildSession } from '@tests/support/records';

import { exportReport } from './exportReport';
import type { ReportOptions } from './reportContents';

async function printReport(sessions: Session[], options?: Partial<ReportOptions>): Promise<string> {
  const context = await createTestContext({ sessions });
  await writePhotoFiles(context.services.photoFiles, ['stored.jpg']);
  await exportReport(context, {
    startDate: '2027-01-01',
    endDate: '2027-01-11',
    excludedTypeIds: [],
    includesNotes: true,
    includesPhotos: false,
    ...options,
  });
  return context.services.pdfPrinter.getPrintedDocuments().join('');
}

test('a session appears with its dose and batch', async () => {
  const document = await printReport([
    buildSession({ substance: 'BPC-157', dose: 0.25, batch: 'L42' }),
  ]);
  expect(document).toMatch(/BPC-157.*0\.25 mg.*L42/s);
});

test('user text is escaped in every field', async () => {
  const text = '<i>x</i>';
  const document = await printReport([
    buildSession({
      substance: text,
      productName: text,
      batch: text,
      clinic: text,
      notes: text,
      sideEffects: [text],
      dose: 1,
      doseBasis: { kind: 'component', substance: text },
      points: [{ id: 'point', view: 'face', x: 0.5, y: 0.3, label: text }],
    }),
  ]);
  expect(document).toContain('&#60;i&#62;x');
  expect(document).not.toContain('<i>');
});

test('the range follows the day on which a session happened', async () => {
  const occurredAt = Date.parse('2027-01-01T02:00Z');
  const document = await printReport([
    buildSession({ id: 'west', substance: 'West', occurredAt, utcOffsetMinutes: -300 }),
    buildSession({ id: 'east', substance: 'East', occurredAt, utcOffsetMinutes: 60 }),
  ]);
  expect([document.includes('West'), document.includes('East')]).toEqual([false, true]);
});

test('a report without some treatments says so', async () => {
  const document = await printReport([buildSession({ substance: 'BPC-157' })], {
    excludedTypeIds: [BUILTIN_TYPES.peptide.id],
  });
  expect(document).not.toContain('BPC-157');
  expect(document).toContain('selected treatments only');
});

test('a topical session is listed only when it has details', async () => {
  const treatmentTypeId = BUILTIN_TYPES.topical.id;
  const document = await printReport([
    buildSession({ id: 'plain', treatmentTypeId }),
    buildSession({ id: 'detailed', treatmentTypeId, sideEffects: ['Peeling'] }),
  ]);
  expect(document).toMatch(/not listed: 1 topical session.*Peeling/s);
});

test('notes can be left out', async () => {
  expect(
    await printReport([buildSession({ notes: 'private' })], { includesNotes: false }),
  ).not.toContain('private');
});

test('only a view with points gets a map', async () => {
  const document = await printReport([
    buildSession({ points: [{ id: 'point', view: 'face', x: 0.5, y: 0.3 }] }),
  ]);
  expect(document.match(/<svg/g)).toHaveLength(1);
});

describe('photos', () => {
  const sessions = [buildSession({ photos: [buildPhoto('stored'), buildPhoto('missing')] })];

  test('are left out unless chosen', async () => {
    expect(await printReport(sessions)).not.toContain('<img');
  });

  test('are embedded when their file exists', async () => {
    const document = await printReport(sessions, { includesPhotos: true });
    expect(document.match(/<img src="[^"]*"/g)).toEqual(['<img src="data:image/jpeg;base64,/9g="']);
  });
});
