import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

// The parser stands in for a missing bracket with an empty token.
function faults(node: SgNode): SgNode[] {
  const missing = !node.isNamed() && node.text() === '';
  return node.kind() === 'ERROR' || missing ? [node] : node.children().flatMap(faults);
}

/** Parses our Swift and Kotlin. This finds no type errors. */
export function checkSyntax(): void {
  registerDynamicLanguage({ kotlin, swift });
  const paths = ['modules', 'widgets'].flatMap((root) =>
    readdirSync(root, { recursive: true, encoding: 'utf8' }).map((name) => `${root}/${name}`),
  );
  for (const path of paths.filter((name) => /\.(swift|kt)$/.test(name))) {
    const tree = parse(path.endsWith('.kt') ? 'kotlin' : 'swift', readFileSync(path, 'utf8'));
    const lines = faults(tree.root()).map((node) => node.range().start.line + 1);
    assert.deepEqual(lines, [], `${path} does not parse at line ${lines.join(', ')}.`);
  }
}
