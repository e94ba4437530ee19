import { toSubstanceKey } from '@/domain/dose';
import { toLocalDate } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Vial } from '@/domain/records/vial';
import type { Runway } from '@/domain/schedule/runway';
import type { VialState } from '@/domain/vial';
import { selectVialRunway } from '@/store/runwaySelectors';
import type { Tables } from '@/store/tables';
import { selectVialState } from '@/store/vialSelectors';

export interface InventoryEntry {
  vial: Vial;
  state: VialState;
  runway?: Runway;
}

export interface Inventory {
  /** Opened vials and any vial that a step draws from, the shortest runway first. */
  inUse: InventoryEntry[];
  sealed: InventoryEntry[];
  /** Empty and discarded vials, newest first. */
  finished: InventoryEntry[];
}

function getSection({ state, runway }: InventoryEntry): keyof Inventory {
  if (runway || state.status === 'active') return 'inUse';
  return state.status === 'sealed' ? 'sealed' : 'finished';
}

export function selectInventoryEntry(tables: Tables, vial: Vial, now: Timestamp): InventoryEntry {
  const state = selectVialState(tables, vial, toLocalDate(now));
  return { vial, state, runway: selectVialRunway(tables, vial, now) };
}

export function selectInventory(tables: Tables, now: Timestamp): Inventory {
  const inventory: Inventory = { inUse: [], sealed: [], finished: [] };
  for (const vial of tables.vials.records) {
    const entry = selectInventoryEntry(tables, vial, now);
    inventory[getSection(entry)].push(entry);
  }
  const getDays = ({ runway }: InventoryEntry) => runway?.days ?? Number.MAX_SAFE_INTEGER;
  inventory.inUse.sort((first, second) => getDays(first) - getDays(second));
  inventory.finished.reverse();
  return inventory;
}

export function countSealedSpares(inventory: Inventory, vial: Vial): number {
  const substanceKey = toSubstanceKey(vial.substance);
  return inventory.sealed.filter(
    (spare) => !spare.state.isExpired && toSubstanceKey(spare.vial.substance) === substanceKey,
  ).length;
}
