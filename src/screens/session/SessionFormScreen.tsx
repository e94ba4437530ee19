import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';

import { DateTimePill } from '@/components/form/DateTimePill';
import { Field } from '@/components/form/Field';
import { Banner } from '@/components/ui/Banner';
import { BelowFold } from '@/components/ui/BelowFold';
import { Button } from '@/components/ui/Button';
import { playHaptic } from '@/components/ui/haptics';
import { Screen } from '@/components/ui/Screen';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { useToast } from '@/components/ui/useToast';
import { getUtcOffsetMinutes } from '@/domain/localDate';
import type { Session } from '@/domain/records/session';
import type { SessionInput } from '@/domain/session';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useMoveStepsOffer } from '@/hooks/useMoveStepsOffer';
import { usePhotoCleanupPause } from '@/hooks/usePhotoCleanupPause';
import { saveSessions } from '@/store/sessionActions';
import { describeDoseWarning } from '@/strings/doseDescriptions';

import { DetailsSection } from './DetailsSection';
import { DoseSection } from './DoseSection';
import { PlacementSection } from './PlacementSection';
import { ScheduleNotices } from './ScheduleNotices';
import { TreatmentSection } from './TreatmentSection';
import { useScheduleLink } from './useScheduleLink';
import { useSessionForm } from './useSessionForm';

/** A session that was logged in another time zone is edited in that zone's time. */
function getForeignUtcOffset(session: Session | undefined): number | undefined {
  if (!session || session.utcOffsetMinutes === getUtcOffsetMinutes(session.occurredAt))
    return undefined;
  return session.utcOffsetMinutes;
}

export function SessionFormScreen({ initialInput }: { initialInput: SessionInput }) {
  usePhotoCleanupPause();
  const context = useAppContext();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const offerStepMove = useMoveStepsOffer();

  // A fixed ID makes a repeated save replace the session instead of adding another.
  const [sessionId] = useState(() => initialInput.id ?? context.services.idGenerator.createId());
  const form = useSessionForm(initialInput);
  const { previous, values } = form;
  const scheduleLink = useScheduleLink(form, sessionId, initialInput.scheduleItemId);
  const leaveScreen = useDiscardGuard(form.isDirty);
  const {
    field: { ref: timeRef, onChange: changeTime },
    fieldState: timeState,
  } = useController({
    control: form.control,
    name: 'occurredAt',
  });
  const utcOffsetMinutes = getForeignUtcOffset(previous);
  const isSaved = useRef(false);

  const save = useAction(async (input: SessionInput) => {
    const scheduleItemId = values.isLinkedToSchedule ? scheduleLink.item?.id : undefined;
    const [session] = await saveSessions(context, [
      { ...input, id: sessionId, utcOffsetMinutes, scheduleItemId, importId: previous?.importId },
    ]);
    isSaved.current = true;
    playHaptic('success');
    showToast({ message: 'Session saved' });
    leaveScreen();
    if (session && !previous) offerStepMove(session);
  });

  async function confirmWarnings(): Promise<boolean> {
    // The vial picker has already asked about an expired vial that was chosen in it.
    const wasVialPicked = values.vialId !== form.initialValues.vialId;
    const warnings = form.warnings.filter(({ kind }) => kind !== 'expired' || !wasVialPicked);
    if (warnings.length === 0) return true;
    playHaptic('warning');
    return confirm({
      title: 'Check this dose',
      warnings: warnings.map((warning) => describeDoseWarning(warning, formatter)),
      confirmLabel: 'Save anyway',
      cancelLabel: 'Go back',
    });
  }

  const submit = () =>
    form.handleSubmit(async (input) => {
      if (!isSaved.current && (await confirmWarnings())) await save.run(input);
    })();

  return (
    <Screen
      title={previous ? 'Edit session' : 'New session'}
      leading="close"
      headerRight={
        <DateTimePill
          value={values.occurredAt}
          utcOffsetMinutes={utcOffsetMinutes}
          onChange={changeTime}
        />
      }
      footer={<Button label="Save session" loading={save.isPending} onPress={submit} />}
    >
      {timeState.error && (
        <Field ref={timeRef}>
          <Banner tone="error" message={timeState.error.message ?? ''} />
        </Field>
      )}
      <ScheduleNotices form={form} link={scheduleLink} />
      <TreatmentSection form={form} />
      <DoseSection form={form} />
      <PlacementSection form={form} scheduleItem={scheduleLink.item} />
      <BelowFold>
        <DetailsSection form={form} />
      </BelowFold>
    </Screen>
  );
}
