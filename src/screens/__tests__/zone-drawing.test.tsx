import { screen, waitFor } from "@testing-library/react-native";

import type { Coordinate } from "@/data/geo";
import { toCoordinate } from "@/utils/geo/distance";
import { pressAndroidBackButton, simulateAndroid } from "@test/android-back-button";
import { buildZone, offsetPosition, ORIGIN } from "@test/builders";
import { chooseOption, emitFix } from "@test/log-actions";
import { dragVertex, getMapOverlays, pressMap, waitForMap } from "@test/map-actions";
import { fillField, pressButton, relaunchApp } from "@test/render-app";
import { addVertices, drawShape, openDrawMode, openZoneDetail, SQUARE_CORNERS } from "@test/zone-actions";

const BOW_TIE_CORNERS = [ORIGIN, offsetPosition(100, 100), offsetPosition(0, 100), offsetPosition(100, 0)];

/** Makes the 100 m square a pentagon of 1.25 ha. */
const FIFTH_CORNER = offsetPosition(50, -50);

describe("drawing", () => {
  it("adds a vertex for each tap", async () => {
    await openDrawMode();

    await addVertices(SQUARE_CORNERS);

    expect(getMapOverlays().shape?.coordinates).toEqual(SQUARE_CORNERS.map(toCoordinate));
  });

  it("removes the last vertex on Undo", async () => {
    await openDrawMode();
    await addVertices(SQUARE_CORNERS);

    await pressButton("Undo");

    expect(getMapOverlays().shape?.coordinates).toEqual(SQUARE_CORNERS.slice(0, 3).map(toCoordinate));
  });

  it("updates the area when a vertex is dragged", async () => {
    await openDrawMode();
    await addVertices(SQUARE_CORNERS);

    await dragVertex(2, offsetPosition(200, 100));

    expect(screen.getByText("1.50 ha")).toBeOnTheScreen();
  });

  it("shows the length of a line", async () => {
    await openDrawMode();
    await addVertices(SQUARE_CORNERS);

    await chooseOption("Line");

    expect(screen.getByText("300 m")).toBeOnTheScreen();
  });

  it("refuses vertex 5,001", async () => {
    const coordinates = Array.from({ length: 5000 }, (_, index): Coordinate => [14 + index / 1e6, 46]);
    await openZoneDetail("Alder fen", { zones: [buildZone({ kind: "corridor", geometryType: "line", coordinates })] });
    await pressButton("Edit");
    await pressButton("Edit shape");

    await pressMap(FIFTH_CORNER);

    expect(screen.getByText("A zone can have at most 5000 points")).toBeOnTheScreen();
    expect(screen.getByText("5,000 points")).toBeOnTheScreen();
  });

  it("warns before Finish that the shape crosses itself", async () => {
    await openDrawMode();

    await addVertices(BOW_TIE_CORNERS);

    expect(screen.getByText("Shape crosses itself")).toBeOnTheScreen();
  });

  it("restores 5 vertices after a kill", async () => {
    const { device } = await openDrawMode();
    await addVertices([...SQUARE_CORNERS, FIFTH_CORNER]);

    await relaunchApp(device);

    expect(await screen.findByText("5 points")).toBeOnTheScreen();
    expect(screen.getByText("1.25 ha")).toBeOnTheScreen();
  });

  it("warns that the shape is not protected when its draft cannot be written", async () => {
    const { device } = await openDrawMode();
    device.disk.fill();

    await pressMap(ORIGIN);

    expect(await screen.findByText(/^Storage may be full/)).toBeOnTheScreen();
  });

  it("closes without a question when nothing is drawn", async () => {
    await openDrawMode();

    await pressButton("Close");

    await waitFor(() => expect(screen.queryByText("Draw a zone")).not.toBeOnTheScreen());
  });

  it("deletes the draft when the drawn points are discarded", async () => {
    const { runtime } = await openDrawMode();
    await addVertices(SQUARE_CORNERS);
    await pressButton("Close");

    await pressButton("Discard");

    await waitFor(async () => expect(await runtime.database.selectFrom("draft").selectAll().execute()).toEqual([]));
  });
});

