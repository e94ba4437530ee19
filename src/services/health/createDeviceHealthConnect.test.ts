import * as healthConnectLibrary from 'react-native-health-connect';

import { applicationId } from '../../../storeConfig.json';
import { createDeviceHealthConnect } from './createDeviceHealthConnect';

const mockRationale = { consumeRequest: jest.fn(), addListener: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockRationale }));
jest.mock('react-native-health-connect');

const healthConnect = jest.mocked(healthConnectLibrary);
const health = createDeviceHealthConnect();

const NOW = Date.parse('2027-01-31T08:00:00Z');
const CURSOR = JSON.stringify({ changesToken: 'token-1', readAt: Date.parse('2026-12-01') });
const NO_CHANGES = {
  upsertionChanges: [],
  deletionChanges: [],
  nextChangesToken: 'token-2',
  changesTokenExpired: false,
  hasMore: false,
};

function buildWeightRecord(id: string, dataOrigin = 'scale') {
  return {
    recordType: 'Weight' as const,
    time: '2027-01-31T08:00:00Z',
    weight: {
      inKilograms: 72,
      inGrams: 72e3,
      inMilligrams: 72e6,
      inMicrograms: 72e9,
      inOunces: 2539.7,
      inPounds: 158.7,
    },
    metadata: { id, dataOrigin },
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  healthConnect.getSdkStatus.mockResolvedValue(3);
  healthConnect.initialize.mockResolvedValue(true);
  healthConnect.getGrantedPermissions.mockResolvedValue([]);
  healthConnect.getChanges.mockResolvedValue(NO_CHANGES);
  healthConnect.readRecords.mockResolvedValue({ records: [] });
});

describe('access', () => {
  test('a provider that needs an update is unavailable', async () => {
    healthConnect.getSdkStatus.mockResolvedValue(2);
    expect(await health.requestAccess()).toEqual({ status: 'unavailable' });
  });

  test('no granted permission is denied', async () => {
    expect(await health.requestAccess()).toEqual({ status: 'denied' });
  });

  test('a partial grant lists its types', async () => {
    healthConnect.getGrantedPermissions.mockResolvedValue([
      { accessType: 'write', recordType: 'Weight' },
    ]);
    expect(await health.getAccess()).toEqual({
      status: 'granted',
      writableTypes: ['weight'],
      canReadWeight: false,
    });
  });
});

describe('writing', () => {
  test('a nutrient is an interval record with its client ID and version', async () => {
    await health.writeSamples(
      [{ id: 'vitamin_d:1', type: 'vitamin_d', startAt: NOW, amount: 25, unit: 'mcg' }],
      7,
    );
    expect(healthConnect.insertRecords).toHaveBeenCalledWith([
      {
        recordType: 'Nutrition',
        startTime: '2027-01-31T08:00:00.000Z',
        endTime: '2027-01-31T08:00:01.000Z',
        mealType: 0,
        vitaminD: { value: 25, unit: 'micrograms' },
        metadata: { clientRecordId: 'vitamin_d:1', clientRecordVersion: 7, recordingMethod: 3 },
      },
    ]);
  });

  test('a weight keeps its unit', async () => {
    await health.writeSamples(
      [{ id: 'w', type: 'weight', startAt: NOW, amount: 160, unit: 'lb' }],
      7,
    );
    expect(healthConnect.insertRecords.mock.lastCall?.[0]).toMatchObject([
      { recordType: 'Weight', weight: { value: 160, unit: 'pounds' } },
    ]);
  });

  test('mindful minutes are a mindfulness session', async () => {
    await health.writeSamples(
      [{ id: 'm', type: 'mindful', startAt: NOW, endAt: NOW + 600_000 }],
      7,
    );
    expect(healthConnect.insertRecords.mock.lastCall?.[0]).toMatchObject([
      { recordType: 'MindfulnessSession', endTime: '2027-01-31T08:10:00.000Z' },
    ]);
  });
});

describe('deleting', () => {
  test('an unknown ID does not keep the other records', async () => {
    healthConnect.deleteRecordsByUuids.mockImplementation((_type, _uuids, ids) =>
      ids.includes('unknown')
        ? Promise.reject(Object.assign(new Error(), { code: 'UNDERLYING_ERROR' }))
        : Promise.resolve(),
    );
    await health.deleteSamples('zinc', ['unknown', 'known']);
    expect(healthConnect.deleteRecordsByUuids).toHaveBeenLastCalledWith('Nutrition', [], ['known']);
  });

  test('a lost connection rejects', async () => {
    const error = { code: 'UNDERLYING_ERROR' };
    healthConnect.deleteRecordsByUuids.mockRejectedValue(error);
    healthConnect.getGrantedPermissions.mockRejectedValue(error);
    await expect(health.deleteSamples('zinc', ['known'])).rejects.toBe(error);
  });

  test('a permission error rejects', async () => {
    healthConnect.deleteRecordsByUuids.mockRejectedValue({ code: 'PERMISSION_ERROR' });
    await expect(health.deleteSamples('zinc', ['known'])).rejects.toEqual({
      code: 'PERMISSION_ERROR',
    });
  });
});

describe('reading weight', () => {
  test("the first read follows pages and omits this app's own records", async () => {
    healthConnect.readRecords
      .mockResolvedValueOnce({ records: [buildWeightRecord('own', applicationId)], pageToken: '2' })
      .mockResolvedValueOnce({ records: [buildWeightRecord('external')] });
    const { weights } = await health.getWeightChanges(undefined, NOW);
    expect(weights).toEqual([{ sampleId: 'external', measuredAt: NOW, kilograms: 72 }]);
  });

  test('a later read collects every page of changes', async () => {
    const upsertionChanges = [{ record: buildWeightRecord('added') }];
    healthConnect.getChanges
      .mockResolvedValueOnce({ ...NO_CHANGES, upsertionChanges, hasMore: true })
      .mockResolvedValueOnce({ ...NO_CHANGES, deletionChanges: [{ recordId: 'deleted' }] });
    expect(await health.getWeightChanges(CURSOR, NOW)).toMatchObject({
      weights: [{ sampleId: 'added' }],
      deletedSampleIds: ['deleted'],
    });
  });

  test('an expired token reads from the time of the previous read', async () => {
    healthConnect.getChanges.mockResolvedValueOnce({ ...NO_CHANGES, changesTokenExpired: true });
    await health.getWeightChanges(CURSOR, NOW);
    expect(healthConnect.readRecords).toHaveBeenCalledWith('Weight', {
      timeRangeFilter: { operator: 'after', startTime: '2026-12-01T00:00:00.000Z' },
    });
  });
});

test('the privacy policy request that launched the app is reported', () => {
  mockRationale.consumeRequest.mockReturnValueOnce(true);
  const listener = jest.fn();
  health.subscribeToPrivacyPolicyRequests(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
