const { projects, testTimeout } = require("./jest.config");

const nodeProject = projects.find(({ displayName }) => displayName === "node");

/** @type {import("jest").Config} */
module.exports = {
  ...nodeProject,
  displayName: "conformance",
  testMatch: ["**/test/conformance/**/*.test.ts"],
  testTimeout,
};
