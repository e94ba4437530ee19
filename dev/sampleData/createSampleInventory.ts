import { calculateDeduction, type Dose } from '@/domain/dose';
import { addLocalDays, toLocalDate } from '@/domain/localDate';
import type { Timestamp } from '@/domain/records/fields';
import type { Product } from '@/domain/records/product';
import type { Vial } from '@/domain/records/vial';
import { getVialContents, sumBalance } from '@/domain/vial';

type VialTemplate = Omit<Vial, 'id' | 'createdAt' | 'adjustments' | 'reorderDays'>;

export const VIAL_TEMPLATES = {
  glp1: {
    kind: 'premixed',
    productName: 'Tirzepatide',
    substance: 'Tirzepatide',
    amount: 20,
    amountUnit: 'mg',
    fillVolumeMl: 2,
  },
  blend: {
    kind: 'powder',
    productName: 'BPC-157 + TB-500',
    substance: 'BPC-157 + TB-500',
    amount: 10,
    amountUnit: 'mg',
    diluentMl: 2,
    discardAfterDays: 60,
    components: [
      { substance: 'BPC-157', amount: 5 },
      { substance: 'TB-500', amount: 5 },
    ],
  },
  spare: {
    kind: 'powder',
    productName: 'GHK-Cu',
    substance: 'GHK-Cu',
    amount: 50,
    amountUnit: 'mg',
  },
} satisfies Record<string, VialTemplate>;

const PRODUCT_CATEGORIES = {
  'Vitamin C serum': 'Serum',
  Moisturiser: 'Cream',
  'Sunscreen SPF 50': 'Sunscreen',
  'Retinol 0.3%': 'Serum',
  'Vitamin D': 'Supplement',
};

export function createSampleProducts(createId: () => string): Product[] {
  return Object.entries(PRODUCT_CATEGORIES).map(([name, category]) => ({
    id: createId(),
    name,
    category,
  }));
}

export function createSampleVial(template: VialTemplate, id: string, createdAt: Timestamp): Vial {
  const date = toLocalDate(createdAt);
  return {
    ...template,
    id,
    batch: `${template.productName[0]}${date.slice(2, 7).replace('-', '')}`,
    expiry: addLocalDays(date, 365),
    reconstitutedAt: template.diluentMl ? date : undefined,
    reorderDays: 7,
    adjustments: [],
    createdAt,
  };
}

/** A series of identical vials. The next one opens when a dose no longer fits. */
export function createVialSeries(
  template: VialTemplate,
  createId: () => string,
  createdAt: Timestamp,
) {
  let currentVial = createSampleVial(template, createId(), createdAt);
  let remainingAmount = currentVial.amount;
  const vials = [currentVial];

  return {
    vials,
    getCurrentVial: () => currentVial,
    drawDose(dose: Dose, occurredAt: Timestamp): Vial {
      const deductedAmount = calculateDeduction(getVialContents(currentVial), dose) ?? 0;
      const vial = currentVial;
      remainingAmount = sumBalance([remainingAmount, -deductedAmount], vial.amount);
      if (remainingAmount < deductedAmount) {
        if (remainingAmount > 0) vial.discardedAt = occurredAt;
        currentVial = createSampleVial(template, createId(), occurredAt);
        remainingAmount = currentVial.amount;
        vials.push(currentVial);
      }
      return vial;
    },
  };
}
