// These packages ship untranspiled or ESM-only code.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@shopify/flash-list",
  "@likashefqet",
  "kysely",
  "supercluster",
  "kdbush",
  "robust-predicates",
  "color",
];

const sharedOptions = {
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/src/$1", "^@(dev|test)/(.*)$": "<rootDir>/$1/$2" },
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
    "/node_modules/react-native-reanimated/plugin/",
    "/node_modules/@react-native/babel-preset/",
  ],
  roots: ["<rootDir>/src", "<rootDir>/test", "<rootDir>/dev", "<rootDir>/plugins"],
  clearMocks: true,
};

/** Code without React Native runs in plain Node, which starts several times faster. */
const nodeProject = {
  ...sharedOptions,
  displayName: "node",
  testEnvironment: "node",
  testMatch: ["**/__tests__/**/*.test.ts"],
  testPathIgnorePatterns: ["/node_modules/", "/src/platform/"],
  setupFilesAfterEnv: ["<rootDir>/test/setup/node-setup.ts"],
};

const nativeProject = {
  ...sharedOptions,
  displayName: "native",
  preset: "jest-expo",
  testMatch: ["**/__tests__/**/*.test.tsx", "**/src/platform/**/*.test.ts"],
  setupFilesAfterEnv: ["<rootDir>/test/setup/node-setup.ts", "<rootDir>/test/setup/native-setup.ts"],
};

/** @type {import("jest").Config} */
module.exports = { projects: [nodeProject, nativeProject], testTimeout: 120_000, workerIdleMemoryLimit: "1500MB" };
