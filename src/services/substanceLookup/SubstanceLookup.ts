export interface SubstanceRecord {
  pubchemCid: number;
  molecularFormula: string;
  /** In g/mol. */
  molecularWeight: number;
}

export type LookupResult =
  | { status: 'found'; records: SubstanceRecord[] }
  | { status: 'not_found' }
  | { status: 'unavailable' };

export interface SubstanceLookup {
  /** Never rejects. A timeout, a refusal and an unreadable response are all `unavailable`. */
  findByName(name: string): Promise<LookupResult>;
}
