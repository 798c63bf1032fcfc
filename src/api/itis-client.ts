import { strFromU8 } from "fflate";
import { z } from "zod";

import type { SpeciesLookup } from "@/data/services/species-lookup";

import { rankTerms, type ItisTerm } from "./itis-ranking";

const BASE_URL = "https://www.itis.gov/ITISWebService/jsonservice/";
const TIMEOUT_MS = 8000;

/** Animals are `valid` and plants are `accepted`. */
const ACCEPTED_NAME_USAGES = ["valid", "accepted"];

export type FetchFunction = (
  url: string,
  options: { signal: AbortSignal },
) => Promise<Pick<Response, "ok" | "status" | "arrayBuffer">>;

/** ITIS writes an empty list as `[null]`. */
function createListSchema<Item>(itemSchema: z.ZodType<Item>) {
  return z.array(itemSchema.nullable()).transform((items) => items.filter((item) => item !== null));
}

const tsnSchema = z.string().regex(/^\d+$/);
const nameSchema = z.string().trim();

const termSchema = z
  .object({
    tsn: tsnSchema,
    scientificName: nameSchema,
    commonNames: createListSchema(nameSchema),
    nameUsage: z.string(),
  })
  .transform(({ nameUsage, ...term }): ItisTerm => ({ ...term, isSynonym: !ACCEPTED_NAME_USAGES.includes(nameUsage) }));

const termsResponseSchema = z.object({ itisTerms: createListSchema(termSchema) });

const acceptedNamesResponseSchema = z.object({
  acceptedNames: createListSchema(z.object({ acceptedName: nameSchema, acceptedTsn: tsnSchema })),
});

async function fetchJson(fetchFunction: FetchFunction, path: string, signal: AbortSignal): Promise<unknown> {
  const response = await fetchFunction(BASE_URL + path, { signal });
  if (!response.ok) throw new Error(`ITIS response status must be 2xx, received ${response.status}`);
  // The body is ISO-8859-1, which response.json() and Expo's TextDecoder cannot decode.
  return JSON.parse(strFromU8(new Uint8Array(await response.arrayBuffer()), true));
}

async function fetchJsonWithTimeout(fetchFunction: FetchFunction, path: string): Promise<unknown> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), TIMEOUT_MS);
  // On Android, arrayBuffer() never settles after an abort, so the signal alone would not end the request.
  const timeout = new Promise<never>((_resolve, reject) => {
    controller.signal.addEventListener("abort", () => reject(new Error(`ITIS timed out after ${TIMEOUT_MS} ms`)));
  });
  try {
    return await Promise.race([timeout, fetchJson(fetchFunction, path, controller.signal)]);
  } finally {
    clearTimeout(timer);
  }
}

export function createItisClient(fetchFunction: FetchFunction = fetch): SpeciesLookup {
  return {
    async searchSpecies(query) {
      const searchKey = query.trim().replace(/\s+/g, " ");
      const body = await fetchJsonWithTimeout(fetchFunction, `getITISTerms?srchKey=${encodeURIComponent(searchKey)}`);
      return rankTerms(termsResponseSchema.parse(body).itisTerms, searchKey);
    },

    async resolveSynonym({ tsn, scientificName, commonName }) {
      const body = await fetchJsonWithTimeout(fetchFunction, `getAcceptedNamesFromTSN?tsn=${encodeURIComponent(tsn)}`);
      const [accepted, ...alternatives] = acceptedNamesResponseSchema.parse(body).acceptedNames;
      // A taxon that was split has several accepted names, and choosing one could record the wrong species.
      if (!accepted || alternatives.length > 0) return { tsn, scientificName, commonName };
      return { tsn: accepted.acceptedTsn, scientificName: accepted.acceptedName, commonName };
    },
  };
}
