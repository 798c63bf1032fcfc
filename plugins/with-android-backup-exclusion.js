const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const RESOURCE_NAME = "data_extraction_rules";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join("\n");

const RULES_XML = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${exclusions}
  </cloud-backup>
  <device-transfer>
${exclusions}
  </device-transfer>
</data-extraction-rules>
`;

/** @type {import("expo/config-plugins").ConfigPlugin} */
const withRulesFile = (config) =>
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(path.join(xmlDirectory, `${RESOURCE_NAME}.xml`), RULES_XML);
      return modConfig;
    },
  ]);

/**
 * From Android 12, `allowBackup: false` no longer stops a device-to-device transfer. Data extraction rules do.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withAndroidManifest(withRulesFile(config), (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
