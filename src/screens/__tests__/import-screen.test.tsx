import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { PickedFile } from "@/data/services/file-picker";
import { EXPEDITION_ID } from "@test/builders";
import { createPickedFile } from "@test/fakes/fake-file-picker";
import { createBackup, readStoredData } from "@test/import-actions";
import { pressButton, renderApp, user } from "@test/render-app";
import type { SeedData } from "@test/seed";

const SPRINGS = createPickedFile(
  "Springs.csv",
  "name,lat,lon,time\nNorth spring,46,14,2026-05-14T09:41Z\nLost spring,,,",
);

async function chooseFile(file: PickedFile | null, data: SeedData = {}) {
  const phone = await renderApp(data, (device) => (device.filePicker.nextFile = file));
  await pressButton("Import");
  await pressButton("Choose a file");
  return phone;
}

async function previewSprings(file = SPRINGS) {
  const phone = await chooseFile(file);
  await screen.findByText("Import into");
  return phone;
}

/** Holds the import before its first write, until the returned function is called. */
function holdNextRead(file: PickedFile): () => void {
  let resume = () => {};
  const resumed = new Promise<void>((resolve) => (resume = resolve));
  jest.spyOn(file, "openReader").mockImplementationOnce(() => resumed.then(() => SPRINGS.openReader()));
  return resume;
}

it("stays on the start state when the picker is cancelled", async () => {
  await chooseFile(null);

  expect(screen.getByText("Bring your fieldwork in")).toBeOnTheScreen();
});

it("previews the counts and each skipped item with its reason", async () => {
  await previewSprings();

  expect(screen.getByLabelText("1 log")).toBeOnTheScreen();
  expect(screen.getByText("No position or shape")).toBeOnTheScreen();
  expect(screen.getByText("Row 3 · Lost spring")).toBeOnTheScreen();
});

it("lists further items on request", async () => {
  await previewSprings(createPickedFile("Plots.csv", `name,lat,lon\n${"Plot,46,14\n".repeat(5)}`));

  await pressButton("Show more (2 left)");

  expect(screen.getByText("Row 6 · Plot")).toBeOnTheScreen();
});

it("leads to the Summary of the new expedition", async () => {
  await previewSprings();

  await pressButton("Import");
  await pressButton("Open expedition");

  expect(await screen.findByRole("heading", { name: "Springs" })).toBeOnTheScreen();
});

it("imports into the active expedition when it is chosen", async () => {
  const phone = await previewSprings();

  await user.press(screen.getByRole("radio", { name: "Your active expedition" }));
  await pressButton("Import");
  await screen.findByText("Import complete");

  expect((await readStoredData(phone)).logs).toMatchObject([{ expeditionId: EXPEDITION_ID }]);
});

it("imports once on a double tap", async () => {
  const phone = await previewSprings();
  const button = screen.getByRole("button", { name: "Import" });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText("Import complete");

  expect((await readStoredData(phone)).logs).toHaveLength(1);
});

it("keeps the preview and shows the storage message when the disk is full", async () => {
  const { device } = await previewSprings();
  device.disk.fill();

  await pressButton("Import");

  expect(await screen.findByText("Couldn't save — storage full?")).toBeOnTheScreen();
  expect(screen.getByText("Import into")).toBeOnTheScreen();
});

it("returns to the preview with nothing stored when the import is cancelled", async () => {
  const file = { ...SPRINGS };
  const phone = await previewSprings(file);
  const resume = holdNextRead(file);
  await pressButton("Import");

  await pressButton("Cancel");
  resume();
  await screen.findByText("Import into");

  expect((await readStoredData(phone)).logs).toEqual([]);
});

it("asks before leaving a running import", async () => {
  const file = { ...SPRINGS };
  await previewSprings(file);
  holdNextRead(file);
  await pressButton("Import");

  await pressButton("Back");

  expect(await screen.findByText("Stop the import?")).toBeOnTheScreen();
});

it("withdraws the question when the import ends meanwhile", async () => {
  const file = { ...SPRINGS };
  await previewSprings(file);
  const resume = holdNextRead(file);
  await pressButton("Import");
  await pressButton("Back");

  resume();
  await screen.findByText("Import complete");

  expect(screen.queryByText("Stop the import?")).toBeNull();
});

it("releases the picked file when the screen is left", async () => {
  const release = jest.fn(() => Promise.resolve());
  await previewSprings({ ...SPRINGS, release });

  await pressButton("Back");

  await waitFor(() => expect(release).toHaveBeenCalledTimes(1));
});

it("shows the reason for a refusal", async () => {
  await chooseFile(createPickedFile("Walk.gpx", "<gpx><trk>"));

  expect(await screen.findByText("The file ends too early. Copy or download it again.")).toBeOnTheScreen();
});

it("asks for the order of ambiguous dates", async () => {
  await chooseFile(createPickedFile("Springs.csv", "lat,lon,date\n46,14,03/04/2026"));

  await pressButton("Month first (12/31)");

  expect(await screen.findByText("4 Mar 2026")).toBeOnTheScreen();
});

it("restores a backup on a fresh install", async () => {
  await chooseFile(createPickedFile("backup.zip", await createBackup()), { expeditions: [] });

  await pressButton("Restore");

  expect(await screen.findByText("Expedition restored")).toBeOnTheScreen();
});

it("offers a copy when the backup's expedition exists", async () => {
  await chooseFile(createPickedFile("backup.zip", await createBackup()));

  expect(await screen.findByRole("button", { name: "Restore as a copy" })).toBeOnTheScreen();
});
