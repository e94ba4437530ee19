import { CATEGORY_FIELDS } from '@/domain/categoryFields';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '@/domain/records/deviceState';
import type { AmountUnit } from '@/domain/records/fields';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/records/settings';

import type { TreatmentCategory } from '@/domain/records/treatmentType';
import type { AppContext } from './AppContext';
import type { Tables } from './tables';

export function selectSettings(tables: Tables): Settings {
  return tables.settings.records[0] ?? DEFAULT_SETTINGS;
}

/** The unit of a new dose: that of `category`, or else the user's default. */
export function selectDefaultUnit(
  tables: Tables,
  category: TreatmentCategory | undefined,
): AmountUnit {
  return (category && CATEGORY_FIELDS[category].defaultUnit) ?? selectSettings(tables).defaultUnit;
}

export function selectDeviceState(tables: Tables): DeviceState {
  return tables.deviceState.records[0] ?? DEFAULT_DEVICE_STATE;
}

export function updateSettings({ store }: AppContext, update: Partial<Settings>): Promise<void> {
  return store.commit((tables) => ({
    settings: { put: [{ ...selectSettings(tables), ...update }] },
  }));
}

export function updateDeviceState(
  { store }: AppContext,
  update: Partial<DeviceState>,
): Promise<void> {
  return store.commit((tables) => ({
    deviceState: { put: [{ ...selectDeviceState(tables), ...update }] },
  }));
}
