// Prints the position of each syntax error in the given Swift files, and exits 1 if there is any.
import { readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

/** tree-sitter recovers by skipping tokens (an ERROR node) or by inserting one (an empty leaf). */
function findErrors(node) {
  // The grammar inserts a token into the valid empty tuple.
  if (node.text() === '()') {
    return [];
  }
  const isInsertedToken = node.isLeaf() && node.text() === '';
  return node.kind() === 'ERROR' || isInsertedToken ? [node] : node.children().flatMap(findErrors);
}

for (const path of process.argv.slice(2)) {
  for (const node of findErrors(parse('swift', readFileSync(path, 'utf8')).root())) {
    const { line, column } = node.range().start;
    console.error(`${path}:${line + 1}:${column + 1}: syntax error (${node.kind()})`);
    process.exitCode = 1;
  }
}
