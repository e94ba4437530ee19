import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import type { Vial } from '@/domain/records/vial';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import { moveStepsToVial, moveStepsToVialCopy } from '@/store/routineActions';
import { selectSpareVials, selectVialRunway } from '@/store/runwaySelectors';
import { selectVialSteps } from '@/store/stepSelectors';
import { selectVialState } from '@/store/vialSelectors';
import { joinCaption } from '@/strings/createFormatter';
import { describeVialStrength, VIAL_STATUS_LABELS } from '@/strings/vialDescriptions';

export function MoveStepsScreen({ navigation, route }: ScreenProps<'MoveSteps'>) {
  const { vialId } = route.params;
  const context = useAppContext();
  const tables = useTables();
  const today = useToday();
  const formatter = useFormatter();
  const guardEntitlement = useEntitlementGuard();
  const showToast = useToast();

  /** Without `spare`, the steps move to a new copy of the vial, whose editor then opens. */
  const move = useAction(async (spare?: Vial) => {
    if (spare) {
      await moveStepsToVial(context, vialId, spare.id);
      navigation.goBack();
    } else {
      navigation.replace('VialEditor', { vialId: await moveStepsToVialCopy(context, vialId) });
    }
    showToast({ message: 'Steps moved to the next vial' });
  });

  const vial = tables.vials.getById(vialId);
  if (!vial) return null;
  const routineNames = new Set(selectVialSteps(tables, vialId).map(({ routine }) => routine.name));
  const { remainingAmount } = selectVialState(tables, vial, today);
  const isLow = selectVialRunway(tables, vial, context.services.clock.getNow())?.needsReorder;

  function describeSpare(spare: Vial): string {
    const { status, useByDate } = selectVialState(tables, spare, today);
    return joinCaption(
      VIAL_STATUS_LABELS[status],
      describeVialStrength(spare, formatter),
      spare.batch && `batch ${spare.batch}`,
      useByDate && `use by ${formatter.formatDate(useByDate)}`,
    );
  }

  return (
    <Screen
      title="Next vial"
      leading="close"
      footer={<Button label="Not now" variant="secondary" onPress={() => navigation.goBack()} />}
    >
      <HighlightCard>
        <Text variant="overline" color="onAccentContainer">
          {remainingAmount === 0 ? 'This vial is empty' : isLow ? 'Running low' : 'Current vial'}
        </Text>
        <Text variant="cardTitle">{vial.productName}</Text>
        <Text variant="bodyMedium" tabular>
          {joinCaption(
            describeVialStrength(vial, formatter),
            remainingAmount > 0 && `${formatter.formatDose(remainingAmount, vial.amountUnit)} left`,
            vial.batch && `batch ${vial.batch}`,
          )}
        </Text>
        {routineNames.size > 0 && (
          <Text variant="caption">Used by {[...routineNames].join(', ')}</Text>
        )}
      </HighlightCard>

      <Section
        title="Move its steps to"
        footnote="Your doses stay the same. The volume to draw is worked out again from the next vial."
      >
        <RowGroup>
          {selectSpareVials(tables, vial, today).map((spare) => (
            <ListRow
              key={spare.id}
              icon="vial"
              title={spare.productName}
              caption={describeSpare(spare)}
              onPress={() => move.run(spare)}
            />
          ))}
          <ListRow
            icon="copy-outline"
            title="A new vial like this one"
            caption={
              vial.kind === 'powder'
                ? 'Then add its batch, expiry and diluent'
                : 'Then add its batch and expiry'
            }
            onPress={() => guardEntitlement(() => move.run())}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
