import { BUILTIN_TYPES } from '@/domain/builtinTreatmentTypes';

/** The first match wins. */
const NAME_PATTERNS: readonly (readonly [keyof typeof BUILTIN_TYPES, RegExp])[] = [
  ['glp1', /glutide|tirzepatide|retatrutide|ozempic|wegovy|mounjaro|zepbound|saxenda|^sema|^tirz/i],
  ['trt', /testosterone|cypionate|enanthate|sustanon|nebido|^test\b/i],
  ['muscleRelaxant', /botox|botulinum|dysport|xeomin|azzalure|bocouture|daxxify|jeuveau|\btox/i],
  ['skinBooster', /profhilo|skinvive|booster|polynucleotide|rejuran/i],
  ['filler', /filler|juv[eé]derm|restylane|belotero|radiesse/i],
  ['microneedling', /needling|derma ?(pen|roll|stamp)/i],
  ['topical', /retin|adapalene|tazarotene|azelaic|serum|cream|sunscreen/i],
  ['peptide', /\bbpc|\btb[ -]?500|\bghk|\bcjc|morelin|peptide/i],
  ['redLight', /red light|\bled\b/i],
  ['peel', /\bpeel/i],
  ['facial', /facial|\bmask/i],
  ['supplement', /vitamin|magnesium|\bzinc|collagen|omega|creatine/i],
];

/** The type ID to preselect for an unknown name. The user confirms it. */
export function suggestTreatmentType(name: string): string | undefined {
  const typeKey = NAME_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0];
  return typeKey && BUILTIN_TYPES[typeKey].id;
}
