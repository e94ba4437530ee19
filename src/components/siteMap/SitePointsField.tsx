import type { Area, DoseUnit } from '@/domain/records/fields';
import type { SitePoint } from '@/domain/records/sitePoint';
import type { SiteContext } from '@/store/mapSelectors';

interface SitePointsFieldProps extends SiteContext {
  points: SitePoint[];
  onChange: (points: SitePoint[]) => void;
  /** The unit of the points' doses. With `none`, pick mode asks for no dose. */
  doseUnit: DoseUnit;
  area: Area;
}

export function SitePointsField(_props: SitePointsFieldProps) {
  return null;
}
