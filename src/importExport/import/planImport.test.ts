import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { toTimestamp } from '@/domain/localDate';
import { describeSites } from '@/domain/map/sites';
import { createTestContext } from '@tests/support/createTestContext';
import { previewCsv, readCsv } from '@tests/support/importFixtures';
import { buildSession } from '@tests/support/records';

import { planImport } from './planImport';
import { EXCLUDE_ANSWER } from './questions';

function buildDateCsv(...dates: string[]): string {
  return ['Date;What', ...dates.map((date) => `${date};Peptide`)].join('\n');
}

function buildDoseCsv(...doses: string[]): string {
  return ['Date;What;Dose', ...doses.map((dose) => `2026-05-04;Peptide;${dose}`)].join('\n');
}

async function listQuestionIds(text: string): Promise<string[]> {
  const { questions } = await planImport(await createTestContext(), readCsv(text), {});
  return questions.map(({ id }) => id);
}

describe('dates', () => {
  test.each([
    '2026-05-24',
    '2026/5/24',
    '20260524',
    '24.05.2026',
    '5/24/2026',
    '5/24/26',
    '24 May 2026',
    'Sun, May 24th, 2026',
    '24-MAY-26',
    '46166',
  ])('%s is noon on 24 May 2026', async (date) => {
    const { sessions } = await previewCsv(buildDateCsv(date));
    expect(sessions).toMatchObject([{ occurredAt: toTimestamp('2026-05-24', '12:00') }]);
  });

  test.each([
    ['2026-05-24 8:05 PM', '20:05'],
    ['2026-05-24T00:30:00', '00:30'],
    ['24 May 2026 at 12am', '00:00'],
  ])('%s is at %s', async (date, time) => {
    const { sessions } = await previewCsv(buildDateCsv(date));
    expect(sessions).toMatchObject([{ occurredAt: toTimestamp('2026-05-24', time) }]);
  });

  test('a stated offset is kept', async () => {
    const { sessions } = await previewCsv(buildDateCsv('2026-05-24T23:00:00-04:00'));
    expect(sessions).toMatchObject([
      { occurredAt: Date.parse('2026-05-25T03:00Z'), utcOffsetMinutes: -240 },
    ]);
  });

  test('one unambiguous date settles the order of the rest', async () => {
    const { sessions } = await previewCsv(buildDateCsv('02/03/2026', '02/23/2026'));
    expect(sessions[0]?.occurredAt).toBe(toTimestamp('2026-02-03', '12:00'));
  });

  test.each([
    ['no date settles it', ['02/03/2026', '09/03/2026']],
    ['the dates contradict each other', ['02/03/2026', '23/02/2026', '02/23/2026']],
    ['the year could come first', ['26-05-24']],
  ])('the order is a question when %s', async (_, dates) => {
    expect(await listQuestionIds(buildDateCsv(...dates))).toEqual(['dateOrder']);
  });

  test('an open question withholds the preview', async () => {
    const plan = await planImport(
      await createTestContext(),
      readCsv(buildDateCsv('02/03/2026')),
      {},
    );
    expect(plan.preview).toBeUndefined();
  });

  test('the answered order applies', async () => {
    const { sessions } = await previewCsv(buildDateCsv('02/03/2026'), {
      answers: { dateOrder: 'monthFirst' },
    });
    expect(sessions[0]?.occurredAt).toBe(toTimestamp('2026-02-03', '12:00'));
  });

  test('a missing year is a question', async () => {
    expect(await listQuestionIds(buildDateCsv('24 May'))).toEqual(['year']);
  });
});

