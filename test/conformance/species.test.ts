import { readFileSync } from "node:fs";

import { createItisClient } from "@/api/itis-client";

import { describeWithFixtures, getFixturePath } from "./support/fixtures";

function readBody(fileName: string) {
  return readFileSync(getFixturePath(`itis/${fileName}`));
}

function createClient(body: Buffer<ArrayBuffer>) {
  const headers = { "Content-Type": "text/json;charset=ISO-8859-1" };
  return createItisClient(() => Promise.resolve(new Response(body, { headers })));
}

describeWithFixtures("recorded ITIS responses", () => {
  it('rank Ursus arctos first for "brown bear"', async () => {
    const [firstMatch] = await createClient(readBody("terms-brown-bear.json")).searchSpecies("brown bear");

    expect(firstMatch).toEqual({
      tsn: "180543",
      scientificName: "Ursus arctos",
      commonName: "Brown Bear",
      isSynonym: false,
    });
  });

  it("give no match for an unknown name", async () => {
    expect(await createClient(readBody("terms-empty.json")).searchSpecies("foo bar")).toEqual([]);
  });

  it("give a synonym with no common name", async () => {
    const client = createClient(readBody("terms-synonym-no-common-name.json"));

    expect(await client.searchSpecies("Asterias helianthus")).toEqual([
      { tsn: "991153", scientificName: "Asterias helianthus", commonName: null, isSynonym: true },
    ]);
  });

  it('rank the genus and its accepted species first among 253 terms for "Ursus"', async () => {
    const matches = await createClient(readBody("terms-ursus.latin1.json")).searchSpecies("Ursus");

    expect(matches.slice(0, 5).map(({ scientificName }) => scientificName)).toEqual([
      "Ursus",
      "Ursus maritimus",
      "Ursus arctos",
      "Ursus americanus",
      "Ursus thibetanus",
    ]);
  });

  it("keep their accents", async () => {
    // The recorded accents are in authors' names, which the app does not read, so one is moved to a common name.
    const recordedText = readBody("terms-ursus.latin1.json").toString("latin1");
    const author = /"author":("L.nnberg)/.exec(recordedText)?.[1];
    const body = Buffer.from(recordedText.replace('"bears"', `${author}"`), "latin1");

    const [firstMatch] = await createClient(body).searchSpecies("Ursus");

    expect(firstMatch?.commonName).toBe("Lönnberg");
  });

  it("resolve a synonym to its accepted name and TSN", async () => {
    const synonym = { tsn: "504239", scientificName: "Pentaphylloides floribunda", commonName: null, isSynonym: true };

    expect(await createClient(readBody("accepted-names-synonym.json")).resolveSynonym(synonym)).toEqual({
      tsn: "836659",
      scientificName: "Dasiphora fruticosa",
      commonName: null,
    });
  });
});
