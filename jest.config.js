const sharedConfig = {
  modulePathIgnorePatterns: ["<rootDir>/server/", "<rootDir>/dev/dist/"],
  moduleNameMapper: {
    "\\.css$": "<rootDir>/testing/emptyModule.ts",
    "^@/(.*)$": "<rootDir>/$1",
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js",
  },
};

const UNTRANSPILED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "@react-navigation",
  "@?expo",
  "@reduxjs",
  "immer",
  "nativewind",
  "react-redux",
  "standard-navigation",
];

function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      "<rootDir>/**/*.test.tsx",
      "<rootDir>/services/device/**/*.test.ts",
    ],
    resolver: "react-native-worklets/jest/resolver.js",
    setupFiles: ["react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/testing/setupPhoneTests.ts"],
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join("|")}))`,
      "/node_modules/react-native-reanimated/plugin/",
      "/node_modules/@react-native/babel-preset/",
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/services/device/"],
    },
    createPhoneProject("ios"),
    createPhoneProject("android"),
  ],
};
