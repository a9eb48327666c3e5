import { execFileSync } from 'node:child_process';

export const PHONE = {
  viewport: { width: 360, height: 640 },
  locale: 'fr-TG',
  timezoneId: 'Africa/Lome',
};

export const LAUNCH_OPTIONS = {
  executablePath:
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  // The page is handed over by the test rather than fetched, so Chromium counts it as a public site.
  args: ['--disable-quic', '--disable-gpu', '--disable-features=LocalNetworkAccessChecks'],
};
