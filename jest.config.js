const shared = {
  testEnvironment: "<rootDir>/test/environment.js",
  moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
};

/** A `.test.tsx` file needs a phone, and runs once as each kind. */
const phone = (os) => ({
  ...shared,
  preset: `jest-expo/${os}`,
  testMatch: ["**/*.test.tsx"],
  testEnvironmentOptions: {
    customExportConditions: ["require", "react-native"],
  },
  setupFilesAfterEnv: ["<rootDir>/test/setupPhone.ts"],
});

module.exports = {
  // The first screen test of a run also compiles the app.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: "Node",
      testMatch: ["**/*.test.ts"],
      transform: {
        "\\.ts$": ["babel-jest", { caller: { name: "jest", isServer: true } }],
      },
    },
    phone("ios"),
    phone("android"),
  ],
};
