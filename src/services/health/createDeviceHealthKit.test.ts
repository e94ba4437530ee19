import { applicationId } from '../../../storeConfig.json';
import { createDeviceHealthKit } from './createDeviceHealthKit';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationStatus: { notDetermined: 0, sharingDenied: 1, sharingAuthorized: 2 },
  CategoryValueNotApplicable: { notApplicable: 0 },
  authorizationStatusFor: jest.fn(),
  deleteObjects: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
  requestAuthorization: jest.fn(),
  saveCategorySample: jest.fn(),
  saveQuantitySample: jest.fn(),
}));

const healthKit = jest.requireMock<
  Record<
    | 'authorizationStatusFor'
    | 'deleteObjects'
    | 'isHealthDataAvailable'
    | 'queryQuantitySamplesWithAnchor'
    | 'requestAuthorization'
    | 'saveCategorySample'
    | 'saveQuantitySample',
    jest.Mock
  >
>('@kingstinct/react-native-healthkit');

const health = createDeviceHealthKit();
const SAMPLE = { id: 'zinc:1', type: 'zinc', startAt: 1000, amount: 15, unit: 'mg' } as const;

beforeEach(() => {
  jest.resetAllMocks();
  healthKit.isHealthDataAvailable.mockReturnValue(true);
  healthKit.saveCategorySample.mockResolvedValue({});
  healthKit.saveQuantitySample.mockResolvedValue({});
});

test('a device without HealthKit is unavailable', async () => {
  healthKit.isHealthDataAvailable.mockReturnValue(false);
  expect(await health.requestAccess()).toEqual({ status: 'unavailable' });
});

test('a completed request without any authorized type is denied', async () => {
  healthKit.requestAuthorization.mockResolvedValue(true);
  healthKit.authorizationStatusFor.mockReturnValue(1);
  expect(await health.requestAccess()).toEqual({ status: 'denied' });
});

test('weight is the only type requested for reading', async () => {
  await health.requestAccess();
  expect(healthKit.requestAuthorization).toHaveBeenCalledWith(
    expect.objectContaining({ toRead: ['HKQuantityTypeIdentifierBodyMass'] }),
  );
});

test('a partial grant lists its types', async () => {
  healthKit.authorizationStatusFor.mockImplementation((identifier) =>
    identifier === 'HKQuantityTypeIdentifierDietaryZinc' ? 2 : 1,
  );
  expect(await health.getAccess()).toMatchObject({ status: 'granted', writableTypes: ['zinc'] });
});

test('a nutrient is saved with its sync identifier and version', async () => {
  await health.writeSamples([SAMPLE], 7);
  expect(healthKit.saveQuantitySample).toHaveBeenCalledWith(
    'HKQuantityTypeIdentifierDietaryZinc',
    'mg',
    15,
    new Date(1000),
    new Date(1000),
    { HKSyncIdentifier: 'zinc:1', HKSyncVersion: 7, HKWasUserEntered: true },
  );
});

test('mindful minutes are saved as a category sample', async () => {
  await health.writeSamples([{ id: 'mindful:1', type: 'mindful', startAt: 0, endAt: 60_000 }], 7);
  expect(healthKit.saveCategorySample).toHaveBeenCalledWith(
    'HKCategoryTypeIdentifierMindfulSession',
    0,
    new Date(0),
    new Date(60_000),
    expect.objectContaining({ HKSyncIdentifier: 'mindful:1' }),
  );
});

test('a save without a result rejects', async () => {
  healthKit.saveQuantitySample.mockResolvedValue(undefined);
  await expect(health.writeSamples([SAMPLE], 7)).rejects.toThrow('did not save');
});

test('a deletion matches one sync identifier', async () => {
  await health.deleteSamples('zinc', ['zinc:1']);
  expect(healthKit.deleteObjects).toHaveBeenCalledWith('HKQuantityTypeIdentifierDietaryZinc', {
    metadata: { withMetadataKey: 'HKSyncIdentifier', value: 'zinc:1' },
  });
});

test("weight changes omit this app's own samples", async () => {
  const buildSample = (uuid: string, bundleIdentifier: string) => ({
    uuid,
    startDate: new Date(1000),
    quantity: 72.4,
    sourceRevision: { source: { bundleIdentifier } },
  });
  healthKit.queryQuantitySamplesWithAnchor.mockResolvedValue({
    samples: [buildSample('own', applicationId), buildSample('external', 'scale')],
    deletedSamples: [{ uuid: 'deleted' }],
    newAnchor: 'anchor-2',
  });
  expect(await health.getWeightChanges('anchor-1', 2000)).toEqual({
    weights: [{ sampleId: 'external', measuredAt: 1000, kilograms: 72.4 }],
    deletedSampleIds: ['deleted'],
    cursor: 'anchor-2',
  });
});
