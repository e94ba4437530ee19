import { requireNativeModule } from 'expo';
import {
  MealType,
  MindfulnessSessionType,
  RecordingMethod,
  SdkAvailabilityStatus,
  deleteRecordsByUuids,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  type HealthConnectRecord,
  type NutritionRecord,
  type Permission,
} from 'react-native-health-connect';

import {
  HEALTH_SAMPLE_TYPES,
  type HealthSample,
  type HealthSampleType,
} from '@/domain/healthSample';
import type { Nutrient } from '@/domain/records/nutrient';

import { getErrorCode } from '../getErrorCode';
import type { Health, HealthAccess } from './Health';
import { getHealthConnectWeightChanges } from './healthConnectWeights';

/** The contract of modules/health-rationale. */
interface HealthRationaleModule {
  consumeRequest(): boolean;
  addListener(eventName: 'onRequest', listener: () => void): { remove(): void };
}

const PERMISSIONS: Permission[] = [
  { accessType: 'write', recordType: 'Nutrition' },
  { accessType: 'write', recordType: 'MindfulnessSession' },
  { accessType: 'write', recordType: 'Weight' },
  { accessType: 'read', recordType: 'Weight' },
];

const NUTRITION_FIELDS = {
  vitamin_a: 'vitaminA',
  vitamin_b6: 'vitaminB6',
  vitamin_b12: 'vitaminB12',
  vitamin_c: 'vitaminC',
  vitamin_d: 'vitaminD',
  vitamin_e: 'vitaminE',
  vitamin_k: 'vitaminK',
  biotin: 'biotin',
  folate: 'folate',
  niacin: 'niacin',
  calcium: 'calcium',
  iron: 'iron',
  magnesium: 'magnesium',
  selenium: 'selenium',
  zinc: 'zinc',
} as const satisfies Record<Nutrient, keyof NutritionRecord>;

/** The library reads any other spelling as grams. */
const MASS_UNITS = {
  g: 'grams',
  mg: 'milligrams',
  mcg: 'micrograms',
  kg: 'kilograms',
  lb: 'pounds',
} as const;

/** A nutrition record must end after it starts. */
const NUTRITION_DURATION_MS = 1000;

export function createDeviceHealthConnect(): Health {
  return {
    appName: 'Health Connect',
    getAccess,
    async requestAccess() {
      if (await initializeClient()) await requestPermission(PERMISSIONS);
      return getAccess();
    },
    async writeSamples(samples, version) {
      await insertRecords(samples.map((sample) => toRecord(sample, version)));
    },
    async deleteSamples(type, ids) {
      // Up to Android 13, one unknown ID fails the whole call with a RemoteException.
      if (await deleteRecords(type, ids)) return;
      for (const id of ids) await deleteRecordIfPresent(type, id);
    },
    getWeightChanges: getHealthConnectWeightChanges,
    openAccessSettings: async () => openHealthConnectSettings(),
    subscribeToPrivacyPolicyRequests(listener) {
      const rationale = requireNativeModule<HealthRationaleModule>('HealthRationale');
      const notifyIfRequested = () => {
        if (rationale.consumeRequest()) listener();
      };
      const subscription = rationale.addListener('onRequest', notifyIfRequested);
      notifyIfRequested();
      return () => subscription.remove();
    },
  };
}

async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function getAccess(): Promise<HealthAccess> {
  if (!(await initializeClient())) return { status: 'unavailable' };
  const permissions = await getGrantedPermissions();
  const isGranted = (accessType: string, recordType: string) =>
    permissions.some((other) => other.accessType === accessType && other.recordType === recordType);
  const writableTypes = HEALTH_SAMPLE_TYPES.filter((type) =>
    isGranted('write', getRecordType(type)),
  );
  const canReadWeight = isGranted('read', 'Weight');
  if (writableTypes.length === 0 && !canReadWeight) return { status: 'denied' };
  return { status: 'granted', writableTypes, canReadWeight };
}

/** Returns false for a RemoteException and rejects for any other failure. */
async function deleteRecords(type: HealthSampleType, ids: readonly string[]): Promise<boolean> {
  try {
    await deleteRecordsByUuids(getRecordType(type), [], [...ids]);
    return true;
  } catch (error) {
    if (getErrorCode(error) === 'UNDERLYING_ERROR') return false;
    throw error;
  }
}

/**
 * An unknown ID and a lost connection are both a RemoteException. The ID counts as unknown only
 * if its deletion fails again directly after the service has answered another call.
 */
async function deleteRecordIfPresent(type: HealthSampleType, id: string): Promise<void> {
  if (await deleteRecords(type, [id])) return;
  await getGrantedPermissions();
  await deleteRecords(type, [id]);
}

function getRecordType(type: HealthSampleType) {
  if (type === 'weight') return 'Weight';
  return type === 'mindful' ? 'MindfulnessSession' : 'Nutrition';
}

function toRecord(sample: HealthSample, version: number): HealthConnectRecord {
  const metadata = {
    clientRecordId: sample.id,
    clientRecordVersion: version,
    recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
  };
  const startTime = new Date(sample.startAt).toISOString();
  if (sample.type === 'mindful') {
    return {
      recordType: 'MindfulnessSession',
      startTime,
      endTime: new Date(sample.endAt).toISOString(),
      mindfulnessSessionType: MindfulnessSessionType.UNKNOWN,
      metadata,
    };
  }
  const mass = { value: sample.amount, unit: MASS_UNITS[sample.unit] };
  if (sample.type === 'weight') {
    return { recordType: 'Weight', time: startTime, weight: mass, metadata };
  }
  return {
    recordType: 'Nutrition',
    startTime,
    endTime: new Date(sample.startAt + NUTRITION_DURATION_MS).toISOString(),
    mealType: MealType.UNKNOWN,
    [NUTRITION_FIELDS[sample.type]]: mass,
    metadata,
  };
}
