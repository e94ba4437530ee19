import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { TreatmentIcon } from '@/components/TreatmentIcon';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { summarizeTreatments, type PhotoPair } from '@/domain/progress/photoComparison';
import type { Session } from '@/domain/records/session';
import { getSessionDate, getSessionTitle } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectTreatmentsBetween } from '@/store/photoSelectors';
import { joinCaption } from '@/strings/createFormatter';

export function TreatmentsBetween({ pair }: { pair: PhotoPair }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const tables = useTables();
  const summaries = useMemo(
    () =>
      summarizeTreatments(selectTreatmentsBetween(tables, pair), (session) =>
        getSessionTitle(session, tables.treatmentTypes.getById(session.treatmentTypeId)),
      ),
    [tables, pair],
  );

  function describeLatest(session: Session, sessionCount: number): string {
    const date = getSessionDate(session);
    return joinCaption(
      `${sessionCount > 1 ? 'Last on ' : ''}${formatter.formatDate(date, today)}`,
      formatter.formatDose(session.dose, session.doseUnit),
    );
  }

  return (
    <Section title="Treatments in between">
      {summaries.length === 0 && (
        <Text color="secondaryText">Nothing was logged between these two photos.</Text>
      )}
      <RowGroup>
        {summaries.map(({ title, sessionCount, latestSession }) => (
          <ListRow
            key={title}
            leading={
              <TreatmentIcon type={tables.treatmentTypes.getById(latestSession.treatmentTypeId)} />
            }
            title={title}
            caption={describeLatest(latestSession, sessionCount)}
            value={formatter.formatCount(sessionCount, 'session')}
            onPress={() => navigation.navigate('SessionDetail', { sessionId: latestSession.id })}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
