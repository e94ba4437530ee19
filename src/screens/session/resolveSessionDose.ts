import { parseDecimalInput, type DecimalSeparator } from '@/domain/decimalInput';
import type { Dose } from '@/domain/dose';
import { getDisplayedEntry, resolveDose, type DoseEntryError } from '@/domain/doseEntry';
import type { AmountUnit } from '@/domain/records/fields';
import type { Session } from '@/domain/records/session';
import type { Vial, VialContents } from '@/domain/records/vial';
import { isVialUseUnchanged } from '@/domain/session';
import { getVialContents } from '@/domain/vial';
import type { Tables } from '@/store/tables';

import type { SessionFormValues } from './sessionFormValues';

/** What the form's dose fields mean. The screen shows it and the submit handler stores it. */
export interface SessionDose {
  vial?: Vial;
  contents?: VialContents;
  dose?: Dose;
  error?: DoseEntryError;
  wasteMl?: number;
  /** The unit in which the dose is or would be stored. */
  storedUnit: AmountUnit;
  /** An edited session whose vial, dose and waste are as stored. */
  isUnchanged: boolean;
}

export function resolveSessionDose(
  values: Pick<SessionFormValues, 'vialId' | 'dose' | 'wasteMl'>,
  tables: Tables,
  previous: Session | undefined,
  decimalSeparator: DecimalSeparator,
): SessionDose {
  const vial = tables.vials.getById(values.vialId);
  const waste = parseDecimalInput(values.wasteMl, decimalSeparator);

  function resolveWith(contents: VialContents | undefined): SessionDose {
    const resolution = resolveDose(values.dose, contents, decimalSeparator);
    const dose = 'dose' in resolution ? resolution.dose : undefined;
    const wasteMl = contents?.volumeMl && 'value' in waste ? waste.value || undefined : undefined;
    const { unit } = getDisplayedEntry(values.dose, contents, decimalSeparator);
    const typedUnit =
      unit === 'mL' || unit === 'syringe_units' ? (contents?.amountUnit ?? 'mL') : unit;
    const vialUse = {
      vialId: vial?.id,
      dose: dose?.amount,
      doseUnit: dose?.unit ?? 'none',
      doseBasis: dose?.basis,
      wasteMl,
    } as const;
    return {
      ...resolution,
      vial,
      contents,
      wasteMl,
      storedUnit: dose?.unit ?? typedUnit,
      isUnchanged: previous !== undefined && isVialUseUnchanged(vialUse, previous),
    };
  }

  // An edited session keeps the concentration that it was drawn at until its dose changes.
  const storedContents = previous?.vialId === vial?.id ? previous?.vialContents : undefined;
  const storedResult = resolveWith(storedContents);
  const keepsStoredContents = !vial || (storedContents !== undefined && storedResult.isUnchanged);
  return keepsStoredContents ? storedResult : resolveWith(getVialContents(vial));
}
