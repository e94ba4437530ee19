import { toTimestamp } from '@/domain/localDate';
import { previewRows } from '@tests/support/importFixtures';

import { listNoteRows } from './listNoteRows';

test.each([
  [
    '14 Mar 2026 dysport 50u glabella',
    { date: '14 Mar 2026', substance: 'dysport', dose: '50u', site: 'glabella' },
  ],
  [
    '- Sat March 14, 2026 at 8pm: took 0,5 mg sema in left thigh',
    { date: 'March 14, 2026', time: '8pm', substance: 'sema', dose: '0,5 mg', site: 'left thigh' },
  ],
  ['2026-03-14 TB-500 750mcg', { substance: 'TB-500', dose: '750mcg' }],
  ['2026-03-14 test 200mg/ml 50mg (0.25ml)', { dose: '50mg' }],
  ['Mar 14 2000 IU vitamin D', { date: 'Mar 14', dose: '2000 IU' }],
  [
    '14.03.2026 dermapen 1mm, 20 min',
    { substance: 'dermapen', dose: undefined, needleDepth: '1mm', duration: '20 min' },
  ],
  ['14 Mar 2026 weighed 81.2 kg', { weight: '81.2 kg' }],
  ['stung, pain 3/10', { date: undefined }],
])('%s', (line, expectedFields) => {
  expect(listNoteRows(line)).toMatchObject([{ fields: expectedFields }]);
});

test.each([
  ['order needles', 'no_date'],
  ['2026-03-14 botox 20u forehead, 10u glabella', 'several_doses'],
  ['2026-03-14 sema 1/2 mg', 'invalid_number'],
  ['2026-03-14 sema 1 - 2 mg', 'invalid_number'],
  ['2026-03-14 BPC-157 2 x 250mcg', 'invalid_number'],
  ['2026-03-14 vitamin D 12 500 IU', 'invalid_number'],
  ['2026-03-14 skipped tirzepatide 5mg', 'not_taken'],
])('%s is rejected as %s', async (line, reason) => {
  expect((await previewRows(listNoteRows(line))).rejectedRows).toMatchObject([{ reason }]);
});

test('a date on its own dates the lines up to the next empty line', () => {
  const rows = listNoteRows('14 March 2026\nretinol\nred light\n\norder needles');
  expect(rows.map(({ fields }) => fields.date)).toEqual([
    '14 March 2026',
    '14 March 2026',
    undefined,
  ]);
});

test('the line becomes the notes of its session', async () => {
  const { sessions } = await previewRows(listNoteRows('Mar 14 2026 - peel, flaking on day 3'));
  expect(sessions).toMatchObject([
    { occurredAt: toTimestamp('2026-03-14', '12:00'), notes: 'peel, flaking on day 3' },
  ]);
});
