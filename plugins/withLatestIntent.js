const { withMainActivity } = require("expo/config-plugins");

const OVERRIDE = `
  override fun onNewIntent(intent: android.content.Intent) {
    setIntent(intent)
    super.onNewIntent(intent)
  }
}
`;

/**
 * When Android revives a killed task for a tap on the widget, the link arrives before JavaScript
 * listens. Keeping it as the activity's intent makes it the initial URL.
 */
module.exports = function withLatestIntent(config) {
  return withMainActivity(config, (mod) => {
    const { contents } = mod.modResults;
    if (!contents.includes("onNewIntent"))
      mod.modResults.contents = contents.replace(/\}\s*$/, OVERRIDE);
    return mod;
  });
};
