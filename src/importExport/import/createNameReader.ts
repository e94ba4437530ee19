import { BUILTIN_TYPES, getCategoryDefaults } from '@/domain/builtinTreatmentTypes';
import { CATEGORY_FIELDS } from '@/domain/categoryFields';
import { TREATMENT_CATEGORIES, type TreatmentType } from '@/domain/records/treatmentType';
import { toSearchText } from '@/domain/searchText';
import type { IdGenerator } from '@/services/idGenerator/IdGenerator';
import type { Tables } from '@/store/tables';
import { CATEGORY_LABELS } from '@/strings/labels';

import { memoize } from './memoize';
import { EXCLUDE_ANSWER, type AskQuestion } from './questions';
import { RowError, type RowFields } from './SourceRow';
import { suggestTreatmentType } from './suggestTreatmentType';

export interface RowNames {
  type: TreatmentType;
  substance?: string;
  productName?: string;
}

/** `BPC-157`, `bpc 157` and `BPC157` are one name. */
export function toNameKey(name: string): string {
  return toSearchText(name).replace(/[\s_-]/g, '');
}

/** Resolves a row's names by type name, then by history, and otherwise by a question. */
export function createNameReader(tables: Tables, idGenerator: IdGenerator, ask: AskQuestion) {
  const getKey = memoize(toNameKey);
  const typesByName = new Map(
    tables.treatmentTypes.records.map((type) => [getKey(type.name), type]),
  );
  const loggedTypeIds = new Map<string, string>();
  const spellings = new Map<string, string>();
  const newTypes: TreatmentType[] = [];
  for (const { substance, productName, treatmentTypeId } of tables.sessions.records) {
    for (const name of [productName, substance]) {
      if (!name) continue;
      loggedTypeIds.set(getKey(name), treatmentTypeId);
      spellings.set(getKey(name), name);
    }
  }

  /** The spelling in the user's history, or else the first one in the input. */
  function getSpelling(name: string | undefined): string | undefined {
    if (name === undefined) return undefined;
    if (!spellings.has(getKey(name))) spellings.set(getKey(name), name);
    return spellings.get(getKey(name));
  }

  /** A row that states its category, as Stipple's export does, defines its custom type. */
  function defineType(name: string, categoryText: string): void {
    const category = TREATMENT_CATEGORIES.find(
      (candidate) => getKey(CATEGORY_LABELS[candidate]) === getKey(categoryText),
    );
    if (!category) return;
    const id = idGenerator.createId();
    const type = { id, name, category, builtin: false, ...getCategoryDefaults(category) };
    typesByName.set(getKey(name), type);
    newTypes.push(type);
  }

  const resolveType = memoize((name): TreatmentType | undefined => {
    const key = getKey(name);
    const loggedType = tables.treatmentTypes.getById(loggedTypeIds.get(key));
    if (loggedType) return loggedType;
    const suggestedTypeId = suggestTreatmentType(name);
    const typeId = ask(
      { id: `treatmentType:${key}`, kind: 'treatmentType', name, suggestedTypeId },
      BUILTIN_TYPES.other.id,
    );
    return typeId === EXCLUDE_ANSWER ? undefined : tables.treatmentTypes.getById(typeId);
  });

  function readNames({ treatment, category, substance, product }: RowFields): RowNames {
    if (treatment && category && !typesByName.has(getKey(treatment))) {
      defineType(treatment, category);
    }
    const statedType = treatment ? typesByName.get(getKey(treatment)) : undefined;
    if (statedType) {
      return {
        type: statedType,
        substance: getSpelling(substance),
        productName: getSpelling(product),
      };
    }

    const name = substance ?? product ?? treatment;
    if (!name) throw new RowError('no_name');
    const otherName = substance ? (product ?? treatment) : product && treatment;
    const namedType = typesByName.get(getKey(name));
    if (namedType) return { type: namedType, productName: getSpelling(otherName) };

    const type = resolveType(name);
    if (!type) throw new RowError('excluded_name', name);
    const isSubstance = otherName || CATEGORY_FIELDS[type.category].fields.includes('substance');
    return isSubstance
      ? { type, substance: getSpelling(name), productName: getSpelling(otherName) }
      : { type, productName: getSpelling(name) };
  }

  return { readNames, newTypes };
}
