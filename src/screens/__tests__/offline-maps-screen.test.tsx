import { screen, waitFor } from "@testing-library/react-native";

import { createPickedFile } from "@test/fakes/fake-file-picker";
import { buildMbtiles } from "@test/offline-map-builders";
import { pressButton, relaunchApp, renderApp } from "@test/render-app";

const MAP_BYTES = buildMbtiles({ metadata: { attribution: "&copy; <b>Survey Office</b>" } });

async function openOfflineMaps(bytes: Uint8Array = MAP_BYTES) {
  const { device } = await renderApp();
  device.filePicker.nextFile = createPickedFile("valley.mbtiles", bytes);
  await pressButton("Settings");
  await pressButton(/Offline maps/);
  return device;
}

async function importMap() {
  const device = await openOfflineMaps();
  await pressButton("Import a map");
  await screen.findByText("In use");
  return device;
}

it("lists an imported map with its name, size, zoom range and attribution", async () => {
  await importMap();

  expect(screen.getByText("Valley topo")).toBeOnTheScreen();
  expect(screen.getByText("17 kB")).toBeOnTheScreen();
  expect(screen.getByText("Zoom 14–15")).toBeOnTheScreen();
  expect(screen.getByText("© Survey Office")).toBeOnTheScreen();
});

it("shows the reason when a file is refused", async () => {
  await openOfflineMaps(buildMbtiles({ metadata: { format: "pbf" } }));

  await pressButton("Import a map");

  expect(await screen.findByText(/This map has vector tiles/)).toBeOnTheScreen();
});

it("shows the storage message when the copy fails", async () => {
  const device = await openOfflineMaps();
  device.disk.fill();

  await pressButton("Import a map");

  expect(await screen.findByText("Couldn't save — storage full?")).toBeOnTheScreen();
});

it("releases the system's copy of a refused file", async () => {
  const device = await openOfflineMaps();
  const release = jest.fn(() => Promise.resolve());
  device.filePicker.nextFile = { ...createPickedFile("notes.txt", "Not a map"), release };

  await pressButton("Import a map");

  await waitFor(() => expect(release).toHaveBeenCalledTimes(1));
});

it("stops using a map without deleting it", async () => {
  await importMap();

  await pressButton("Stop using Valley topo");

  expect(await screen.findByRole("button", { name: "Use Valley topo" })).toBeOnTheScreen();
});

it("deletes a map after a confirmation", async () => {
  await importMap();
  await pressButton("Delete Valley topo");

  await pressButton("Delete");

  expect(await screen.findByText("Take a map with you")).toBeOnTheScreen();
});

it("removes the partial copy of a killed import at the next start", async () => {
  const { device } = await renderApp();
  device.fileStore.writeFile("maps/partial.mbtiles", MAP_BYTES.subarray(0, 1000));

  await relaunchApp(device);

  await waitFor(async () => expect(await device.fileStore.listFiles("maps")).toEqual([]));
});
