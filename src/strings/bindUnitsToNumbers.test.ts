import { bindUnitsToNumbers } from './bindUnitsToNumbers';

test.each([
  ['leaves 0.5 mg', 'leaves 0.5\u00a0mg'],
  ['0.50 mL · 50 syringe units', '0.50\u00a0mL\u00a0· 50\u00a0syringe\u00a0units'],
  ['÷ 10 mg/mL', '÷ 10\u00a0mg/mL'],
])('joins the numbers in "%s" to their units', (text, expectedText) => {
  expect(bindUnitsToNumbers(text)).toBe(expectedText);
});

test('leaves a word that only starts like a unit', () => {
  expect(bindUnitsToNumbers('BPC-157 gel')).toBe('BPC-157 gel');
});
