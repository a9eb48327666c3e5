const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

const { addMetaDataItemToMainApplication: add, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const DATABASE_SIZE = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

// AsyncStorage stops at 6 MB by default, which a farm fills in a few years.
const withLargeDatabase = (config) =>
  withGradleProperties(config, (mod) => ({
    ...mod,
    modResults: [...mod.modResults.filter(({ key }) => key !== DATABASE_SIZE.key), DATABASE_SIZE],
  }));

// The WebView that shows PDFs would otherwise contact Google.
const withQuietWebView = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = getMainApplicationOrThrow(mod.modResults);
    add(application, 'android.webkit.WebView.MetricsOptOut', 'true');
    add(application, 'android.webkit.WebView.EnableSafeBrowsing', 'false');
    return mod;
  });

// A phone set to Arabic would mirror the screens round text that runs left to right.
const withoutMirroring = (config) =>
  withAndroidManifest(config, (mod) => {
    getMainApplicationOrThrow(mod.modResults).$['android:supportsRtl'] = 'false';
    return mod;
  });

module.exports = (config) => withoutMirroring(withQuietWebView(withLargeDatabase(config)));
