import fc from 'fast-check';

import { RECOVERY_CODE, RECOVERY_KEY } from '@tests/support/backups';

import { formatRecoveryCode, parseRecoveryCode } from './recoveryCode';

test('formats a key as eight groups of four characters', () => {
  expect(formatRecoveryCode(RECOVERY_KEY)).toBe(RECOVERY_CODE);
});

test('parses every code that it formats', () => {
  fc.assert(
    fc.property(fc.uint8Array({ minLength: 16, maxLength: 16 }), (recoveryKey) => {
      expect(parseRecoveryCode(formatRecoveryCode(recoveryKey))).toEqual({ recoveryKey });
    }),
    { seed: 1 },
  );
});

test.each([
  ['lower case', RECOVERY_CODE.toLowerCase()],
  ['spaces and line breaks', ` ${RECOVERY_CODE.replaceAll('-', ' ')}\n`],
  ['en dashes', RECOVERY_CODE.replaceAll('-', '–')],
  ['O for 0 and l for 1', RECOVERY_CODE.replaceAll('0', 'O').replaceAll('1', 'l')],
])('accepts %s', (_, text) => {
  expect(parseRecoveryCode(text)).toEqual({ recoveryKey: RECOVERY_KEY });
});

test.each([
  ['empty', ' - '],
  ['length', RECOVERY_CODE.slice(0, -1)],
  ['length', `${RECOVERY_CODE}0`],
  ['character', `U${RECOVERY_CODE.slice(1)}`],
  ['character', `é${RECOVERY_CODE.slice(1)}`],
])('reports %s for "%s"', (error, text) => {
  expect(parseRecoveryCode(text)).toEqual({ error });
});

test('detects a wrong character at every index', () => {
  const characters = RECOVERY_CODE.replaceAll('-', '');
  for (let index = 0; index < characters.length; index += 1) {
    const replacement = characters[index] === '7' ? '8' : '7';
    const text = characters.slice(0, index) + replacement + characters.slice(index + 1);
    expect(parseRecoveryCode(text)).toEqual({ error: 'checksum' });
  }
});
