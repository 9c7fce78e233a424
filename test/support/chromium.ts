import which from 'which';

// The headless shell has no browser interface, which makes the tests a third faster.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns `CHROMIUM_PATH` if it is set, and otherwise the first Chromium on PATH. */
export function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH; set CHROMIUM_PATH`);
  }
  return executablePath;
}
