import { useMemo } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { calculateDraw, getDrawNotice } from '@/domain/dose';
import type { Timestamp } from '@/domain/records/fields';
import { getSessionDose } from '@/domain/session';
import { getVialContents } from '@/domain/vial';
import { useFormatter } from '@/hooks/useFormatter';
import { useNow } from '@/hooks/useNow';
import { useTables } from '@/hooks/useRecords';
import type { AgendaEntry } from '@/store/agendaSelectors';
import { selectDoseChange } from '@/store/scheduleSelectors';
import { selectSettings } from '@/store/settings';
import type { Tables } from '@/store/tables';
import { selectDoseWarnings } from '@/store/vialSelectors';
import { joinCaption, type Formatter } from '@/strings/createFormatter';
import { describeDose, describeDoseWarning, describeDraw } from '@/strings/doseDescriptions';
import { describeDrawNotice } from '@/strings/drawNotices';

/** The figures that the session form would show for the entry. */
function selectPlannedDose(tables: Tables, { details: { sessionDefaults } }: AgendaEntry) {
  const dose = getSessionDose(sessionDefaults);
  const vial = tables.vials.getById(sessionDefaults.vialId);
  return dose && { dose, vial, draw: vial && calculateDraw(getVialContents(vial), dose) };
}

/** Dose, mL and syringe units, always together. */
export function ItemDose({ entry }: { entry: AgendaEntry }) {
  const formatter = useFormatter();
  const plannedDose = selectPlannedDose(useTables(), entry);
  if (!plannedDose) return null;
  const { dose, draw } = plannedDose;
  // For a product that is measured by volume, the draw already states the dose.
  const doseText = !(draw && dose.unit === 'mL') && describeDose(dose, formatter);
  return (
    <Text variant="bodyMedium" tabular>
      {joinCaption(doseText, draw && describeDraw(draw, formatter))}
    </Text>
  );
}

function selectWarningMessages(
  tables: Tables,
  entry: AgendaEntry,
  now: Timestamp,
  formatter: Formatter,
): string[] {
  const plannedDose = selectPlannedDose(tables, entry);
  if (!plannedDose) return [];
  const { dose, vial, draw } = plannedDose;
  const { syringeCapacityMl } = selectSettings(tables);
  const doseChange = selectDoseChange(tables, entry.item);
  const drawNotice = draw && getDrawNotice(draw, syringeCapacityMl);
  return [
    doseChange &&
      `The dose has changed. You last logged ${describeDose(doseChange.lastDose, formatter)}.`,
    vial && !draw && 'The draw is unknown. Check this vial’s diluent and unit.',
    drawNotice && describeDrawNotice(drawNotice, syringeCapacityMl, formatter),
    ...selectDoseWarnings(tables, {
      ...entry.details.sessionDefaults,
      dose,
      vial,
      occurredAt: now,
    }).map((warning) => describeDoseWarning(warning, formatter)),
  ].filter((message) => typeof message === 'string');
}

/** A syringe can be filled from these figures without opening the form, so its warnings come too. */
export function ItemDoseWarnings({ entry }: { entry: AgendaEntry }) {
  const tables = useTables();
  const now = useNow();
  const formatter = useFormatter();
  const messages = useMemo(
    () => selectWarningMessages(tables, entry, now, formatter),
    [tables, entry, now, formatter],
  );
  return messages.length > 0 ? <Banner tone="warning" message={messages.join('\n')} /> : null;
}
