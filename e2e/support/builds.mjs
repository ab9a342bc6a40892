/** Set E2E_PORT to run the browser tests of two checkouts at once. */
const port = Number(process.env.E2E_PORT ?? 4811);

export const BUILDS = {
  test: { folder: 'dist-e2e', url: `http://127.0.0.1:${port}` },
  release: { folder: 'dist', url: `http://127.0.0.1:${port + 1}` },
};
