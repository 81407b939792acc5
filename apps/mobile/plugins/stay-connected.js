const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const SERVICE = "com.asterinet.react.bgactions.RNBackgroundActionsTask";
const PERMISSIONS = ["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_REMOTE_MESSAGING", "WAKE_LOCK"];

/** Android 14 refuses a foreground service whose type is not in the manifest, and the library declares none. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const permissions = PERMISSIONS.map((name) => `android.permission.${name}`);
    AndroidConfig.Permissions.ensurePermissions(mod.modResults, permissions);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $["android:name"] !== SERVICE),
      {
        $: { "android:name": SERVICE, "android:exported": "false", "android:foregroundServiceType": "remoteMessaging" },
      },
    ];
    return mod;
  });
