import { useState } from 'react';
import { useForm, useWatch, type Resolver } from 'react-hook-form';

import { createSchemaResolver } from '@/components/form/createSchemaResolver';
import { CATEGORY_FIELDS, type SessionField } from '@/domain/categoryFields';
import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';
import { isDoseEntryEmpty } from '@/domain/doseEntry';
import type { SessionInput } from '@/domain/session';
import { useFormatter } from '@/hooks/useFormatter';
import { useTables } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { selectDefaultUnit } from '@/store/settings';
import { selectDoseWarnings } from '@/store/vialSelectors';

import { createSessionSchema } from './createSessionSchema';
import { resolveSessionDose } from './resolveSessionDose';
import { resolveSessionPoints } from './resolveSessionPoints';
import { toFormValues, type SessionFormValues } from './sessionFormValues';

export type SessionForm = ReturnType<typeof useSessionForm>;

/** The state of the session form and everything that its sections derive from it. */
export function useSessionForm(initialInput: SessionInput) {
  const { clock } = useServices();
  const tables = useTables();
  const { decimalSeparator } = useFormatter().preferences;
  const getType = (id: string) => tables.treatmentTypes.getById(id) ?? BUILTIN_TYPES.other;

  const [previous] = useState(() => tables.sessions.getById(initialInput.id));
  const [initialValues] = useState(() => {
    const { category } = getType(initialInput.treatmentTypeId);
    return toFormValues(initialInput, selectDefaultUnit(tables, category), decimalSeparator);
  });

  const resolver: Resolver<SessionFormValues, unknown, SessionInput> = (values, ...options) => {
    const sessionDose = resolveSessionDose(values, tables, previous, decimalSeparator);
    const schema = createSessionSchema({
      values,
      sessionDose,
      decimalSeparator,
      now: clock.getNow(),
    });
    const validateValues: typeof resolver = createSchemaResolver(schema);
    return validateValues(values, ...options);
  };
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: initialValues,
    resolver,
  });
  const values = useWatch({ control }) as SessionFormValues;

  const type = getType(values.treatmentTypeId);
  const sessionDose = resolveSessionDose(values, tables, previous, decimalSeparator);
  const { dose, isUnchanged } = sessionDose;
  const warnings =
    dose && !isUnchanged
      ? selectDoseWarnings(tables, {
          ...sessionDose,
          dose,
          occurredAt: values.occurredAt,
          substance: values.substance,
          productName: tables.products.getById(values.productId)?.name ?? values.productName,
          treatmentTypeId: type.id,
          sessionId: previous?.id,
        })
      : [];

  return {
    control,
    handleSubmit,
    isDirty: formState.isDirty,
    values,
    initialValues,
    previous,
    type,
    sessionDose,
    points: resolveSessionPoints(values, sessionDose),
    warnings,

    setValues(update: Partial<SessionFormValues>) {
      for (const [name, value] of Object.entries(update)) {
        setValue(name as keyof SessionFormValues, value, {
          shouldDirty: true,
          shouldValidate: formState.isSubmitted,
        });
      }
    },

    /** A field that holds a value stays visible in any category, so that nothing hidden is saved. */
    showsField(field: SessionField, name: keyof SessionFormValues): boolean {
      const isCheckIn = type.id === BUILTIN_TYPES.checkIn.id;
      const isUsed = !isCheckIn && CATEGORY_FIELDS[type.category].fields.includes(field);
      return isUsed || hasValue(values, name) || hasValue(initialValues, name);
    },
  };
}

export function hasValue(values: SessionFormValues, name: keyof SessionFormValues): boolean {
  if (name === 'dose') return !isDoseEntryEmpty(values.dose);
  const value = values[name];
  return Array.isArray(value) ? value.length > 0 : Boolean(value);
}
