import fc from 'fast-check';

import { RecordTable, type RecordIndex } from './RecordTable';

interface Row {
  id: string;
  time: number;
  group?: string;
}

const ROWS_BY_GROUP: RecordIndex<Row> = (row) => row.group;
const createTable = (rows: Row[]) => RecordTable.create(rows, (row) => row.time);

const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f');
const rowArbitrary = fc.record({
  id: idArbitrary,
  time: fc.nat(3),
  group: fc.constantFrom('x', 'y', undefined),
});
const changeArbitrary = fc.record({
  put: fc.array(rowArbitrary, { maxLength: 3 }),
  remove: fc.array(idArbitrary, { maxLength: 2 }),
});

test('any sequence of changes equals a table built from the surviving records', () => {
  fc.assert(
    fc.property(fc.array(changeArbitrary), (changes) => {
      let table = createTable([]);
      table.getGroups(ROWS_BY_GROUP);
      const expectedRows = new Map<string, Row>();
      for (const change of changes) {
        table = table.applyChange(change);
        for (const row of change.put) expectedRows.set(row.id, row);
        for (const id of change.remove) expectedRows.delete(id);
      }
      const expectedTable = createTable([...expectedRows.values()]);

      expect(table.records).toEqual(expectedTable.records);
      expect(table.getGroups(ROWS_BY_GROUP)).toEqual(expectedTable.getGroups(ROWS_BY_GROUP));
    }),
    { seed: 1 },
  );
});

test('a large change replaces and removes records', () => {
  const put = Array.from({ length: 300 }, (_, time) => ({ id: `row-${time}`, time }));
  const table = createTable([
    { id: 'row-5', time: 900 },
    { id: 'old', time: 0 },
  ]).applyChange({ put, remove: ['old'] });

  expect(table.records).toEqual(put);
});

test('a range includes its start and excludes its end', () => {
  const table = createTable([1, 2, 3, 4].map((time) => ({ id: `row-${time}`, time })));

  expect(table.getRange(2, 4).map(({ time }) => time)).toEqual([2, 3]);
});

test('an unchanged group keeps its identity', () => {
  const table = createTable([{ id: 'a', time: 1, group: 'x' }]);
  const group = table.getGroup(ROWS_BY_GROUP, 'x');

  expect(
    table.applyChange({ put: [{ id: 'b', time: 2, group: 'y' }] }).getGroup(ROWS_BY_GROUP, 'x'),
  ).toBe(group);
});
