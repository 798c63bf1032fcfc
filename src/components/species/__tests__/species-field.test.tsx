import { act, screen } from "@testing-library/react-native";

import type { SpeciesMatch } from "@/data/services/species-lookup";
import type { AppRuntime } from "@/services/app-runtime";
import { chooseOption, openNewLogForm, pressAddLog, saveForm } from "@test/log-actions";
import { fillField, pressButton } from "@test/render-app";

const WOLF_FIELDS = { speciesName: "Canis lupus", speciesCommonName: "Gray Wolf", speciesTsn: "180596" };
const SYNONYM: SpeciesMatch = { tsn: "1", scientificName: "Lupus lupus", commonName: null, isSynonym: true };

async function typeSpecies(text: string) {
  const seededDevice = await openNewLogForm();
  await chooseOption("Wildlife");
  await fillField("Species", text);
  return seededDevice;
}

async function saveAndListSpecies({ database }: AppRuntime) {
  await saveForm();
  return database.selectFrom("log").select(["speciesName", "speciesCommonName", "speciesTsn"]).execute();
}

it("sends no request until Look up is pressed", async () => {
  const { device } = await typeSpecies("wo");
  const searchSpecies = jest.spyOn(device.speciesLookup, "searchSpecies");

  await fillField("Species", "wolf");

  expect(searchSpecies).not.toHaveBeenCalled();
});

it("stores the scientific name, the common name and the TSN of the selected match", async () => {
  const { runtime } = await typeSpecies("wolf");
  await pressButton("Look up");

  await pressButton(/^Canis lupus/);

  expect(await saveAndListSpecies(runtime)).toEqual([WOLF_FIELDS]);
});

it("stores the accepted taxon of a selected synonym", async () => {
  const { device, runtime } = await typeSpecies("Lupus");
  device.speciesLookup.matches = [SYNONYM];
  await pressButton("Look up");

  await pressButton(/^Lupus lupus/);

  expect(await saveAndListSpecies(runtime)).toEqual([WOLF_FIELDS]);
});

it("clears the TSN and the common name when the text is edited", async () => {
  const { runtime } = await typeSpecies("wolf");
  await pressButton("Look up");
  await pressButton(/^Canis lupus/);

  await fillField("Species", "Canis aureus");

  expect(await saveAndListSpecies(runtime)).toEqual([
    { speciesName: "Canis aureus", speciesCommonName: null, speciesTsn: null },
  ]);
});

it("shows the matches after the first 5 on request", async () => {
  const { device } = await typeSpecies("Aus");
  device.speciesLookup.matches = ["1", "2", "3", "4", "5", "6"].map((tsn) => ({ ...SYNONYM, tsn }));
  await pressButton("Look up");

  await pressButton("Show all 6");

  expect(screen.getByText("TSN 6")).toBeOnTheScreen();
});

it("says that no species was found when nothing matches", async () => {
  const { device } = await typeSpecies("foo bar");
  device.speciesLookup.matches = [];

  await pressButton("Look up");

  expect(await screen.findByText("No species found")).toBeOnTheScreen();
});

it("asks for at least 3 letters", async () => {
  await typeSpecies(" a ");

  await pressButton("Look up");

  expect(screen.getByText("Type at least 3 letters to look up a species.")).toBeOnTheScreen();
});

it('shows "Lookup unavailable" when the lookup fails, and saves the free text', async () => {
  const { device, runtime } = await typeSpecies("grey wolf");
  device.speciesLookup.isFailing = true;

  await pressButton("Look up");

  expect(await screen.findByText("Lookup unavailable")).toBeOnTheScreen();
  expect(await saveAndListSpecies(runtime)).toMatchObject([{ speciesName: "grey wolf", speciesTsn: null }]);
});

it('shows "Lookup unavailable" when a synonym cannot be resolved, and keeps the free text', async () => {
  const { device } = await typeSpecies("Lupus");
  device.speciesLookup.matches = [SYNONYM];
  await pressButton("Look up");
  await screen.findByText("Synonym");
  device.speciesLookup.isFailing = true;

  await pressButton(/^Lupus lupus/);

  expect(await screen.findByText("Lookup unavailable")).toBeOnTheScreen();
  expect(screen.getByLabelText("Species")).toHaveDisplayValue("Lupus");
});

it("ignores a response that arrives after the text was edited", async () => {
  const { device } = await typeSpecies("Lupus");
  let sendResponse = (_matches: SpeciesMatch[]) => {};
  const response = new Promise<SpeciesMatch[]>((resolve) => (sendResponse = resolve));
  jest.spyOn(device.speciesLookup, "searchSpecies").mockReturnValue(response);
  await pressButton("Look up");
  await fillField("Species", "otter");

  await act(() => Promise.resolve(sendResponse([SYNONYM])));

  expect(screen.queryByText("Lupus lupus")).not.toBeOnTheScreen();
});

it('suggests "Canis lupus" with its TSN offline for "can" after it was used once', async () => {
  const { device, runtime } = await typeSpecies("wolf");
  await pressButton("Look up");
  await pressButton(/^Canis lupus/);
  await saveForm();
  act(() => device.networkMonitor.setOnline(false));
  await pressAddLog();
  await chooseOption("Wildlife");

  await fillField("Species", "can");
  await pressButton(/^Canis lupus/);

  expect(await saveAndListSpecies(runtime)).toEqual([WOLF_FIELDS, WOLF_FIELDS]);
});