describe('doses', () => {
  test.each([
    ['0,25 mg', 0.25, 'mg'],
    ['.25MG', 0.25, 'mg'],
    ['0.125 mL', 0.125, 'mL'],
    ['250 µg', 250, 'mcg'],
    ['20u', 20, 'units'],
    ['10 000 IU', 10000, 'IU'],
    ['1.234,5 mg', 1234.5, 'mg'],
  ])('%s is %d %s', async (text, dose, doseUnit) => {
    expect((await previewCsv(buildDoseCsv(text))).sessions).toMatchObject([{ dose, doseUnit }]);
  });

  test('the decimal separator comes from the other rows', async () => {
    const { sessions } = await previewCsv(buildDoseCsv('1,125 mg', '2,5 mg'));
    expect(sessions[0]?.dose).toBe(1.125);
  });

  test.each([[['5,000 IU']], [['5,000 IU', '2,5 mg']], [['1,125 mg']]])(
    '%j raises a question',
    async (doses) => {
      expect(await listQuestionIds(buildDoseCsv(...doses))).toEqual(['number:,']);
    },
  );

  test('a file that uses both separators gives no evidence', async () => {
    const csv = buildDoseCsv('1.125 mg', '2,5 mg', '0.5 mg');
    expect(await listQuestionIds(csv)).toEqual(['number:.']);
  });

  test('the answered meaning of a separator applies', async () => {
    const { sessions } = await previewCsv(buildDoseCsv('5,000 IU'), {
      answers: { 'number:,': 'groupedValue' },
    });
    expect(sessions[0]?.dose).toBe(5000);
  });

  test('a missing unit is a question', async () => {
    expect(await listQuestionIds(buildDoseCsv('250'))).toEqual(['doseUnit:peptide']);
  });

  test('a column of numbers named after a unit is the dose', async () => {
    const { sessions } = await previewCsv('Date,What,Units\n2026-05-04,Muscle relaxant,20');
    expect(sessions).toMatchObject([{ dose: 20, doseUnit: 'units' }]);
  });

  test('the header supplies a missing unit', async () => {
    const { sessions } = await previewCsv('Date,What,Dose (mcg)\n2026-05-04,Peptide,250');
    expect(sessions).toMatchObject([{ dose: 250, doseUnit: 'mcg' }]);
  });
});

test.each([
  [',,Peptide,1,mg', 'no_date'],
  ['2026-02-30,,Peptide,1,mg', 'invalid_date'],
  ['2027-02-01,,Peptide,1,mg', 'future_date'],
  ['2026-05-04,25:00,Peptide,1,mg', 'invalid_time'],
  ['2026-05-04,,,1,mg', 'no_name'],
  ['2026-05-04,,Peptide,1-2,mg', 'invalid_number'],
  ['2026-05-04,,Peptide,1e3,mg', 'invalid_number'],
  ['2026-05-04,,Peptide,0,mg', 'out_of_range'],
  ['2026-05-04,,Peptide,200 mg/mL,', 'unknown_unit'],
  ['2026-05-04,,Peptide,250 mcg,mg', 'conflicting_units'],
  ['2026-05-04,,Peptide,2,5 mg,', 'extra_cells'],
  [`2026-05-04,,${'x'.repeat(121)},1,mg`, 'too_long'],
])('the row %s is rejected as %s', async (row, reason) => {
  const { rejectedRows } = await previewCsv(
    `Date,Time,What,Dose,Unit\n2026-05-01,,Peptide,1,mg\n${row}`,
  );
  expect(rejectedRows).toMatchObject([{ reason, row: { rowNumber: 3 } }]);
});

describe('names', () => {
  const SPELLINGS_CSV = 'Date,What\n2026-05-04,BPC-157\n2026-05-05,bpc 157';

  test('two spellings raise one question', async () => {
    expect(await listQuestionIds(SPELLINGS_CSV)).toEqual(['treatmentType:bpc157']);
  });

  test('two spellings become one substance', async () => {
    const { sessions } = await previewCsv(SPELLINGS_CSV);
    expect(sessions.map(({ substance }) => substance)).toEqual(['BPC-157', 'BPC-157']);
  });

  test('a name in the history takes its type from there', async () => {
    const session = buildSession({ substance: 'House mix', treatmentTypeId: BUILTIN_TYPES.trt.id });
    const context = await createTestContext({ sessions: [session] });
    const { sessions } = await previewCsv('Date,What\n2026-05-04,house mix', { context });
    expect(sessions).toMatchObject([{ treatmentTypeId: BUILTIN_TYPES.trt.id }]);
  });

  test('an excluded name rejects its rows', async () => {
    const preview = await previewCsv(SPELLINGS_CSV, {
      answers: { 'treatmentType:bpc157': EXCLUDE_ANSWER },
    });
    expect(preview.rejectedRows.map(({ reason }) => reason)).toEqual([
      'excluded_name',
      'excluded_name',
    ]);
  });
});

