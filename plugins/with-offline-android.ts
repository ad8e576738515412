import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  XML,
} from 'expo/config-plugins';
import path from 'node:path';

const NETWORK_PERMISSIONS = [
  'android.permission.INTERNET',
  'android.permission.ACCESS_NETWORK_STATE',
];

/** expo-notifications links Firebase Messaging even when all notifications are local. */
const FIREBASE_METADATA = {
  firebase_messaging_auto_init_enabled: 'false',
  firebase_data_collection_default_enabled: 'false',
  firebase_analytics_collection_deactivated: 'true',
};

/**
 * `android.blockedPermissions` applies to every build type and would disconnect debug builds from
 * Metro. The release manifest has the highest merge priority and applies to release builds only.
 */
const withReleaseManifest: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const manifest = {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': NETWORK_PERMISSIONS.map((permission) => ({
          $: { 'android:name': permission, 'tools:node': 'remove' },
        })),
      };
      await XML.writeXMLAsync({
        path: path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src/release/AndroidManifest.xml',
        ),
        xml: { manifest },
      });
      return modConfig;
    },
  ]);

const withFirebaseDisabled: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    for (const [name, value] of Object.entries(FIREBASE_METADATA)) {
      AndroidConfig.Manifest.addMetaDataItemToMainApplication(application, name, value);
    }
    return modConfig;
  });

const withOfflineAndroid: ConfigPlugin = (config) =>
  withPlugins(config, [withReleaseManifest, withFirebaseDisabled]);

export default withOfflineAndroid;
