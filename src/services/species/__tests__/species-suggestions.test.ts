import type { Log } from "@/data/entities/log";
import { createId } from "@/utils/create-id";
import { buildExpedition, buildLog } from "@test/builders";
import { createSeededDevice } from "@test/seed";

import { loadSpeciesIndex, suggestSpecies } from "../species-suggestions";

const WOLF = { speciesName: "Canis lupus", speciesCommonName: "Gray Wolf", speciesTsn: "180596" };
const OTHER_EXPEDITION = buildExpedition({ id: createId() });

async function getSuggestions(text: string, logOverrides: Partial<Log>[]) {
  const { runtime } = await createSeededDevice({
    expeditions: [buildExpedition(), OTHER_EXPEDITION],
    logs: logOverrides.map(buildLog),
  });
  return suggestSpecies(await loadSpeciesIndex(runtime.database), text);
}

it.each(["can", "LUPUS", "gray w"])('suggests a used species with its TSN for "%s"', async (text) => {
  expect(await getSuggestions(text, [WOLF])).toEqual([WOLF]);
});

it("ignores accents", async () => {
  expect(await getSuggestions("nandu", [{ speciesName: "Ñandú" }])).toMatchObject([{ speciesName: "Ñandú" }]);
});

it("suggests species from other expeditions", async () => {
  expect(await getSuggestions("can", [{ ...WOLF, expeditionId: OTHER_EXPEDITION.id }])).toEqual([WOLF]);
});

it("suggests a species once when it was logged under several common names", async () => {
  expect(await getSuggestions("can", [WOLF, { ...WOLF, speciesCommonName: "Wolf" }])).toHaveLength(1);
});

it("leaves out free text that equals an identified name", async () => {
  expect(await getSuggestions("can", [{ speciesName: "canis lupus" }, WOLF])).toEqual([WOLF]);
});

it("leaves out free text that equals what was typed", async () => {
  expect(await getSuggestions("otter", [{ speciesName: "otter" }])).toEqual([]);
});

it("lists a match at the start of a word before a more recent match inside one", async () => {
  const logs = [
    { speciesName: "Pelican", updatedAt: 2 },
    { ...WOLF, updatedAt: 1 },
  ];

  expect(await getSuggestions("can", logs)).toMatchObject([WOLF, { speciesName: "Pelican" }]);
});

it("lists the 4 most recently saved matches", async () => {
  const logs = [1, 2, 3, 4, 5].map((updatedAt) => ({ speciesName: `Moth ${updatedAt}`, updatedAt }));

  const suggestions = await getSuggestions("moth", logs);

  expect(suggestions.map(({ speciesName }) => speciesName)).toEqual(["Moth 5", "Moth 4", "Moth 3", "Moth 2"]);
});

it("suggests nothing for blank text", async () => {
  expect(await getSuggestions(" ", [WOLF])).toEqual([]);
});
