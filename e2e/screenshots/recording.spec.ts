import { pauseTrail, resumeTrail, startTrail, stopTrail } from "../recording-actions";
import { expect, test } from "../support/fixtures";

test("recording", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Map");
  await startTrail(preview);
  await preview.walk(300);
  // Over an hour, so that the stopwatch has its full width. Each silence stays under the 5 minutes of a gap.
  for (let restIndex = 0; restIndex < 14; restIndex++) {
    await preview.advanceClock(280);
    await preview.stand(1);
  }
  await takeScreenshot("recording-map");

  await preview.openTab("Expeditions");
  await takeScreenshot("recording-bar");

  await preview.openTab("Map");
  await pauseTrail(preview);
  await takeScreenshot("recording-paused");

  await preview.openTab("Records");
  await takeScreenshot("recording-bar-paused");

  await preview.openTab("Map");
  await resumeTrail(preview);
  await preview.setOptions({ storage: "full" });
  await preview.walk(50);
  await expect(page.getByText("Couldn't save — storage full?")).toBeVisible();
  await takeScreenshot("recording-storage-full");

  await preview.openTab("Expeditions");
  await takeScreenshot("recording-bar-storage-full");

  await preview.setOptions({ storage: "normal" });
  await preview.openTab("Map");
  await preview.pressButton("Stop trail");
  await takeScreenshot("recording-confirm-stop");
});

test("location states", async ({ page, preview, takeScreenshot }) => {
  async function captureBanner(title: string, name: string) {
    await expect(page.getByText(title)).toBeVisible();
    await takeScreenshot(`location-${name}`);
  }

  await preview.open({ location: "undetermined", signal: "none" });
  await preview.openTab("Map");
  await captureBanner("Show where you are", "not-asked");
  await preview.setOptions({ location: "blocked" });
  await captureBanner("Location access is off", "denied");
  await preview.setOptions({ location: "servicesOff" });
  await captureBanner("Location services are off", "services-off");
  await preview.setOptions({ location: "approximate" });
  await captureBanner("Only approximate location", "approximate");
  await preview.setOptions({ location: "granted", backgroundLocation: "undetermined" });
  await captureBanner("Waiting for GPS", "waiting");
  await preview.pressButton("Tips");
  await captureBanner("Getting a better signal", "tips");
  await preview.pressButton("Done");
  await preview.pressButton("Record trail");
  await captureBanner("Keep recording with the screen off?", "background-explanation");
  await preview.pressButton("Not now");
  await preview.setOptions({ signal: "good" });
  await captureBanner("Keep Fieldfare open", "foreground-only");
  await preview.setOptions({ signal: "weak" });
  await captureBanner("Weak GPS", "weak");
  await preview.setOptions({ location: "denied", signal: "good" });
  await captureBanner("Location access was removed", "revoked");
  await preview.setOptions({ location: "granted" });
  await captureBanner("Your trail was paused", "interrupted");
});

test("recording in another expedition", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Map");
  await startTrail(preview);
  await preview.advanceClock(200);
  await preview.openTab("Expeditions");
  await preview.pressButton(/^Alder Fen Insects/);
  await preview.openTab("Map");
  await expect(page.getByText(/^In River Survey/)).toBeVisible();
  await takeScreenshot("recording-other-expedition");

  await preview.pressButton("Record trail");
  await takeScreenshot("recording-stop-first");
});

test("trail detail", async ({ page, preview, takeScreenshot }) => {
  await preview.open();
  await preview.openTab("Records");
  await page.getByRole("radio", { name: /^Trails/ }).click();
  await preview.pressButton(/^Beech ridge loop/);
  await expect(page.getByText("Ascent")).toBeAttached();
  await takeScreenshot("trail-detail");

  await page.getByRole("button", { name: "Export trail" }).scrollIntoViewIfNeeded();
  await takeScreenshot("trail-detail-end");

  await preview.pressButton("Rename trail");
  await takeScreenshot("trail-rename");

  await preview.pressButton("Cancel");
  await preview.pressButton("Delete trail");
  await takeScreenshot("trail-delete");
});

test("trail without points", async ({ page, preview, takeScreenshot }) => {
  await preview.open({ signal: "none" });
  await preview.openTab("Map");
  await startTrail(preview);
  await stopTrail(preview);
  await preview.pressButton("View");
  await expect(page.getByText("No GPS points")).toBeVisible();
  await takeScreenshot("trail-detail-no-points");
});
