import { execFileSync } from 'node:child_process';

export const PHONE = {
  viewport: { width: 360, height: 640 },
  locale: 'fr-TG',
  timezoneId: 'Africa/Lome',
};

const DISABLED_FEATURES = [
  // The page is handed over by the test rather than fetched, so Chromium counts it as a public site.
  'LocalNetworkAccessChecks',
  // Each of these starts another renderer for every window.
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  args: ['--disable-quic', '--disable-gpu', `--disable-features=${DISABLED_FEATURES}`],
};
