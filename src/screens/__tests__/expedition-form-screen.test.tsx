import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, renderApp } from "@test/render-app";

async function openNewExpeditionForm() {
  const seededDevice = await renderApp({ expeditions: [] });
  await pressButton("Create an expedition");
  return seededDevice;
}

it("requires a name", async () => {
  await openNewExpeditionForm();
  await fillField("Name", "   ");

  await pressButton("Save");

  expect(await screen.findByText("This can't be empty")).toBeOnTheScreen();
});

it("refuses a name of more than 80 characters", async () => {
  await openNewExpeditionForm();
  await fillField("Name", "a".repeat(81));

  await pressButton("Save");

  expect(await screen.findByText("Use at most 80 characters")).toBeOnTheScreen();
});

it("keeps the form with its content when the save fails", async () => {
  const { device } = await openNewExpeditionForm();
  await fillField("Name", "River Survey");
  device.disk.fill();

  await pressButton("Save");

  expect(await screen.findByText("Couldn't save — storage full?")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("River Survey");
});

it("saves on a retry once there is free space", async () => {
  const { device, runtime } = await openNewExpeditionForm();
  await fillField("Name", "River Survey");
  device.disk.fill();
  await pressButton("Save");
  await screen.findByText("Couldn't save — storage full?");
  device.disk.free();

  await pressButton("Save");

  await waitFor(() => expect(screen.queryByText("New expedition")).not.toBeOnTheScreen());
  expect(await runtime.database.selectFrom("expedition").select("name").execute()).toEqual([{ name: "River Survey" }]);
});

it("asks before closing an edited form", async () => {
  await openNewExpeditionForm();
  await fillField("Name", "River Survey");

  await pressButton("Close");

  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});
