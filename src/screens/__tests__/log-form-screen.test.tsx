import { fireEvent, screen } from "@testing-library/react-native";

import { MINUTE_MS } from "@/utils/local-time";
import { offsetPosition, ORIGIN } from "@test/builders";
import {
  chooseOption,
  emitFix,
  openMapTab,
  openNewLogForm,
  pressAddLog,
  saveForm,
  waitForFormToClose,
} from "@test/log-actions";
import { listRows } from "@test/log-editor";
import { longPressMap } from "@test/map-actions";
import { fillField, pressButton } from "@test/render-app";

async function typePosition(latitude: string, longitude: string) {
  await pressButton(/^(Edit|Type) position$/);
  await fillField("Latitude", latitude);
  await fillField("Longitude", longitude);
  await pressButton("Use position");
}

async function openFormWithOldFix() {
  const seededDevice = await openMapTab();
  await emitFix(seededDevice.device);
  seededDevice.device.clock.advance(5 * MINUTE_MS);
  await pressAddLog();
  return seededDevice;
}

describe("fields", () => {
  it("saves a log in three taps from the Map", async () => {
    const { runtime } = await openNewLogForm();
    await chooseOption("Water");

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([
      { category: "water", title: "Water", ...ORIGIN, accuracyM: 5 },
    ]);
  });

  it("proposes the species as the title", async () => {
    await openNewLogForm();
    await chooseOption("Vegetation");

    await fillField("Species", "Alder");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue("Alder");
  });

  it("marks a count of 0 as absent", async () => {
    await openNewLogForm();
    await chooseOption("Insect");

    await pressButton("Decrease count");

    expect(screen.getByText("Absent")).toBeOnTheScreen();
  });

  it("stores the severity of a threat", async () => {
    const { runtime } = await openNewLogForm();
    await chooseOption("Threat");
    await chooseOption("Severity 4");

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([{ severity: 4 }]);
  });

  it("keeps the count when the category is changed and changed back", async () => {
    await openNewLogForm();
    await chooseOption("Wildlife");
    await fillField("Count", "12");

    await chooseOption("Water");
    await chooseOption("Wildlife");

    expect(screen.getByLabelText("Count")).toHaveDisplayValue("12");
  });

  it.each([
    ["Title", "Use at most 100 characters", "a".repeat(101)],
    ["Notes", "Use at most 5000 characters", "a".repeat(5001)],
    ["Species", "Use at most 200 characters", "a".repeat(201)],
    ["Count", "Use a whole number from 0 to 9999999", "2.5"],
    ["Time", "Use a 24-hour time, such as 09:41", "25:00"],
  ])("shows an error at %s: %s", async (label, expectedMessage, text) => {
    await openNewLogForm();
    await chooseOption("Wildlife");
    await fillField(label, text);

    await pressButton("Save");

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it("stores an edited time with the UTC offset at capture", async () => {
    const { runtime } = await openNewLogForm(({ clock }) => (clock.utcOffsetMin = 660));
    await fillField("Time", "07:30");

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([
      { observedAt: Date.parse("2027-01-10T20:30:00Z"), utcOffsetMin: 660, localDay: "2027-01-11" },
    ]);
  });

  it("saves once on a double tap", async () => {
    const { runtime } = await openNewLogForm();
    const saveButton = screen.getByRole("button", { name: "Save" });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await waitForFormToClose();

    expect(await listRows(runtime, "log")).toHaveLength(1);
    expect(screen.getByRole("button", { name: "+ Log" })).toBeOnTheScreen();
  });
});

describe("position", () => {
  it("says that the last fix is 5 min old", async () => {
    await openFormWithOldFix();

    expect(await screen.findByText("Last GPS fix is 5 min old")).toBeOnTheScreen();
  });

  it("does not save with an old fix silently", async () => {
    await openFormWithOldFix();

    await pressButton("Save");

    expect(await screen.findByText("Add a position: type it, or use the GPS.")).toBeOnTheScreen();
  });

  it("uses an old fix on request", async () => {
    const { runtime } = await openFormWithOldFix();
    await pressButton("Use the old GPS position");

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([ORIGIN]);
  });

  it("takes the first fresh fix after an old one", async () => {
    const { device, runtime } = await openFormWithOldFix();
    await emitFix(device, { lat: 46.01 });

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([{ lat: 46.01 }]);
  });

  it("stays in place while the user walks on", async () => {
    const { device, runtime } = await openNewLogForm();
    device.clock.advance(20_000);
    await emitFix(device, { ...offsetPosition(30), accuracyM: 3 });

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([{ ...ORIGIN, accuracyM: 5 }]);
  });

  it("shows the live accuracy and how far the user has walked", async () => {
    const { device } = await openNewLogForm();

    await emitFix(device, { ...offsetPosition(30), accuracyM: 3 });

    expect(await screen.findByText("GPS now · ± 3 m · 30 m away")).toBeOnTheScreen();
  });

  it("takes a more accurate fix while the receiver settles", async () => {
    const { device, runtime } = await openNewLogForm();
    await emitFix(device, { accuracyM: 3 });

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([{ accuracyM: 3 }]);
  });

  it("moves the log to the live fix on request", async () => {
    const { device, runtime } = await openNewLogForm();
    await emitFix(device, { lat: 46.01 });
    await pressButton("Use GPS position");

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([{ lat: 46.01 }]);
  });

  it("does not replace a typed position with a later fix", async () => {
    const { device, runtime } = await openNewLogForm();
    await typePosition("10", "20");
    await emitFix(device, { accuracyM: 2 });

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([{ lat: 10, lon: 20, accuracyM: null }]);
  });

  it("does not replace a pressed position with a later fix", async () => {
    const { device, runtime } = await openMapTab();
    await longPressMap({ lat: 10, lon: 20 });
    await screen.findByText("New log");
    await emitFix(device);

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([{ lat: 10, lon: 20, accuracyM: null }]);
  });

  it.each(["-12,5", "12°30'S"])("saves the latitude %s as -12.5 when location is denied", async (latitude) => {
    const { runtime } = await openMapTab(({ locationProvider }) =>
      locationProvider.setAccess({ permission: "denied" }),
    );
    await pressAddLog();
    await typePosition(latitude, "20");

    await saveForm();

    expect(await listRows(runtime, "log")).toMatchObject([{ lat: -12.5 }]);
  });

  it("closes without a question when only the GPS filled the form", async () => {
    await openNewLogForm();

    await pressButton("Close");

    await waitForFormToClose();
    expect(screen.queryByText("Discard your changes?")).not.toBeOnTheScreen();
  });
});
