import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { toLocalDate } from '@/domain/localDate';
import type { Runway } from '@/domain/schedule/runway';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectLowVials } from '@/store/lowVials';

export function ReorderSection() {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const tables = useTables();
  const now = useNow();
  const lowVials = useMemo(() => selectLowVials(tables, now), [tables, now]);
  if (lowVials.length === 0) return null;

  function describeShortage({ firstUncoveredDose }: Runway): string {
    if (!firstUncoveredDose) return 'Time to reorder';
    if (firstUncoveredDose.inDays <= 0) return 'Not enough for the next dose';
    return `Runs short ${formatter.formatRelativeDay(firstUncoveredDose.date, toLocalDate(now))}`;
  }

  return (
    <Section title="Running low">
      <RowGroup>
        {lowVials.map(({ vial, runway }) => (
          <ListRow
            key={vial.id}
            leading={<IconTile name="vial" tone="warning" />}
            title={vial.productName}
            caption={describeShortage(runway)}
            onPress={() => navigation.navigate('VialDetail', { vialId: vial.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
