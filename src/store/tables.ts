import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import {
  COLLECTION_NAMES,
  type Changes,
  type CollectionName,
  type Dataset,
  type RecordTypes,
} from '@/domain/records/collections';

import { RecordTable } from './RecordTable';

export type Tables = { readonly [Name in CollectionName]: RecordTable<RecordTypes[Name]> };

export function createTables(dataset: Dataset): Tables {
  // A built-in type is stored only once edited. The stored record then replaces the default.
  const treatmentTypes = [...Object.values(BUILTIN_TYPES), ...dataset.treatmentTypes];
  return {
    treatmentTypes: RecordTable.create(treatmentTypes, (type) =>
      type.builtin ? `0${type.id}` : `1${type.name.toLowerCase()}`,
    ),
    products: RecordTable.create(dataset.products, (product) => product.name.toLowerCase()),
    vials: RecordTable.create(dataset.vials, (vial) => vial.createdAt),
    routines: RecordTable.create(dataset.routines, (routine) => routine.createdAt),
    scheduleItems: RecordTable.create(dataset.scheduleItems, (item) => item.dueAt),
    sessions: RecordTable.create(dataset.sessions, (session) => session.occurredAt),
    measurements: RecordTable.create(dataset.measurements, (measurement) => measurement.measuredAt),
    healthSyncEntries: RecordTable.create(dataset.healthSyncEntries, (entry) => entry.id),
    settings: RecordTable.create(dataset.settings, (settings) => settings.id),
    deviceState: RecordTable.create(dataset.deviceState, (state) => state.id),
  };
}

/** An unchanged table keeps its identity, and so does `tables` when nothing changes. */
export function applyChanges(tables: Tables, changes: Changes): Tables {
  const changedNames = COLLECTION_NAMES.filter(
    (name) => changes[name]?.put?.length || changes[name]?.remove?.length,
  );
  if (changedNames.length === 0) return tables;
  const applyChange = <Name extends CollectionName>(name: Name) =>
    [name, tables[name].applyChange(changes[name] ?? {})] as const;
  return { ...tables, ...Object.fromEntries(changedNames.map(applyChange)) };
}

export function toDataset(tables: Tables): Dataset {
  return Object.fromEntries(
    COLLECTION_NAMES.map((name) => [name, tables[name].records]),
  ) as Dataset;
}
