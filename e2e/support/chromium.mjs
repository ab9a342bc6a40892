import which from 'which';

/** The Chromium on PATH, else Playwright's own. */
export const launchOptions = {
  executablePath: ['chromium', 'chromium-browser']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean),
};
