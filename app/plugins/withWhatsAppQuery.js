const { withAndroidManifest } = require('expo/config-plugins');

const WHATSAPP_LINKS = {
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': 'whatsapp' } }],
};

/** Since Android 11, `canOpenURL` sees only the apps whose links the manifest names. */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const queries = (mod.modResults.manifest.queries ??= []);
    const intents = queries.flatMap((query) => query.intent ?? []);
    const isDeclared = intents.some((intent) => intent.data?.[0].$['android:scheme'] === 'whatsapp');
    if (!isDeclared) queries.push({ intent: [WHATSAPP_LINKS] });
    return mod;
  });
