import { screen } from "@testing-library/react-native";

import { buildLog } from "@test/builders";
import { openLogDetail, openNewLogForm } from "@test/log-actions";
import { fillField, pressButton, user } from "@test/render-app";

async function openSheet() {
  await openNewLogForm();
  await pressButton("Edit position");
}

it.each(["-12,5", "12°30'S"])("takes a latitude typed as %s as -12.5", async (text) => {
  await openSheet();
  await fillField("Latitude", text);

  await pressButton("Use position");

  expect(await screen.findByText("-12.50000, 14.00000")).toBeOnTheScreen();
});

it("shows how the typed text was understood", async () => {
  await openSheet();

  await fillField("Longitude", "-3,25");

  expect(screen.getByText("46°00'00.00\"N 3°15'00.00\"W")).toBeOnTheScreen();
});

it("refuses ambiguous input with the cause", async () => {
  await openSheet();
  await fillField("Latitude", "-12.5 S");

  await pressButton("Use position");

  expect(screen.getByText("Use a sign or a letter for the hemisphere, not both")).toBeOnTheScreen();
});

it("converts the position when another format is chosen", async () => {
  await openSheet();

  await user.press(screen.getByRole("radio", { name: "UTM" }));

  expect(screen.getByLabelText("Zone, easting and northing")).toHaveDisplayValue("33T 422568 5094534");
});

it("keeps the accuracy of a GPS fix when it is confirmed without an edit", async () => {
  await openSheet();
  await user.press(screen.getByRole("radio", { name: "MGRS" }));

  await pressButton("Use position");

  expect(screen.queryByText("Enter a position")).not.toBeOnTheScreen();
  expect(screen.queryByText("No GPS accuracy")).not.toBeOnTheScreen();
});

it("offers a keyboard with a minus sign", async () => {
  await openSheet();

  expect(screen.getByLabelText("Latitude")).toHaveProp("keyboardType", "numbers-and-punctuation");
});

it("shows a Detail's position in the format of the settings", async () => {
  await openLogDetail("Gravel bar", { logs: [buildLog()], settings: { coordinateFormat: "mgrs" } });

  expect(screen.getByText("33T VL 22567 94533")).toBeOnTheScreen();
});
