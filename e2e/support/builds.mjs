export const BUILDS = {
  test: { folder: 'dist-e2e', url: 'http://127.0.0.1:4811' },
  release: { folder: 'dist', url: 'http://127.0.0.1:4812' },
};
