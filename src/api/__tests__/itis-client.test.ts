import type { SpeciesMatch } from "@/data/services/species-lookup";

import { createItisClient, type FetchFunction } from "../itis-client";

const SYNONYM: SpeciesMatch = { tsn: "1", scientificName: "Felis concolor", commonName: "Cougar", isSynonym: true };

function createFetch(body: unknown, status = 200) {
  const bytes = Buffer.from(typeof body === "string" ? body : JSON.stringify(body), "latin1");
  return jest.fn<ReturnType<FetchFunction>, Parameters<FetchFunction>>(() =>
    Promise.resolve(new Response(bytes, { status })),
  );
}

function buildTerm(scientificName: string, commonNames: (string | null)[] = [null], nameUsage = "valid") {
  return { tsn: "100", scientificName, commonNames, nameUsage, author: null };
}

function searchTerms(query: string, itisTerms: unknown[]) {
  return createItisClient(createFetch({ itisTerms })).searchSpecies(query);
}

const createPendingPromise = () => new Promise<never>(() => undefined);

describe("searchSpecies", () => {
  it("sends the query as one encoded parameter, with its whitespace collapsed", async () => {
    const fetchFunction = createFetch({ itisTerms: [null] });

    await createItisClient(fetchFunction).searchSpecies(" brown  bear&tsn=1 ");

    expect(fetchFunction.mock.calls[0]?.[0]).toBe(
      "https://www.itis.gov/ITISWebService/jsonservice/getITISTerms?srchKey=brown%20bear%26tsn%3D1",
    );
  });

  it("returns the scientific name, the common name and the TSN", async () => {
    expect(await searchTerms("wolf", [{ ...buildTerm("Canis lupus", ["Gray Wolf"]), tsn: "180596" }])).toEqual([
      { tsn: "180596", scientificName: "Canis lupus", commonName: "Gray Wolf", isSynonym: false },
    ]);
  });

  it("decodes the body as ISO-8859-1", async () => {
    expect(await searchTerms("Rhea", [buildTerm("Rhea americana", ["ñandú"])])).toMatchObject([
      { commonName: "ñandú" },
    ]);
  });

  it("reads [null] as no match", async () => {
    expect(await searchTerms("foo bar", [null])).toEqual([]);
  });

  it.each([
    ["valid", false],
    ["accepted", false],
    ["invalid", true],
    ["not accepted", true],
  ])('reads the name usage "%s" as isSynonym %s', async (nameUsage, isSynonym) => {
    expect(await searchTerms("Aus", [buildTerm("Aus bus", [null], nameUsage)])).toMatchObject([{ isSynonym }]);
  });

  it.each([
    [
      "an exact name, ignoring case, before a partial one",
      "brown bear",
      buildTerm("Ursus arctos", ["Brown Bear"]),
      buildTerm("Gonatus ursabrunae", ["brown bear armhook squid"]),
    ],
    ["an accepted name before a synonym", "Puma", buildTerm("Puma concolor"), buildTerm("Puma alba", [], "invalid")],
    [
      "a species before its subspecies",
      "brown bear",
      buildTerm("Ursus arctos", ["Brown Bear"]),
      buildTerm("Ursus arctos arctos", ["brown bear"]),
    ],
    ["a member of the genus before a matching epithet", "Ursus", buildTerm("Ursus arctos"), buildTerm("Aus ursus")],
    ["a wolf before a wolf spider", "wolf", buildTerm("Canis lupus", ["Gray Wolf"]), buildTerm("Aus", ["wolf spider"])],
  ])("ranks %s", async (_description, query, betterTerm, worseTerm) => {
    const [firstMatch] = await searchTerms(query, [worseTerm, betterTerm]);

    expect(firstMatch?.scientificName).toBe(betterTerm.scientificName);
  });

  it.each([
    ["the common name that equals the query", "brown bear", "Brown Bear"],
    ["a common name in another language when it equals the query", "oso pardo", "Oso pardo"],
    ["the common name that contains the query", "grizzly", "Grizzly Bear"],
    ["a common name in title case when none matches the query", "Ursus", "Brown Bear"],
  ])("selects %s", async (_description, query, commonName) => {
    const term = buildTerm("Ursus arctos", ["Oso pardo", "Brown Bear", "Grizzly Bear"]);

    expect(await searchTerms(query, [term])).toMatchObject([{ commonName }]);
  });

  it("returns at most 20 matches", async () => {
    expect(await searchTerms("Aus", Array(50).fill(buildTerm("Aus bus")))).toHaveLength(20);
  });

  it.each([
    ["an error status", createFetch("<html>Bad Gateway</html>", 502), /received 502/],
    ["an empty body", createFetch(""), /JSON/],
    ["an HTML body", createFetch("<html>Sign in to this network</html>"), /JSON/],
    ["JSON of another shape", createFetch({ itisTerms: [{ tsn: 1 }] }), /expected string/],
    ["a network failure", () => Promise.reject(new Error("Network request failed")), /Network request failed/],
  ])("rejects on %s", async (_description, fetchFunction, expectedMessage) => {
    await expect(createItisClient(fetchFunction).searchSpecies("wolf")).rejects.toThrow(expectedMessage);
  });
});

describe("the timeout", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each<[string, FetchFunction]>([
    ["the headers", createPendingPromise],
    ["the body", () => Promise.resolve({ ok: true, status: 200, arrayBuffer: createPendingPromise })],
  ])("rejects after 8 s of waiting for %s", async (_description, fetchFunction) => {
    const search = createItisClient(fetchFunction).searchSpecies("wolf");

    jest.advanceTimersByTime(8000);

    await expect(search).rejects.toThrow("ITIS timed out after 8000 ms");
  });

  it.each([
    [7999, false],
    [8000, true],
  ])("after %d ms, the request's signal.aborted is %s", (elapsedMs, isAborted) => {
    const fetchFunction = createFetch("").mockImplementation(createPendingPromise);
    void Promise.allSettled([createItisClient(fetchFunction).searchSpecies("wolf")]);

    jest.advanceTimersByTime(elapsedMs);

    expect(fetchFunction.mock.calls[0]?.[1].signal.aborted).toBe(isAborted);
  });

  it("leaves no timer after a response", async () => {
    await searchTerms("wolf", [null]);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("resolveSynonym", () => {
  const PUMA = { acceptedName: "Puma concolor", acceptedTsn: "552479" };

  it("returns the accepted name and its TSN", async () => {
    const client = createItisClient(createFetch({ acceptedNames: [PUMA] }));

    expect(await client.resolveSynonym(SYNONYM)).toEqual({
      tsn: "552479",
      scientificName: "Puma concolor",
      commonName: "Cougar",
    });
  });

  it.each([
    ["no accepted name", [null]],
    ["several accepted names", [PUMA, { acceptedName: "Puma alba", acceptedTsn: "2" }]],
  ])("keeps a synonym that has %s", async (_description, acceptedNames) => {
    const client = createItisClient(createFetch({ acceptedNames }));

    expect(await client.resolveSynonym(SYNONYM)).toMatchObject({ tsn: "1", scientificName: "Felis concolor" });
  });
});
