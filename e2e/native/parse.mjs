import { createRequire } from 'node:module';
import Parser from 'web-tree-sitter';

const require = createRequire(import.meta.url);
const GRAMMARS = { kt: 'kotlin', swift: 'swift', java: 'java' };

await Parser.init();
const languages = {};
for (const [extension, name] of Object.entries(GRAMMARS)) {
  const grammar = require.resolve(`tree-sitter-wasms/out/tree-sitter-${name}.wasm`);
  languages[extension] = await Parser.Language.load(grammar);
}

/** Whether the source is valid syntax for a file with that extension. */
export function parses(source, extension) {
  const parser = new Parser();
  parser.setLanguage(languages[extension]);
  // The grammar predates Swift's access levels on imports.
  return !parser.parse(source.replaceAll('internal import', 'import')).rootNode.hasError;
}
