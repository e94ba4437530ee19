import {
  AuthorizationStatus,
  CategoryValueNotApplicable,
  authorizationStatusFor,
  deleteObjects,
  isHealthDataAvailable,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
  saveCategorySample,
  saveQuantitySample,
} from '@kingstinct/react-native-healthkit';
import { Linking } from 'react-native';

import {
  HEALTH_SAMPLE_TYPES,
  type HealthSample,
  type HealthSampleType,
} from '@/domain/healthSample';

import { applicationId } from '../../../storeConfig.json';
import type { Health, HealthAccess } from './Health';

const IDENTIFIERS = {
  weight: 'HKQuantityTypeIdentifierBodyMass',
  mindful: 'HKCategoryTypeIdentifierMindfulSession',
  vitamin_a: 'HKQuantityTypeIdentifierDietaryVitaminA',
  vitamin_b6: 'HKQuantityTypeIdentifierDietaryVitaminB6',
  vitamin_b12: 'HKQuantityTypeIdentifierDietaryVitaminB12',
  vitamin_c: 'HKQuantityTypeIdentifierDietaryVitaminC',
  vitamin_d: 'HKQuantityTypeIdentifierDietaryVitaminD',
  vitamin_e: 'HKQuantityTypeIdentifierDietaryVitaminE',
  vitamin_k: 'HKQuantityTypeIdentifierDietaryVitaminK',
  biotin: 'HKQuantityTypeIdentifierDietaryBiotin',
  folate: 'HKQuantityTypeIdentifierDietaryFolate',
  niacin: 'HKQuantityTypeIdentifierDietaryNiacin',
  calcium: 'HKQuantityTypeIdentifierDietaryCalcium',
  iron: 'HKQuantityTypeIdentifierDietaryIron',
  magnesium: 'HKQuantityTypeIdentifierDietaryMagnesium',
  selenium: 'HKQuantityTypeIdentifierDietarySelenium',
  zinc: 'HKQuantityTypeIdentifierDietaryZinc',
} as const satisfies Record<HealthSampleType, string>;

export function createDeviceHealthKit(): Health {
  return {
    appName: 'Apple Health',
    getAccess,
    async requestAccess() {
      // The result says only that the sheet closed, not what the user allowed.
      if (isHealthDataAvailable()) {
        await requestAuthorization({
          toShare: Object.values(IDENTIFIERS),
          toRead: [IDENTIFIERS.weight],
        });
      }
      return getAccess();
    },
    async writeSamples(samples, version) {
      for (const sample of samples) {
        if (!(await saveSample(sample, version))) {
          throw new Error(`HealthKit did not save a sample of type "${sample.type}"`);
        }
      }
    },
    async deleteSamples(type, ids) {
      for (const id of ids) {
        // Without `value`, this filter would match every sample that has the key.
        await deleteObjects(IDENTIFIERS[type], {
          metadata: { withMetadataKey: 'HKSyncIdentifier', value: id },
        });
      }
    },
    async getWeightChanges(cursor) {
      const { samples, deletedSamples, newAnchor } = await queryQuantitySamplesWithAnchor(
        IDENTIFIERS.weight,
        { anchor: cursor, unit: 'kg', limit: 0 },
      );
      return {
        weights: samples
          .filter((sample) => sample.sourceRevision.source.bundleIdentifier !== applicationId)
          .map(({ uuid, startDate, quantity }) => ({
            sampleId: uuid,
            measuredAt: startDate.getTime(),
            kilograms: quantity,
          })),
        deletedSampleIds: deletedSamples.map(({ uuid }) => uuid),
        cursor: newAnchor,
      };
    },
    openAccessSettings: () => Linking.openURL('x-apple-health://'),
    // Apple Health links to the policy in the App Store listing instead.
    subscribeToPrivacyPolicyRequests: () => () => undefined,
  };
}

async function getAccess(): Promise<HealthAccess> {
  if (!isHealthDataAvailable()) return { status: 'unavailable' };
  const writableTypes = HEALTH_SAMPLE_TYPES.filter(
    (type) => authorizationStatusFor(IDENTIFIERS[type]) === AuthorizationStatus.sharingAuthorized,
  );
  if (writableTypes.length === 0) return { status: 'denied' };
  // HealthKit hides read access and answers a refused read with no samples. A granted write shows
  // that the request, which includes the read, has been made.
  return { status: 'granted', writableTypes, canReadWeight: true };
}

function saveSample(sample: HealthSample, version: number): Promise<object | undefined> {
  const metadata = { HKSyncIdentifier: sample.id, HKSyncVersion: version, HKWasUserEntered: true };
  const start = new Date(sample.startAt);
  if (sample.type === 'mindful') {
    const value = CategoryValueNotApplicable.notApplicable;
    return saveCategorySample(IDENTIFIERS.mindful, value, start, new Date(sample.endAt), metadata);
  }
  const { type, unit, amount } = sample;
  return saveQuantitySample(IDENTIFIERS[type], unit, amount, start, start, metadata);
}
