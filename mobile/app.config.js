const firebaseFiles = require('./plugins/firebaseFiles');

const APPLICATION_ID = 'app.capnora.mobile';
const BRAND_COLOR = '#1F4F86';
const FACE_ID_PERMISSION = 'Capnora uses Face ID to unlock your wallet.';

const FIREBASE_PLUGINS = [
  ['@react-native-firebase/app', { ios: { disableSPM: true } }],
  '@react-native-firebase/crashlytics',
  ['expo-build-properties', { ios: { useFrameworks: 'static', forceStaticLinking: ['RNFBApp', 'RNFBCrashlytics'] } }],
];

// Absolute, so that the development config can extend this one from its own directory.
function resolveAsset(name) {
  return require.resolve(`./assets/${name}`);
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Capnora',
  slug: 'capnora',
  scheme: 'capnora',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: resolveAsset('icon.png'),
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, googleServicesFile: firebaseFiles.ios },
  android: {
    package: APPLICATION_ID,
    googleServicesFile: firebaseFiles.android,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: resolveAsset('mark.png'),
      monochromeImage: resolveAsset('mark.png'),
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    ...(firebaseFiles.isConfigured ? FIREBASE_PLUGINS : [require.resolve('./plugins/withReleaseBuildBlocked')]),
    require.resolve('./plugins/withMinimalPermissions'),
    ['expo-notifications', { icon: resolveAsset('notification-icon.png'), color: BRAND_COLOR }],
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-splash-screen', { image: resolveAsset('mark.png'), imageWidth: 200, backgroundColor: BRAND_COLOR }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Capnora uses the camera to photograph your licenses, cards and receipts.',
        photosPermission: 'Capnora attaches the photos you choose to your records.',
        microphonePermission: false,
      },
    ],
  ],
};
