import { ZipWriter } from "@/formats/zip/zip-writer";
import { writeFileAtomically } from "@/services/export/write-file-atomically";
import { TestDevice } from "@test/test-device";

import { runTool } from "./support/tools";

const CHECK_SCRIPT = `import sys, zipfile
archive = zipfile.ZipFile(sys.argv[1])
print(archive.testzip(), len(archive.namelist()), archive.read(archive.namelist()[-1]).decode())`;

async function writeNumberedEntries(entryCount: number): Promise<string> {
  const { fileStore } = new TestDevice();
  await writeFileAtomically(fileStore, "numbers.zip", async (write) => {
    const zip = new ZipWriter(write);
    for (let index = 0; index < entryCount; index++) {
      await zip.addEntry({ name: `${index}.txt`, modifiedAt: 0 }, (writeEntry) => writeEntry(Buffer.from(`${index}`)));
    }
    await zip.finish();
  });
  return fileStore.getAbsolutePath("numbers.zip");
}

it("Python's zipfile reads an archive of more than 65,535 entries", async () => {
  const path = await writeNumberedEntries(65_600);

  expect(runTool("python3", ["-c", CHECK_SCRIPT, path]).trim()).toBe("None 65600 65599");
});
