import axios from 'axios';
import { z } from 'zod/v3';

import { nameSchema, positiveNumberSchema } from '@/domain/records/fields';

import type { LookupResult, SubstanceLookup, SubstanceRecord } from './SubstanceLookup';

const PUBCHEM_BASE_URL = 'https://pubchem.ncbi.nlm.nih.gov/rest/pug';
const PROPERTY_PATH = 'property/MolecularFormula,MolecularWeight/JSON';
const LOOKUP_TIMEOUT_MS = 8000;

const recordSchema = z
  .object({
    CID: z.number().int().positive(),
    MolecularFormula: nameSchema,
    MolecularWeight: z.coerce.number().pipe(positiveNumberSchema),
  })
  .transform((record): SubstanceRecord => ({
    pubchemCid: record.CID,
    molecularFormula: record.MolecularFormula,
    molecularWeight: record.MolecularWeight,
  }));

const responseSchema = z.object({
  PropertyTable: z.object({ Properties: z.array(recordSchema).nonempty() }),
});

export function createDeviceSubstanceLookup({
  baseUrl = PUBCHEM_BASE_URL,
  timeoutMs = LOOKUP_TIMEOUT_MS,
} = {}): SubstanceLookup {
  const client = axios.create({ baseURL: baseUrl, timeout: timeoutMs });

  function requestProperties(name: string) {
    const encodedName = encodeURIComponent(name);
    // PubChem reads a slash in the path as a separator, even when it is percent-encoded.
    return name.includes('/')
      ? client.post<unknown>(`/compound/name/${PROPERTY_PATH}`, `name=${encodedName}`, {
          headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
        })
      : client.get<unknown>(`/compound/name/${encodedName}/${PROPERTY_PATH}`);
  }

  return {
    async findByName(name): Promise<LookupResult> {
      try {
        const response = await requestProperties(name.trim());
        const { PropertyTable } = responseSchema.parse(response.data);
        return { status: 'found', records: PropertyTable.Properties };
      } catch (error) {
        const isNotFound = axios.isAxiosError(error) && error.response?.status === 404;
        return { status: isNotFound ? 'not_found' : 'unavailable' };
      }
    },
  };
}
