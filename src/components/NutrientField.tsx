import type { Nutrient } from '@/domain/records/nutrient';
import { useServices } from '@/hooks/useServices';

import { SelectField } from './form/SelectField';
import { toOptions, type Option } from './ui/Option';

const NUTRIENT_LABELS: Record<Nutrient, string> = {
  vitamin_a: 'Vitamin A',
  vitamin_b6: 'Vitamin B6',
  vitamin_b12: 'Vitamin B12',
  vitamin_c: 'Vitamin C',
  vitamin_d: 'Vitamin D',
  vitamin_e: 'Vitamin E',
  vitamin_k: 'Vitamin K',
  biotin: 'Biotin',
  folate: 'Folate',
  niacin: 'Niacin',
  calcium: 'Calcium',
  iron: 'Iron',
  magnesium: 'Magnesium',
  selenium: 'Selenium',
  zinc: 'Zinc',
};

const OPTIONS: Option<Nutrient | undefined>[] = [
  { value: undefined, label: 'None' },
  ...toOptions(NUTRIENT_LABELS),
];

interface NutrientFieldProps {
  value: Nutrient | undefined;
  onChange: (nutrient: Nutrient | undefined) => void;
}

export function NutrientField({ value, onChange }: NutrientFieldProps) {
  const { health } = useServices();
  return (
    <SelectField
      label="Nutrient"
      hint={`With health sync on, each supplement dose goes to ${health.appName} as that amount of this nutrient.`}
      options={OPTIONS}
      value={value}
      onChange={onChange}
    />
  );
}
