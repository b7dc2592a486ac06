import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';
import {chromium} from 'playwright-core';

// The headless shell opens a page at under half the cost of the whole browser.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const ON_A_MAC = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';

// The headless shell answers for the camera and microphone by these flags, not page by page.
const CAMERAS = {
  none: [],
  allowed: ['--use-fake-device-for-media-stream', '--use-fake-ui-for-media-stream'],
};
export type Camera = keyof typeof CAMERAS;

/** Errors in a page's log that are no fault of ours. */
export const HARMLESS = [
  // Chromium logs every refusal and every call made offline, which the app handles.
  /Failed to load resource: .*(status of 4\d\d|ERR_INTERNET_DISCONNECTED)/,
  /WebSocket connection to .*(ERR_INTERNET_DISCONNECTED|closed before the connection)/,
  // From the ⋮ menu's library, which listens for Android's back button.
  /BackHandler is not supported on web/,
];

export function launchChromium(camera: Camera = 'none', flags: string[] = []) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap(name => folders.map(folder => join(folder, name)));
  const executablePath = process.env.CHROMIUM_PATH || [...onPath, ON_A_MAC].find(existsSync);
  if (!executablePath) {
    throw new Error('The journeys need Chromium or Chrome. Install it, or set CHROMIUM_PATH.');
  }
  return chromium.launch({executablePath, args: [...CAMERAS[camera], ...flags]});
}
