import type { Tone } from '@/theme/colors';

import type { IconName } from './Icon';

/** One choice of a segmented control, option sheet or select field. */
export interface Option<Value> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
  status?: { label: string; tone: Tone };
}

/** Turns a label table such as `AREA_LABELS` into options, in the table's order. */
export function toOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
