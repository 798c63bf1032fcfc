import { screen, waitFor } from "@testing-library/react-native";

import { getZone } from "@/database/repositories/zone-repository";
import type { AppRuntime } from "@/services/app-runtime";
import { toCoordinate } from "@/utils/geo/distance";
import { buildZone, offsetPosition, ORIGIN } from "@test/builders";
import { chooseOption, emitFix, saveForm, takePhoto, waitForFormToClose } from "@test/log-actions";
import { getMapOverlays } from "@test/map-actions";
import { fillField, pressButton, user } from "@test/render-app";
import { buildMediaFile } from "@test/seed";
import { drawShape, openDrawMode, openZoneDetail, SQUARE_CORNERS } from "@test/zone-actions";

const ZONE = buildZone({ notes: "Floods in spring" });
const PHOTO = buildMediaFile({ ownerType: "zone", ownerId: ZONE.id });

function listZones({ database }: AppRuntime) {
  return database.selectFrom("zone").selectAll().execute();
}

async function openNewZoneForm() {
  const seededDevice = await openDrawMode();
  await drawShape(SQUARE_CORNERS);
  return seededDevice;
}

describe("the Zone form", () => {
  it("saves the kind, the name, the notes and the colour", async () => {
    const { runtime } = await openNewZoneForm();
    await chooseOption("Research area");
    await fillField("Name", "Plot 7");
    await fillField("Notes", "Fenced");
    await chooseOption("Red");

    await saveForm();

    expect(await listZones(runtime)).toMatchObject([
      { kind: "research_area", name: "Plot 7", notes: "Fenced", colour: "#C0362C" },
    ]);
  });

  it("shows the proposed name of the selected kind", async () => {
    await openNewZoneForm();

    await chooseOption("Habitat");

    expect(await screen.findByPlaceholderText("Habitat 1")).toBeOnTheScreen();
  });

  it("offers only the corridor kind for a line", async () => {
    await openDrawMode();
    await chooseOption("Line");

    await drawShape([ORIGIN, offsetPosition(250)]);

    expect(screen.getByRole("radio", { name: "Corridor" })).toBeChecked();
    expect(screen.queryByRole("radio", { name: "Wetland" })).not.toBeOnTheScreen();
  });

  it("shows the saved zone on the Map", async () => {
    const { device } = await openDrawMode();
    await emitFix(device);
    await drawShape(SQUARE_CORNERS);

    await saveForm();

    await waitFor(() => expect(getMapOverlays().zones).toMatchObject([{ name: "Ecological zone 1" }]));
  });

  it("attaches a photo to the zone", async () => {
    const { runtime } = await openNewZoneForm();
    await takePhoto();

    await saveForm();

    expect(await runtime.database.selectFrom("media").select("ownerType").execute()).toEqual([{ ownerType: "zone" }]);
  });

  it("shows a name of more than 100 characters as a field error", async () => {
    await openNewZoneForm();
    await fillField("Name", "a".repeat(101));

    await pressButton("Save");

    expect(await screen.findByText("Use at most 100 characters")).toBeOnTheScreen();
  });

  it("stays open with its shape when the save fails", async () => {
    const { device } = await openNewZoneForm();
    device.disk.fill();

    await pressButton("Save");

    expect(await screen.findByText("Couldn't save — storage full?")).toBeOnTheScreen();
    expect(screen.getByText("1.00 ha")).toBeOnTheScreen();
  });

  it("asks before it closes a new zone whose shape is its only content", async () => {
    await openNewZoneForm();

    await pressButton("Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("still offers a colour from outside the palette after another was selected", async () => {
    const { runtime } = await openZoneDetail("Alder fen", { zones: [buildZone({ colour: "#FFCC00" })] });
    await pressButton("Edit");
    await chooseOption("Red");
    await chooseOption("Original colour");

    await saveForm();

    expect(await listZones(runtime)).toMatchObject([{ colour: "#FFCC00" }]);
  });

  it("leaves the stored zone unchanged when a finished shape is discarded", async () => {
    const { runtime } = await openZoneDetail("Alder fen", { zones: [ZONE] });
    await pressButton("Edit");
    await pressButton("Edit shape");
    await drawShape([offsetPosition(50, -50)]);

    await pressButton("Close");
    await pressButton("Discard");

    await waitForFormToClose();
    expect(await getZone(runtime.database, ZONE.id)).toEqual(ZONE);
  });
});

describe("the Zone Detail", () => {
  it("shows the kind, area, perimeter, time and notes", async () => {
    await openZoneDetail("Alder fen", { zones: [{ ...ZONE, createdAt: Date.parse("2027-01-05T06:30:00Z") }] });

    expect(screen.getByText("Wetland")).toBeOnTheScreen();
    expect(screen.getByText("1.00 ha")).toBeOnTheScreen();
    expect(screen.getByText("400 m")).toBeOnTheScreen();
    expect(screen.getByText("5 Jan 2027, 07:30")).toBeOnTheScreen();
    expect(screen.getByText("Floods in spring")).toBeOnTheScreen();
  });

  it("repeats a name that the header could cut as a field", async () => {
    const name = "Alder fen of the upper catchment";

    await openZoneDetail(name, { zones: [buildZone({ name })] });

    expect(screen.getAllByText(name)).toHaveLength(2);
  });

  it("shows the length of a corridor line", async () => {
    const coordinates = [ORIGIN, offsetPosition(250)].map(toCoordinate);
    const zone = buildZone({ kind: "corridor", geometryType: "line", coordinates, areaHa: null, lengthM: 250 });

    await openZoneDetail("Alder fen", { zones: [zone] });

    expect(screen.getByText("250 m")).toBeOnTheScreen();
  });

  it("shows the area in acres with imperial units", async () => {
    await openZoneDetail("Alder fen", { zones: [ZONE], settings: { units: "imperial" } });

    expect(screen.getByText("2.47 ac")).toBeOnTheScreen();
  });

  it("shows the zone on a mini map", async () => {
    await openZoneDetail("Alder fen", { zones: [ZONE] });

    await waitFor(() => expect(getMapOverlays().zones).toMatchObject([{ name: "Alder fen" }]));
  });

  it("shows the zone's photo", async () => {
    await openZoneDetail("Alder fen", { zones: [ZONE], mediaFiles: [PHOTO] });

    expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
  });

  it("starts guidance to the zone on Go to", async () => {
    await openZoneDetail("Alder fen", { zones: [ZONE] });

    await pressButton(/^Go to/);

    expect(await screen.findByRole("button", { name: "Stop guidance" })).toBeOnTheScreen();
  });

  it("shows the new area after the shape is edited and saved", async () => {
    await openZoneDetail("Alder fen", { zones: [ZONE] });
    await pressButton("Edit");
    await pressButton("Edit shape");
    await drawShape([offsetPosition(50, -50)]);

    await saveForm();

    expect(await screen.findByText("1.25 ha")).toBeOnTheScreen();
  });

  it("deletes the zone with its files", async () => {
    const { runtime } = await openZoneDetail("Alder fen", { zones: [ZONE], mediaFiles: [PHOTO] });
    await pressButton("Delete");
    await screen.findByText("Delete this zone?");

    await user.press(screen.getByText("Delete"));

    await waitFor(async () => expect(await runtime.fileStore.getInfo(PHOTO.media.fileUri)).toBeNull());
    expect(await listZones(runtime)).toEqual([]);
  });
});
