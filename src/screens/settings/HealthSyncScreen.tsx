import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { useToast } from '@/components/ui/useToast';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords, useTables } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { removeAllHealthSamples } from '@/store/healthActions';
import { selectIsHealthSyncOn, selectUnsyncedCount } from '@/store/healthSelectors';

import { useOpenHealthSettings } from './useOpenHealthSettings';

export function HealthSyncScreen() {
  const { appName } = useServices().health;
  const isOn = useRecords(selectIsHealthSyncOn);
  const hasSamples = useRecords((tables) => tables.healthSyncEntries.records.length > 0);
  return (
    <Screen title="What syncs">
      {isOn ? (
        <SyncStatusBanner />
      ) : (
        <Banner tone="neutral" title="Sync is off" message="Turn it on in Settings." />
      )}
      <Section
        title={`To ${appName}`}
        footnote={`Your edits and deletions follow. Injections, other doses, sites, notes and photos are never written to ${appName}.`}
      >
        <RowGroup>
          <ListRow icon="scale-outline" title="Weight" caption="Each weight you add in Progress." />
          <ListRow
            icon="nutrition-outline"
            title="Supplement nutrients"
            caption="Supplement sessions whose product has a nutrient set, with a dose in g, mg or mcg. Vitamin D can also be in IU."
          />
          <ListRow
            icon="leaf-outline"
            title="Mindful minutes"
            caption="The duration of each session you mark as mindful."
          />
        </RowGroup>
      </Section>
      <Section title={`From ${appName}`}>
        <RowGroup>
          <ListRow
            icon="scale-outline"
            title="Weight"
            caption="From your scale and other apps, each time you open Stipple."
          />
        </RowGroup>
      </Section>
      {hasSamples && <RemoveSamplesRow />}
    </Screen>
  );
}

function SyncStatusBanner() {
  const { health, clock } = useServices();
  const formatter = useFormatter();
  const tables = useTables();
  const openHealthSettings = useOpenHealthSettings();
  const unsyncedCount = useMemo(() => selectUnsyncedCount(tables, clock.getNow()), [tables, clock]);
  if (unsyncedCount === 0) {
    return (
      <Banner tone="success" title="Up to date" message="No changes are waiting to be sent." />
    );
  }
  return (
    <Banner
      tone="warning"
      title={`${formatter.formatCount(unsyncedCount, 'change')} not synced yet`}
      message={`Stipple tries again each time you open it. If this stays, check which types you allowed in ${health.appName}.`}
      action={{ label: `Open ${health.appName}`, onPress: openHealthSettings }}
    />
  );
}

function RemoveSamplesRow() {
  const context = useAppContext();
  const confirm = useConfirm();
  const showToast = useToast();
  const { appName } = context.services.health;
  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: `Remove from ${appName}?`,
      message: `This turns sync off and deletes what Stipple wrote to ${appName}. Your records in Stipple stay.`,
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    await removeAllHealthSamples(context);
    showToast({ message: `Removed from ${appName}` });
  }, `Couldn’t remove everything. You can delete Stipple’s data in ${appName}.`);

  return (
    <RowGroup>
      <ListRow
        destructive
        icon="trash-outline"
        title={`Remove from ${appName}`}
        caption="Deletes only what Stipple wrote"
        onPress={remove.run}
      />
    </RowGroup>
  );
}
