import type { DeviceState } from './deviceState';
import type { HealthSyncEntry } from './healthSyncEntry';
import type { Measurement } from './measurement';
import type { Product } from './product';
import type { Routine } from './routine';
import type { ScheduleItem } from './scheduleItem';
import type { Session } from './session';
import type { Settings } from './settings';
import type { TreatmentType } from './treatmentType';
import type { Vial } from './vial';

export interface RecordTypes {
  treatmentTypes: TreatmentType;
  products: Product;
  vials: Vial;
  routines: Routine;
  scheduleItems: ScheduleItem;
  sessions: Session;
  measurements: Measurement;
  healthSyncEntries: HealthSyncEntry;
  /** Holds at most one record. */
  settings: Settings;
  /** Holds at most one record. */
  deviceState: DeviceState;
}

export type CollectionName = keyof RecordTypes;

export const COLLECTION_NAMES: readonly CollectionName[] = [
  'treatmentTypes',
  'products',
  'vials',
  'routines',
  'scheduleItems',
  'sessions',
  'measurements',
  'healthSyncEntries',
  'settings',
  'deviceState',
];

export interface IdentifiedRecord {
  id: string;
}

/** Every record of every collection. */
export type Dataset = { [Name in CollectionName]: readonly RecordTypes[Name][] };

export interface CollectionChange<Item> {
  /** Records to insert, or to replace by `id`. */
  put?: readonly Item[];
  /** IDs to delete. Applied after `put`. */
  remove?: readonly string[];
}

export type Changes = { [Name in CollectionName]?: CollectionChange<RecordTypes[Name]> };

export const EMPTY_DATASET: Dataset = {
  treatmentTypes: [],
  products: [],
  vials: [],
  routines: [],
  scheduleItems: [],
  sessions: [],
  measurements: [],
  healthSyncEntries: [],
  settings: [],
  deviceState: [],
};
