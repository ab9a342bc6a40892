import { Asset } from 'expo-asset';
import { withTimeout } from './withTimeout';

const GIVE_UP_AFTER_MS = 12_000;

const declared = new Set<string>();

/**
 * expo-font rewrites its one style sheet for each new font. The browser then drops those that it
 * has loaded, and the quote jumps. So each font gets a sheet of its own.
 */
export async function loadFontFiles(files: Record<string, number>): Promise<void> {
  const loading = Object.entries(files).map(([name, file]) => {
    if (!declared.has(name)) {
      declared.add(name);
      const sheet = document.head.appendChild(document.createElement('style'));
      sheet.textContent = `@font-face{font-family:${name};src:url("${Asset.fromModule(file).uri}")}`;
    }
    return document.fonts.load(`1em ${name}`);
  });
  await withTimeout(Promise.all(loading), GIVE_UP_AFTER_MS);
}
