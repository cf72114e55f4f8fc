// A half-hour offset shows up any duration that is formatted as a date.
process.env.TZ = "Asia/Kolkata";

const moduleNameMapper = { "^@/(.*)$": "<rootDir>/$1" };

const createBabelTransform = (platform) => [
  "babel-jest",
  {
    caller: { name: "metro", bundler: "jest", platform },
    configFile: require.resolve("./test/screens/support/babel.config.js"),
  },
];

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: "react-native-worklets/jest/resolver",
  testMatch: ["<rootDir>/test/screens/**/*.test.tsx"],
  setupFilesAfterEnv: ["<rootDir>/test/screens/support/setup.ts"],
  transform: {
    "\\.[jt]sx?$": createBabelTransform(platform),
    "\\.wav$": "<rootDir>/test/screens/support/soundTransformer.js",
  },
  moduleNameMapper,
});

module.exports = {
  testTimeout: 60_000,
  // The default reserves one core, which makes the run serial on a two-core machine.
  maxWorkers: "100%",
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/test/**/*.test.ts"],
      moduleNameMapper,
    },
    createPlatformProject("ios"),
    createPlatformProject("android"),
  ],
};
