import type {
  LookupResult,
  SubstanceLookup,
  SubstanceRecord,
} from '@/services/substanceLookup/SubstanceLookup';

export type LookupBehavior = 'found' | 'several' | 'not_found' | 'unavailable' | 'timeout';

interface FakeSubstanceLookup extends SubstanceLookup {
  behavior: LookupBehavior;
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

/** Answers every name with the result that `behavior` selects. */
export function createFakeSubstanceLookup(): FakeSubstanceLookup {
  const fake: FakeSubstanceLookup = {
    behavior: 'found',
    requestedNames: [],
    async findByName(name) {
      const { behavior } = fake;
      fake.requestedNames.push(name);
      if (behavior === 'timeout') await new Promise((resolve) => setTimeout(resolve, TIMEOUT_MS));
      return RESULTS[behavior];
    },
  };
  return fake;
}
