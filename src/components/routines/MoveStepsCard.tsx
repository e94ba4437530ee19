import { useNavigation } from '@react-navigation/native';

import { TreatmentIcon } from '@/components/TreatmentIcon';
import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { StatusChip } from '@/components/ui/StatusChip';
import { calculateDeduction, toDose } from '@/domain/dose';
import { getVialContents } from '@/domain/vial';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import { selectVialSteps } from '@/store/stepSelectors';
import { selectVialState } from '@/store/vialSelectors';
import { joinCaption } from '@/strings/createFormatter';
import { describeDoseSequence, describeSchedule } from '@/strings/scheduleDescriptions';

/** The steps that draw from a vial, with the offer to move them. Renders nothing without steps. */
export function MoveStepsCard({ vialId }: { vialId: string }) {
  const navigation = useNavigation();
  const tables = useTables();
  const today = useToday();
  const formatter = useFormatter();
  const vial = tables.vials.getById(vialId);
  const steps = selectVialSteps(tables, vialId);
  if (!vial || steps.length === 0) return null;

  const { status, isExpired } = selectVialState(tables, vial, today);
  const isFinished = status === 'empty' || status === 'discarded';
  const hasMismatchedStep = steps.some(({ step }) => {
    const unitDose = toDose(1, step.doseUnit, step.doseBasis);
    return unitDose && calculateDeduction(getVialContents(vial), unitDose) === undefined;
  });

  return (
    <Section title="Scheduled">
      {(isFinished || isExpired) && (
        <Banner
          tone="warning"
          message={`This vial is ${isFinished ? status : 'expired'}, and its steps still draw from it.`}
        />
      )}
      {hasMismatchedStep && (
        <Banner
          tone="warning"
          message="A step’s dose no longer matches this vial’s unit or substances. Open its routine and enter the dose again."
        />
      )}
      <RowGroup>
        {steps.map(({ routine, step }) => (
          <ListRow
            key={step.id}
            leading={<TreatmentIcon type={tables.treatmentTypes.getById(step.treatmentTypeId)} />}
            title={routine.name}
            caption={joinCaption(
              describeDoseSequence(step, formatter),
              describeSchedule(step, { startDate: routine.startDate, today, formatter }),
            )}
            trailing={!routine.active && <StatusChip label="Paused" tone="warning" />}
            onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
          />
        ))}
        <ListRow
          icon="swap-horizontal"
          title="Move to another vial"
          onPress={() => navigation.navigate('MoveSteps', { vialId })}
        />
      </RowGroup>
    </Section>
  );
}
