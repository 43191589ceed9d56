const shared = {
  moduleNameMapper: { "\\.svg$": "<rootDir>/test/support/Drawing.js", "^@/(.*)$": "<rootDir>/$1" },
  modulePathIgnorePatterns: ["<rootDir>/dist"],
};

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [
    "<rootDir>/test/phone/*.test.ts?(x)",
    `<rootDir>/test/phone/${platform}/*.test.ts?(x)`,
  ],
  setupFilesAfterEnv: ["<rootDir>/test/support/hermes.js", "<rootDir>/test/phone/setup.js"],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...shared,
      displayName: "logic",
      testMatch: ["<rootDir>/test/{rules,language,stores}/*.test.ts"],
      transform: { "\\.[jt]sx?$": ["babel-jest", { caller: { preserveEnvVars: true } }] },
      setupFilesAfterEnv: ["<rootDir>/test/support/hermes.js"],
    },
    onPhone("android"),
    onPhone("ios"),
  ],
};
