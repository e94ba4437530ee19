import { Platform } from 'react-native';

import { subscriptionProductId as productId } from '../../../storeConfig.json';
import type { BillingModule, NativeOffer } from './billingModule';
import { createDeviceEntitlementService } from './createDeviceEntitlementService';

const mockBilling: jest.Mocked<BillingModule> = {
  getOffers: jest.fn(),
  getPurchases: jest.fn(),
  purchase: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  addListener: jest.fn(),
};
jest.mock('./billingModule', () => ({ getBillingModule: () => mockBilling }));

const PAID_PHASE = { displayPrice: '£3.99', isFree: false, isoPeriod: 'P1M' };
const BASE_OFFER: NativeOffer = { offerToken: 'base', phases: [PAID_PHASE] };
const TRIAL_OFFER: NativeOffer = {
  offerToken: 'trial',
  phases: [{ displayPrice: 'Free', isFree: true, isoPeriod: 'P3D' }, PAID_PHASE],
};

const service = createDeviceEntitlementService();

beforeEach(() => {
  jest.resetAllMocks();
  jest.useRealTimers();
  mockBilling.getOffers.mockResolvedValue([BASE_OFFER, TRIAL_OFFER]);
  mockBilling.getPurchases.mockResolvedValue([]);
  mockBilling.purchase.mockResolvedValue('purchased');
  mockBilling.acknowledgePurchase.mockResolvedValue();
  mockBilling.syncPurchases.mockResolvedValue();
});

describe('getEntitlement', () => {
  test("another product's purchase is inactive", async () => {
    mockBilling.getPurchases.mockResolvedValue([{ productId: 'other', state: 'purchased' }]);
    expect(await service.getEntitlement()).toEqual({ active: false });
  });

  test('a trial reports its end', async () => {
    mockBilling.getPurchases.mockResolvedValue([
      { productId, state: 'purchased', isTrial: true, expiresAt: 5000 },
    ]);
    expect(await service.getEntitlement()).toEqual({
      active: true,
      trialEndsAt: 5000,
      expiresAt: 5000,
    });
  });

  test('a pending purchase is neither granted nor acknowledged', async () => {
    mockBilling.getPurchases.mockResolvedValue([
      { productId, state: 'pending', unacknowledgedToken: 'token' },
    ]);
    expect(await service.getEntitlement()).toEqual({ active: false, pending: true });
    expect(mockBilling.acknowledgePurchase).not.toHaveBeenCalled();
  });

  describe('with an unacknowledged purchase', () => {
    beforeEach(() => {
      mockBilling.getPurchases.mockResolvedValue([
        { productId, state: 'purchased', unacknowledgedToken: 'token' },
      ]);
    });

    test('acknowledges it', async () => {
      await service.getEntitlement();
      expect(mockBilling.acknowledgePurchase).toHaveBeenCalledWith('token');
    });

    test('grants access even if acknowledging fails', async () => {
      mockBilling.acknowledgePurchase.mockRejectedValue({ code: 'ERR_BILLING_UNREACHABLE' });
      expect(await service.getEntitlement()).toEqual({ active: true });
    });
  });

  test('no answer in 15 seconds is unreachable', async () => {
    jest.useFakeTimers();
    mockBilling.getPurchases.mockReturnValue(new Promise(() => undefined));
    const request = service.getEntitlement();
    jest.advanceTimersByTime(15_000);
    await expect(request).rejects.toMatchObject({ reason: 'unreachable' });
  });
});

describe('getOffer', () => {
  test('an eligible account gets the trial and the price after it', async () => {
    expect(await service.getOffer()).toEqual({
      displayPrice: '£3.99',
      period: { count: 1, unit: 'month' },
      trialPeriod: { count: 3, unit: 'day' },
    });
  });

  test('an ineligible account gets no trial', async () => {
    mockBilling.getOffers.mockResolvedValue([BASE_OFFER]);
    expect((await service.getOffer()).trialPeriod).toBeUndefined();
  });

  test('a product without offers is refused', async () => {
    mockBilling.getOffers.mockResolvedValue([]);
    await expect(service.getOffer()).rejects.toMatchObject({ reason: 'refused' });
  });
});

describe('purchasing', () => {
  test.each([
    ['startTrial', 'trial'],
    ['purchase', 'base'],
  ] as const)('%s uses the %s offer', async (method, offerToken) => {
    await service[method]();
    expect(mockBilling.purchase).toHaveBeenCalledWith(productId, offerToken);
  });

  test('startTrial never falls back to a paid offer', async () => {
    mockBilling.getOffers.mockResolvedValue([BASE_OFFER]);
    await expect(service.startTrial()).rejects.toMatchObject({ reason: 'refused' });
  });

  test('a pending result grants nothing', async () => {
    mockBilling.purchase.mockResolvedValue('pending');
    expect(await service.purchase()).toEqual({ active: false, pending: true });
  });

  test('a completed purchase is active even if the next query fails', async () => {
    mockBilling.getPurchases.mockRejectedValue({ code: 'ERR_BILLING_UNREACHABLE' });
    expect(await service.purchase()).toEqual({ active: true });
  });

  test.each([
    ['ERR_BILLING_CANCELLED', 'cancelled'],
    ['ERR_BILLING_UNREACHABLE', 'unreachable'],
    ['ERR_BILLING_REFUSED', 'refused'],
    ['ERR_UNEXPECTED', 'refused'],
  ])('code %s maps to %s', async (code, reason) => {
    mockBilling.purchase.mockRejectedValue({ code });
    await expect(service.purchase()).rejects.toMatchObject({ reason });
  });
});

test('restore syncs with the store on iOS only', async () => {
  await service.restore();
  expect(mockBilling.syncPurchases).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});
