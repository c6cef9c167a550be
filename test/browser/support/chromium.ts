import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumOnPath() {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => EXECUTABLE_NAMES.map(name => join(directory, name)))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      `None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Set CHROMIUM_PATH to the browser executable.`,
    );
  }
  return executablePath;
}

export const getLaunchOptions = () => ({
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
  // Without a GPU, software compositing uses less CPU than an emulated one.
  args: ['--disable-gpu'],
});
