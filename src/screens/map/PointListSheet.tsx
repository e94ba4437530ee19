import { OptionSheet } from '@/components/ui/OptionSheet';
import { getPointLabel } from '@/domain/map/sites';
import type { DoseUnit } from '@/domain/records/fields';
import type { SitePoint } from '@/domain/records/sitePoint';
import { useFormatter } from '@/hooks/useFormatter';
import { joinCaption } from '@/strings/createFormatter';

interface PointListSheetProps {
  points: readonly SitePoint[];
  doseUnit: DoseUnit;
  selectedId: string | undefined;
  onSelect: (pointId: string) => void;
  onClose: () => void;
}

/** Selects one of the draft's points by name, for editing or deleting it. */
export function PointListSheet({
  points,
  doseUnit,
  selectedId,
  ...sheetProps
}: PointListSheetProps) {
  const { formatDose } = useFormatter();
  const options = points.map((point) => ({
    value: point.id,
    label: getPointLabel(point),
    caption: joinCaption(point.coversZone && 'Whole zone', formatDose(point.dose, doseUnit)),
  }));
  return (
    <OptionSheet
      visible
      title="Points in this session"
      options={options}
      value={selectedId}
      {...sheetProps}
    />
  );
}
