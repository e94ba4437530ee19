import { buildSession, buildVial, NOW } from '@tests/support/records';
import { BLEND_CONTENTS } from '@tests/support/vialFixtures';

import { DAY_MS } from './localDate';
import { createSession, isTooFarInFuture, type SessionInput } from './session';

const vial = buildVial({ batch: 'A1' });
const previous = buildSession({ dose: 250, doseUnit: 'mcg' }, vial);
const editedVial = buildVial({ productName: 'Renamed', batch: 'B2', diluentMl: 1 });
const sources = { id: previous.id, now: NOW + 1, previous };

test('a session copies the name, batch, concentration, draw and deduction from its vial', () => {
  expect(previous).toMatchObject({
    productName: 'BPC-157',
    substance: 'BPC-157',
    batch: 'A1',
    vialContents: { amount: 5, amountUnit: 'mg', volumeMl: 2 },
    drawVolumeMl: 0.1,
    deductedAmount: 0.25,
  });
});

test('waste is deducted but is not part of the dose', () => {
  const oil = buildVial({ kind: 'premixed', amount: 2000, diluentMl: undefined, fillVolumeMl: 10 });

  expect(buildSession({ dose: 50, wasteMl: 0.05 }, oil)).toMatchObject({
    dose: 50,
    deductedAmount: 60,
  });
});

test('editing the notes keeps what was copied from a vial that has since changed', () => {
  const session = createSession({ ...previous, notes: 'Edited' }, { ...sources, vial: editedVial });

  expect(session).toMatchObject({ productName: 'BPC-157', batch: 'A1', drawVolumeMl: 0.1 });
});

test('editing the dose recomputes the draw from the current vial', () => {
  const session = createSession({ ...previous, dose: 500 }, { ...sources, vial: editedVial });

  expect(session).toMatchObject({ batch: 'B2', drawVolumeMl: 0.1, deductedAmount: 0.5 });
});

test.each<[string, Partial<SessionInput>, number]>([
  ['unit', { doseUnit: 'mg' }, 250],
  ['waste', { wasteMl: 0.1 }, 0.5],
])('editing only the %s recomputes the deduction', (_name, update, expectedAmount) => {
  const session = createSession({ ...previous, ...update }, { ...sources, vial });

  expect(session.deductedAmount).toBe(expectedAmount);
});

test('editing only the basis recomputes the deduction', () => {
  const blend = buildVial({ amount: 10, components: BLEND_CONTENTS.components });
  const logged = buildSession({ dose: 1, doseBasis: { kind: 'total' } }, blend);
  const session = createSession(
    { ...logged, doseBasis: { kind: 'component', substance: 'TB-500' } },
    { ...sources, vial: blend, previous: logged },
  );

  expect(session.deductedAmount).toBe(2);
});

test('the stored draw is the rounded volume', () => {
  expect(buildSession({ dose: 0.26 }, vial).drawVolumeMl).toBe(0.1);
});

test('an edit keeps createdAt', () => {
  expect(createSession(previous, { ...sources, vial }).createdAt).toBe(NOW);
});

test('removing the vial removes the draw and the deduction', () => {
  const session = createSession({ ...previous, vialId: undefined }, sources);

  expect([session.vialContents, session.drawVolumeMl, session.deductedAmount]).toEqual([
    undefined,
    undefined,
    undefined,
  ]);
});

test('editing the dose after the vial was deleted uses the stored concentration', () => {
  const unlinked = { ...previous, vialId: undefined };

  expect(
    createSession({ ...unlinked, dose: 500 }, { ...sources, previous: unlinked }).drawVolumeMl,
  ).toBe(0.2);
});

test('a dose in IU cannot be drawn from a vial in mg', () => {
  expect(() => buildSession({ dose: 250, doseUnit: 'IU' }, vial)).toThrow('does not match vial');
});

test('a vial requires a dose', () => {
  expect(() => buildSession({}, vial)).toThrow('does not match vial');
});

test('an edit that keeps the time keeps the UTC offset', () => {
  const abroad = { ...previous, utcOffsetMinutes: 540 };
  const session = createSession(
    { ...abroad, utcOffsetMinutes: undefined },
    { ...sources, vial, previous: abroad },
  );

  expect(session.utcOffsetMinutes).toBe(540);
});

test('renaming a product does not rename a session that is edited later', () => {
  const logged = buildSession({ productId: 'serum', productName: 'Old name' });
  const product = { id: 'serum', name: 'New name', category: 'Serum' };

  expect(createSession(logged, { ...sources, product, previous: logged }).productName).toBe(
    'Old name',
  );
});

test.each([
  [DAY_MS, false],
  [DAY_MS + 1, true],
])('%d ms ahead is too far in the future: %s', (offsetMs, expected) => {
  expect(isTooFarInFuture(NOW + offsetMs, NOW)).toBe(expected);
});
