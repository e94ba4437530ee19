import { createFakeFileExchange } from '@dev/fakes/createFakeFileExchange';

import { assignColumn } from './columns';
import { detectColumns, parseCsv } from './parseCsv';
import { readImportFile } from './readImportFile';

describe('parseCsv', () => {
  test.each([
    ['commas', 'Date,What,Dose\n2026-05-04,Ozempic,"0,5 mg"'],
    ['semicolons', 'Date;What;Dose\n2026-05-04;Ozempic;0,5 mg'],
    ['tabs', 'Date\tWhat\tDose\n2026-05-04\tOzempic\t0,5 mg'],
    ['mixed line endings', 'Date;What;Dose\r\n2026-05-04;Ozempic;0,5 mg\n'],
    [
      'title and empty rows',
      'Shots, 2026\nSaved;2026-06-01\n\nDate;What;Dose\n;;\n2026-05-04;Ozempic;0,5 mg',
    ],
    ['padded cells', 'Date ; What ; Dose\n2026-05-04 ; Ozempic ; 0,5 mg'],
  ])('reads a file with %s', (_, text) => {
    const { headers, rows } = parseCsv(text);
    expect([headers, ...rows.map(({ cells }) => cells)]).toEqual([
      ['Date', 'What', 'Dose'],
      ['2026-05-04', 'Ozempic', '0,5 mg'],
    ]);
  });

  test('finds an unknown header below a title', () => {
    expect(parseCsv('Journal;;\nJour;Produit;Qté\n24.05.2026;Ozempic;1').headers).toEqual([
      'Jour',
      'Produit',
      'Qté',
    ]);
  });

  test('keeps the first row of a file without a header', () => {
    expect(parseCsv('2026-05-04,Ozempic\n2026-05-11,Ozempic').rows).toHaveLength(2);
  });

  test('refuses an unmatched quote and names its row', () => {
    expect(() => parseCsv('Date,What\n2026-05-04,"Ozempic\n2026-05-11,Ozempic')).toThrow(
      expect.objectContaining({ reason: 'unmatched_quote', rowNumber: 2 }) as Error,
    );
  });

  test('refuses a file with only a header', () => {
    expect(() => parseCsv('Date,What\n')).toThrow(
      expect.objectContaining({ reason: 'empty' }) as Error,
    );
  });

  test('refuses 200,001 rows', () => {
    expect(() => parseCsv(`Date,What\n${'a,b\n'.repeat(200_001)}`)).toThrow(
      expect.objectContaining({ reason: 'too_many_rows' }) as Error,
    );
  });
});

describe('columns', () => {
  test('headers are detected in any case and with a unit', () => {
    const table = parseCsv(
      'DATE,medication,dose_mg,Weight（lbs）,Mood\n2026-05-04,Ozempic,1,180,ok',
    );
    expect(detectColumns(table)).toEqual(['date', 'substance', 'dose', 'weight', undefined]);
  });

  test('the date column is detected by its contents', () => {
    const table = parseCsv('Day,Given,What\nMonday,2026-05-04,Ozempic');
    expect(detectColumns(table)).toEqual([undefined, 'date', 'substance']);
  });

  test('assigning a field takes it from its previous column', () => {
    expect(assignColumn(['dose', undefined], 1, 'dose')).toEqual([undefined, 'dose']);
  });
});

describe('readImportFile', () => {
  function readBytes(bytes: Uint8Array, sizeBytes = bytes.length) {
    const fileExchange = createFakeFileExchange();
    const file = { ...fileExchange.addTemporaryFile({ name: 'log.csv', bytes }), sizeBytes };
    return { fileExchange, readText: () => readImportFile(fileExchange, file) };
  }

  test('drops a byte order mark', () => {
    expect(readBytes(Uint8Array.of(0xef, 0xbb, 0xbf, 0x61)).readText()).toBe('a');
  });

  test('refuses bytes that are not UTF-8', () => {
    expect(readBytes(Uint8Array.of(0xb5, 0x67)).readText).toThrow(
      expect.objectContaining({ reason: 'not_utf8' }) as Error,
    );
  });

  test('refuses a file above 20 MB', () => {
    const { readText } = readBytes(Uint8Array.of(0x61), 20_000_001);
    expect(readText).toThrow(expect.objectContaining({ reason: 'too_large' }) as Error);
  });

  test('deletes a file that it refuses', () => {
    const { fileExchange, readText } = readBytes(Uint8Array.of(0x61), 20_000_001);
    expect(readText).toThrow();
    expect(fileExchange.getTemporaryFileNames()).toEqual([]);
  });
});
