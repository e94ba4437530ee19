import { toOptions } from '@/components/ui/Option';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SiteView } from '@/domain/records/sitePoint';
import { SITE_VIEW_LABELS } from '@/strings/labels';

export const VIEW_OPTIONS = toOptions(SITE_VIEW_LABELS);

export function ViewControl(props: { value: SiteView; onChange: (view: SiteView) => void }) {
  return <SegmentedControl label="View" options={VIEW_OPTIONS} {...props} />;
}
