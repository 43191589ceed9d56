const { withAndroidManifest } = require("expo/config-plugins");

/** From Android 11, `canOpenURL` is false for any app that the manifest does not ask about. */
module.exports = function withWhatsAppQuery(config) {
  return withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    manifest.queries ??= [];
    if (!JSON.stringify(manifest.queries).includes('"whatsapp"')) {
      manifest.queries.push({
        intent: [
          {
            action: [{ $: { "android:name": "android.intent.action.VIEW" } }],
            data: [{ $: { "android:scheme": "whatsapp", "android:host": "send" } }],
          },
        ],
      });
    }
    return mod;
  });
};