describe('sites', () => {
  test('a list of sites becomes one point each', async () => {
    const { sessions } = await previewCsv('Date,What,Site\n2026-05-04,Filler,chin and left cheek');
    expect(describeSites(sessions[0]?.points ?? [])).toBe('Chin, left cheek');
  });

  test('a site without its side is kept as a note', async () => {
    const { sessions } = await previewCsv('Date,What,Site\n2026-05-04,Peptide,thigh');
    expect(sessions).toMatchObject([{ points: [], notes: 'Site: thigh' }]);
  });
});

describe('the Shotsy layout', () => {
  const HEADER =
    'Date,Avg Tirzepatide Level (mg),Shot,Time,Site,Taken,Shot Notes,Weight (lbs),Day Notes';

  test('a row yields a session and a weight', async () => {
    const preview = await previewCsv(
      `${HEADER}\n2026-05-04,1.1,Zepbound 7.5mg,07:10,Thigh - Left,Yes,ok,188.2,tired`,
    );
    expect(preview).toMatchObject({
      sessions: [{ substance: 'Zepbound', dose: 7.5, doseUnit: 'mg', notes: 'ok\ntired' }],
      measurements: [{ kind: 'weight', value: 188.2, unit: 'lb' }],
    });
  });

  test('a dose that was not taken still yields its weight', async () => {
    const preview = await previewCsv(`${HEADER}\n2026-05-04,1.1,Zepbound 5mg,07:10,,No,,187,`);
    expect(preview).toMatchObject({ sessions: [], measurements: [{ value: 187 }] });
  });

  test('joined doses become one session each', async () => {
    const { sessions } = await previewCsv(
      `${HEADER}\n2026-05-04,,Zepbound 5mg | BPC-157 250mcg,07:10 | 21:00,,Yes | Yes,,,`,
    );
    expect(sessions).toMatchObject([
      { dose: 5, occurredAt: toTimestamp('2026-05-04', '07:10') },
      { dose: 250, occurredAt: toTimestamp('2026-05-04', '21:00') },
    ]);
  });
});

describe('duplicates', () => {
  async function listDuplicateKinds(...rows: string[]) {
    const stored = buildSession({
      substance: 'BPC-157',
      dose: 0.25,
      occurredAt: toTimestamp('2026-05-04', '08:00'),
    });
    const context = await createTestContext({ sessions: [stored] });
    const preview = await previewCsv(['Date,Time,What,Dose', ...rows].join('\n'), { context });
    return preview.duplicateRows.map(({ duplicate }) => duplicate);
  }

  test('a stored dose matches in another unit', async () => {
    expect(await listDuplicateKinds('2026-05-04,08:00,bpc-157,250 mcg')).toEqual(['stored']);
  });

  test('another dose at the same time is new', async () => {
    expect(await listDuplicateKinds('2026-05-04,08:00,BPC-157,500 mcg')).toEqual([]);
  });

  test('a dose at another time is new', async () => {
    expect(await listDuplicateKinds('2026-05-04,20:00,BPC-157,250 mcg')).toEqual([]);
  });

  test('a stored dose matches only one of two rows without a time', async () => {
    const row = '2026-05-04,,BPC-157,250 mcg';
    expect(await listDuplicateKinds(row, row)).toEqual(['stored']);
  });

  test('an identical row with a time is a repeat', async () => {
    const row = '2026-05-05,08:00,BPC-157,250 mcg';
    expect(await listDuplicateKinds(row, row)).toEqual(['repeated']);
  });
});
