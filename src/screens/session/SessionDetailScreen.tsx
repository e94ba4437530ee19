import { useState } from 'react';

import { DrawCard } from '@/components/dose/DrawCard';
import { HealthSyncRow } from '@/components/HealthSyncRow';
import { SessionPhotos } from '@/components/photos/SessionPhotos';
import { SessionSiteMap } from '@/components/siteMap/SessionSiteMap';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { toLocalDate } from '@/domain/localDate';
import type { Session } from '@/domain/records/session';
import { getSessionDose, getSessionTitle } from '@/domain/session';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import { deleteSessions } from '@/store/sessionActions';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { describeDose } from '@/strings/doseDescriptions';

import { SessionFacts } from './SessionFacts';

function describeDeletion(
  { vialId, deductedAmount, vialContents, photos }: Session,
  formatter: Formatter,
): string {
  return [
    vialId &&
      vialContents &&
      `${formatter.formatDose(deductedAmount, vialContents.amountUnit)} goes back to the vial.`,
    photos.length > 0 &&
      `Its ${formatter.formatCount(photos.length, 'photo')} will be deleted too.`,
    'This can’t be undone.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function SessionDetailScreen({ route, navigation }: ScreenProps<'SessionDetail'>) {
  const { sessionId } = route.params;
  const context = useAppContext();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const showToast = useToast();
  const guardEntitlement = useEntitlementGuard();
  // Keeps the content on screen while it slides away after a deletion.
  const [deletedSession, setDeletedSession] = useState<Session>();
  const session = useRecords((tables) => tables.sessions.getById(sessionId)) ?? deletedSession;

  const deletion = useAction(async () => {
    setDeletedSession(session);
    await deleteSessions(context, [sessionId]);
    showToast({ message: 'Session deleted' });
    navigation.goBack();
  }, 'Couldn’t delete the session. Try again.');

  if (!session) {
    return (
      <Screen title="Session">
        <EmptyState
          icon="trash-outline"
          title="Session deleted"
          message="It is no longer in your log."
        />
      </Screen>
    );
  }

  const confirmDeletion = async () => {
    const message = describeDeletion(session, formatter);
    if (
      await confirm({
        title: 'Delete this session?',
        message,
        confirmLabel: 'Delete',
        destructive: true,
      })
    )
      await deletion.run();
  };
  const dose = getSessionDose(session);

  return (
    <Screen
      title="Session"
      headerRight={
        <Chip label="Edit" onPress={() => navigation.push('SessionEditor', { sessionId })} />
      }
      footer={
        <Button
          label="Log again"
          onPress={() =>
            guardEntitlement(() => navigation.push('SessionEditor', { repeatSessionId: sessionId }))
          }
        />
      }
    >
      <SessionSummary session={session} />
      {session.vialContents && dose && <DrawCard contents={session.vialContents} dose={dose} />}
      <SessionSiteMap session={session} />
      <SessionFacts session={session} />
      {session.notes !== '' && (
        <Section title="Notes">
          <Card>
            <Text selectable>{session.notes}</Text>
          </Card>
        </Section>
      )}
      <SessionPhotos session={session} />
      <HealthSyncRow session={session} />
      <Button label="Delete session" variant="destructiveText" onPress={confirmDeletion} />
    </Screen>
  );
}

function SessionSummary({ session }: { session: Session }) {
  const formatter = useFormatter();
  const today = useToday();
  const type = useRecords((tables) => tables.treatmentTypes.getById(session.treatmentTypeId));
  const { occurredAt, utcOffsetMinutes } = session;
  const dose = getSessionDose(session);
  return (
    <HighlightCard>
      <Text variant="overline" color="onAccentContainer">
        {joinCaption(
          formatter.formatDayHeading(toLocalDate(occurredAt, utcOffsetMinutes), today),
          formatter.formatTime(occurredAt, utcOffsetMinutes),
        )}
      </Text>
      <Text role="heading" variant="cardTitle">
        {getSessionTitle(session, type)}
      </Text>

      {dose && <Text variant="figure">{describeDose(dose, formatter)}</Text>}
    </HighlightCard>
  );
}
