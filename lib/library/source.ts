// The test build swaps this file for source.standin.ts.
export { BUNDLED_QUOTES as LIBRARY_QUOTES } from './bundled';
