const UNCOMPILED = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@gorhom",
  "@reduxjs",
  "immer",
  "react-redux",
];

const project = (platform, tests) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/**/${tests}`],
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join("|")})`],
  moduleNameMapper: {
    "^react-native-draggable-flatlist$": "react-native-draggable-flatlist/src/index.tsx",
  },
  setupFiles: ["react-native-gesture-handler/jestSetup.js"],
  setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
});

module.exports = {
  // Tests named *.phone.test.js run as both systems; the others do not depend on one.
  projects: [project("ios", "*.test.js"), project("android", "*.phone.test.js")],
  testTimeout: 120_000,
};
