import fc from 'fast-check';

import { escapeFormulas, unescapeFormulas } from './formulaEscape';

test.each([
  ['=1+1', "'=1+1"],
  ['+44 20', "'+44 20"],
  [' @SUM(A1)', "' @SUM(A1)"],
  ['sore;=1+1', "sore;'=1+1"],
  ['first\n-second', "first\n'-second"],
  ['BPC-157', 'BPC-157'],
])('%j is written as %j', (text, expectedText) => {
  expect(escapeFormulas(text)).toBe(expectedText);
});

test('unescaping restores any text', () => {
  const textArbitrary = fc.string({ unit: fc.constantFrom(...'=-\'" ;\n\ta') });
  fc.assert(
    fc.property(textArbitrary, (text) => unescapeFormulas(escapeFormulas(text)) === text),
    { seed: 1, numRuns: 2000 },
  );
});