describe("Finish", () => {
  it.each([
    ["vertices A, B, A", [ORIGIN, offsetPosition(100), ORIGIN], "An area needs at least 3 points"],
    [
      "3 collinear vertices",
      [ORIGIN, offsetPosition(50, 50), offsetPosition(100, 100)],
      "An area needs 3 points that aren't in a straight line",
    ],
    ["a polygon that crosses itself", BOW_TIE_CORNERS, "Shape crosses itself"],
  ])("refuses %s", async (_description, positions, message) => {
    await openDrawMode();
    await addVertices(positions);

    await pressButton("Finish");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText("New zone")).not.toBeOnTheScreen();
  });

  it("refuses a line of 1 vertex", async () => {
    await openDrawMode();
    await chooseOption("Line");
    await pressMap(ORIGIN);

    await pressButton("Finish");

    expect(screen.getByText("A line needs at least 2 points")).toBeOnTheScreen();
  });
});

describe("Here", () => {
  it("adds a vertex at a fresh fix", async () => {
    const { device } = await openDrawMode();
    await emitFix(device, { lat: 46.5, lon: 14.5 });

    await pressButton(/^Here/);

    expect(getMapOverlays().shape?.coordinates).toEqual([[14.5, 46.5]]);
  });

  it("refuses a fix that is older than 30 s", async () => {
    const { device } = await openDrawMode();
    await emitFix(device);
    device.clock.advance(31_000);

    await pressButton(/^Here/);

    expect(screen.getByText(/^No current GPS position/)).toBeOnTheScreen();
    expect(screen.getByText("0 points")).toBeOnTheScreen();
  });

  it("refuses a fix whose accuracy is worse than 50 m", async () => {
    const { device } = await openDrawMode();
    await emitFix(device, { accuracyM: 51 });

    await pressButton(/^Here/);

    expect(screen.getByText(/^The GPS signal is too weak/)).toBeOnTheScreen();
    expect(screen.getByText("0 points")).toBeOnTheScreen();
  });

  it("adds one vertex on a double tap", async () => {
    const { device } = await openDrawMode();
    await emitFix(device);

    await pressButton(/^Here/);
    await pressButton(/^Here/);

    expect(screen.getByText("1 point")).toBeOnTheScreen();
  });

  it("links to the settings when location access is denied", async () => {
    await openDrawMode({}, ({ locationProvider }) =>
      locationProvider.setAccess({ permission: "denied", canAskAgain: false }),
    );

    await pressButton(/^Here/);

    expect(screen.getByText(/^“Here” needs your precise location/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Settings" })).toBeOnTheScreen();
  });
});

describe("Edit shape", () => {
  async function editShapeOfNamedZone() {
    const seededDevice = await openDrawMode();
    await drawShape(SQUARE_CORNERS);
    await fillField("Name", "Alder fen");
    await pressButton("Edit shape");
    await waitForMap();
    return seededDevice;
  }

  it("applies the new shape on Finish", async () => {
    await editShapeOfNamedZone();

    await drawShape([FIFTH_CORNER]);

    expect(screen.getByText("1.25 ha")).toBeOnTheScreen();
  });

  it("keeps the typed fields", async () => {
    await editShapeOfNamedZone();

    await drawShape([FIFTH_CORNER]);

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Alder fen");
  });

  it("keeps the earlier shape when the changes are discarded", async () => {
    await editShapeOfNamedZone();
    await pressMap(FIFTH_CORNER);

    await pressButton("Close");
    await pressButton("Discard");

    expect(await screen.findByText("1.00 ha")).toBeOnTheScreen();
  });

  it("keeps the changes when the discard is declined", async () => {
    await editShapeOfNamedZone();
    await pressMap(FIFTH_CORNER);

    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByText("5 points")).toBeOnTheScreen();
  });

  it("returns to the form on Android's back button", async () => {
    simulateAndroid();
    await editShapeOfNamedZone();

    await pressAndroidBackButton();

    expect(await screen.findByLabelText("Name")).toHaveDisplayValue("Alder fen");
  });

  it("can still return to the earlier shape and the typed fields after a kill", async () => {
    const { device } = await editShapeOfNamedZone();
    await pressMap(FIFTH_CORNER);
    await relaunchApp(device);
    await screen.findByText("5 points");

    await pressButton("Close");
    await pressButton("Discard");

    expect(await screen.findByText("1.00 ha")).toBeOnTheScreen();
    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Alder fen");
  });
});
