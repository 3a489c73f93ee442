const path = require("node:path");

const { version } = require("./package.json");

// The topBar tokens of config/theme.ts, which Node cannot import from here.
const BRAND_COLOR = "#00529B";
const DARK_BRAND_COLOR = "#0B2545";
const APP_IDENTIFIER = "com.taktwell.app";
const CAMERA_PERMISSION =
  "Taktwell uses the camera to photograph evidence and to scan machine labels.";

// Gradle merges these from the template, the libraries and their own dependencies.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // expo-secure-store: biometric prompts.
  "android.permission.USE_BIOMETRIC",
  "android.permission.USE_FINGERPRINT",
  // expo-notifications: push messages, the install referrer and launcher badges.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

// Absolute, because dev/ is a second project root that reuses this file.
function resolveAsset(fileName) {
  return path.join(__dirname, "assets", fileName);
}

/** @type {import("expo/config").ExpoConfig} */
module.exports = {
  name: "Taktwell",
  slug: "taktwell",
  scheme: "taktwell",
  version,
  platforms: ["ios", "android"],
  userInterfaceStyle: "automatic",
  icon: resolveAsset("icon.png"),
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      NSLocalNetworkUsageDescription:
        "Taktwell syncs your records with your plant's server on the local network.",
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: resolveAsset("adaptive-icon.png"),
      monochromeImage: resolveAsset("adaptive-icon.png"),
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
  },
  plugins: [
    "@react-native-community/datetimepicker",
    "expo-font",
    "expo-localization",
    "expo-sqlite",
    ["expo-build-properties", { android: { usesCleartextTraffic: true } }],
    [
      "expo-camera",
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-image-picker",
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission:
          "Taktwell attaches the photos that you choose to your records.",
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: resolveAsset("notification-icon.png"), color: BRAND_COLOR },
    ],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-splash-screen",
      {
        image: resolveAsset("splash-icon.png"),
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: { backgroundColor: DARK_BRAND_COLOR },
      },
    ],
  ],
  extra: { defaultServerUrl: process.env.TAKTWELL_SERVER_URL ?? "" },
};
