import { TreatmentIcon } from '@/components/TreatmentIcon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { TreatmentType } from '@/domain/records/treatmentType';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import { joinCaption } from '@/strings/createFormatter';
import { CATEGORY_LABELS } from '@/strings/labels';

export function TreatmentTypesScreen({ navigation }: ScreenProps<'TreatmentTypes'>) {
  const formatter = useFormatter();
  const types = useRecords((tables) => tables.treatmentTypes.records);

  function describeType(type: TreatmentType): string {
    return joinCaption(
      !type.builtin && CATEGORY_LABELS[type.category],
      type.usesSiteMap && 'Site map',
      type.usesSiteMap &&
        type.minIntervalDays > 0 &&
        `warns within ${formatter.formatCount(type.minIntervalDays, 'day')}`,
    );
  }

  function renderSection(title: string, sectionTypes: readonly TreatmentType[]) {
    if (sectionTypes.length === 0) return null;
    return (
      <Section title={title}>
        <RowGroup>
          {sectionTypes.map((type) => (
            <ListRow
              key={type.id}
              leading={<TreatmentIcon type={type} />}
              title={type.name}
              caption={describeType(type)}
              onPress={() =>
                navigation.navigate('TreatmentTypeEditor', { treatmentTypeId: type.id })
              }
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen
      title="Treatment types"
      headerRight={
        <IconButton
          icon="add"
          variant="accent"
          label="Add treatment type"
          onPress={() => navigation.navigate('TreatmentTypeEditor')}
        />
      }
    >
      <Text color="secondaryText">
        The map warns when you mark a site again within a type’s interval. It never blocks saving.
      </Text>
      {renderSection(
        'Your own',
        types.filter((type) => !type.archived && !type.builtin),
      )}
      {renderSection(
        'Built in',
        types.filter((type) => !type.archived && type.builtin),
      )}
      {renderSection(
        'Archived',
        types.filter((type) => type.archived),
      )}
    </Screen>
  );
}
