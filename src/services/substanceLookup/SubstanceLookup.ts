export type SubstanceLookup = object;
