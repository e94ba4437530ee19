import { useNavigation } from '@react-navigation/native';

import { TreatmentIcon } from '@/components/TreatmentIcon';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import type { Session } from '@/domain/records/session';
import { getSessionDate, getSessionDose, getSessionTitle } from '@/domain/session';
import { useAddedRecord } from '@/hooks/useAddedRecord';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords, useTables } from '@/hooks/useRecords';
import { selectRecentTreatments, type SessionSource } from '@/store/sessionPrefill';
import { joinCaption } from '@/strings/createFormatter';
import { describeDose } from '@/strings/doseDescriptions';

import { TreatmentGrid } from './TreatmentGrid';

interface TreatmentChoiceScreenProps {
  offersRecent: boolean;
  onChoose: (source: SessionSource) => void;
}

/** The first step of a new session that nothing prefills. */
export function TreatmentChoiceScreen({ offersRecent, onChoose }: TreatmentChoiceScreenProps) {
  const navigation = useNavigation();
  const tables = useTables();
  const recentSessions = offersRecent ? selectRecentTreatments(tables) : [];
  const types = tables.treatmentTypes.records.filter((type) => !type.archived);
  useAddedRecord(tables.treatmentTypes.records, (treatmentTypeId) => onChoose({ treatmentTypeId }));

  return (
    <Screen title="New session" leading="close">
      {recentSessions.length > 0 && (
        <Section title="Recent">
          <RowGroup>
            {recentSessions.map((session) => (
              <RecentRow
                key={session.id}
                session={session}
                onPress={() => onChoose({ repeatSessionId: session.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Section title={recentSessions.length > 0 ? 'All treatments' : 'What are you logging?'}>
        <TreatmentGrid
          types={types}
          onSelect={(treatmentTypeId) => onChoose({ treatmentTypeId })}
        />
        <Button
          label="Add a treatment type"
          variant="text"
          icon="add"
          onPress={() => navigation.navigate('TreatmentTypeEditor')}
        />
      </Section>
    </Screen>
  );
}

function RecentRow({ session, onPress }: { session: Session; onPress: () => void }) {
  const formatter = useFormatter();
  const today = useToday();
  const type = useRecords((tables) => tables.treatmentTypes.getById(session.treatmentTypeId));
  const date = getSessionDate(session);
  const dose = getSessionDose(session);
  return (
    <ListRow
      leading={<TreatmentIcon type={type} />}
      title={getSessionTitle(session, type)}
      caption={joinCaption(
        dose && describeDose(dose, formatter),
        `Last logged ${formatter.formatRelativeDay(date, today)}`,
      )}
      onPress={onPress}
    />
  );
}
