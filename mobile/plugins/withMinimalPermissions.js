const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
/** expo-image-picker opens the camera only with WRITE_STORAGE_PERMISSION up to Android 9. */
const WRITE_STORAGE_MAX_SDK_VERSION = '28';

/** Expo's template and the libraries declare these for features that the app does not use. */
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

/** From ShortcutBadger, a Gradle dependency of expo-notifications. The app sets no badge count. */
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/**
 * Removes the Android permissions that the app does not need. `.ci/check-permissions` lists the rest.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  AndroidConfig.Permissions.withBlockedPermissions(withAndroidManifest(config, limitWriteStoragePermission), [
    ...UNUSED_PERMISSIONS,
    ...LAUNCHER_BADGE_PERMISSIONS,
  ]);

function limitWriteStoragePermission(config) {
  const permissions = config.modResults.manifest['uses-permission'];
  const { $: attributes } = permissions.find(({ $ }) => $['android:name'] === WRITE_STORAGE_PERMISSION);
  attributes['android:maxSdkVersion'] = WRITE_STORAGE_MAX_SDK_VERSION;
  attributes['tools:replace'] = 'android:maxSdkVersion';
  return config;
}
