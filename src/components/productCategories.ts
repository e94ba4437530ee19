import type { IconName } from './ui/Icon';

const ICONS_BY_CATEGORY = new Map<string, IconName>([
  ['Serum', 'water-outline'],
  ['Cream', 'ellipse-outline'],
  ['Sunscreen', 'sunny-outline'],
  ['Peel', 'layers-outline'],
  ['Device', 'flash-outline'],
  ['Supplement', 'nutrition-outline'],
]);

/** A category is free text. These are offered as shortcuts. */
export const SUGGESTED_PRODUCT_CATEGORIES = [...ICONS_BY_CATEGORY.keys()];

export function getProductIcon(category: string): IconName {
  return ICONS_BY_CATEGORY.get(category) ?? 'cube-outline';
}
