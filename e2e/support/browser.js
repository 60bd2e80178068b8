import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** CHROMIUM_PATH, or a Chromium on PATH. Undefined leaves Playwright to use the one it installed. */
export function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((folder) =>
    NAMES.map((name) => path.join(folder, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

/** `cameraVideo` is a file that every camera in this browser plays in a loop. */
export function launchChromium({ cameraVideo } = {}) {
  const camera = cameraVideo ? [`--use-file-for-fake-video-capture=${cameraVideo}`] : [];
  return chromium.launch({ executablePath: findChromium(), args: ['--use-fake-device-for-media-stream', ...camera] });
}
