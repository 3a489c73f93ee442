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

const DEVICE_TESTS = "services/device/**/*.test.{ts,tsx}";
const PHONE_TESTS = ["**/*.test.tsx", DEVICE_TESTS];

/**
 * Every phone test under both presets would take CI past 30 minutes on two cores.
 * There, Android runs the device adapters, every route and the acceptance checks.
 */
const ANDROID_CI_TESTS = [
  DEVICE_TESTS,
  "app/navigation/routes.test.tsx",
  "app/**/{Assistant,Characteristic,EightD,FiveS,Fmea,Home,Kaizen,LogShift,LotoRun}Screen.test.tsx",
];

function createPhoneProject(platform, testPatterns) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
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
  testTimeout: 120_000,
  workerIdleMemoryLimit: "2GB",
  projects: [
    {
      ...sharedConfig,
      displayName: "node",
      testEnvironment: "node",
      testMatch: ["<rootDir>/**/*.test.ts"],
      testPathIgnorePatterns: ["/node_modules/", "<rootDir>/services/device/"],
    },
    createPhoneProject("ios", PHONE_TESTS),
    createPhoneProject(
      "android",
      process.env.CI ? ANDROID_CI_TESTS : PHONE_TESTS,
    ),
  ],
};
