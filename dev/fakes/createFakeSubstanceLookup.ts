import type {
  LookupResult,
  SubstanceLookup,
  SubstanceRecord,
} from '@/services/substanceLookup/SubstanceLookup';

type LookupBehavior = 'found' | 'several' | 'not_found' | 'unavailable' | 'timeout';

interface FakeSubstanceLookup extends SubstanceLookup {
  getBehavior(): LookupBehavior;
  setBehavior(behavior: LookupBehavior): void;
  readonly requestedNames: string[];
}

const TIMEOUT_MS = 8000;

const EXAMPLE_RECORD: SubstanceRecord = {
  pubchemCid: 2244,
  molecularFormula: 'C9H8O4',
  molecularWeight: 180.16,
};
const SECOND_RECORD: SubstanceRecord = {
  pubchemCid: 23666729,
  molecularFormula: 'C9H7NaO4',
  molecularWeight: 202.14,
};

const RESULTS: Record<LookupBehavior, LookupResult> = {
  found: { status: 'found', records: [EXAMPLE_RECORD] },
  several: { status: 'found', records: [EXAMPLE_RECORD, SECOND_RECORD] },
  not_found: { status: 'not_found' },
  unavailable: { status: 'unavailable' },
  timeout: { status: 'unavailable' },
};

/** Answers every name with the result that its behaviour selects. */
export function createFakeSubstanceLookup(): FakeSubstanceLookup {
  let behavior: LookupBehavior = 'found';
  const requestedNames: string[] = [];
  return {
    requestedNames,
    getBehavior: () => behavior,
    setBehavior(value) {
      behavior = value;
    },
    async findByName(name) {
      const result = RESULTS[behavior];
      requestedNames.push(name);
      if (behavior === 'timeout') await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
      return result;
    },
  };
}
