import { useNavigation } from '@react-navigation/native';

import { FactRow } from '@/components/ui/FactRow';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import type { Session } from '@/domain/records/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useRecords';
import type { Tables } from '@/store/tables';
import type { Formatter } from '@/strings/createFormatter';
import { AREA_LABELS, ROUTE_LABELS } from '@/strings/labels';

function listFacts(
  session: Session,
  tables: Tables,
  formatter: Formatter,
): [string, string | undefined][] {
  const { wasteMl, durationMinutes, needleDepthMm, route, vialContents } = session;
  const item = tables.scheduleItems.getById(session.scheduleItemId);
  return [
    ['Treatment', tables.treatmentTypes.getById(session.treatmentTypeId)?.name],
    ['Area', AREA_LABELS[session.area]],
    ['Substance', session.substance],
    ['Batch', session.batch],
    ['Route', route && ROUTE_LABELS[route]],
    ['Waste', wasteMl ? formatter.formatVolume(wasteMl) : undefined],
    [
      'Taken from the vial',
      vialContents && formatter.formatDose(session.deductedAmount, vialContents.amountUnit),
    ],
    ['Duration', durationMinutes ? formatter.formatMinutes(durationMinutes) : undefined],
    ['Needle depth', needleDepthMm ? `${formatter.formatNumber(needleDepthMm)} mm` : undefined],
    ['Side effects', session.sideEffects?.join(', ')],
    ['Clinic', session.clinic],
    ['Routine', tables.routines.getById(item?.routineId)?.name],
  ];
}

export function SessionFacts({ session }: { session: Session }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const tables = useTables();
  const vial = tables.vials.getById(session.vialId);
  return (
    <Section title="Details">
      <RowGroup>
        {listFacts(session, tables, formatter).map(
          ([label, value]) => value && <FactRow key={label} label={label} value={value} />,
        )}
        {vial && (
          <ListRow
            icon="vial"
            title={vial.productName}
            caption="Open vial"
            onPress={() => navigation.navigate('VialDetail', { vialId: vial.id })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
