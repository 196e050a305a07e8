import { parseSync, traverse } from '@babel/core';

import {
  PROVIDED_GLOBALS,
  REVIEWED_GLOBALS_BY_PACKAGE,
  TRUSTED_PACKAGE_PATTERN,
} from './runtimeGlobals';

function isReviewed(globalName: string, sourcePath: string): boolean {
  const packageName = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(sourcePath)?.[1] ?? '';
  return (
    TRUSTED_PACKAGE_PATTERN.test(packageName) ||
    (REVIEWED_GLOBALS_BY_PACKAGE[packageName]?.includes(globalName) ?? false)
  );
}

/**
 * Returns "NAME in SOURCE" for each unreviewed reference to a global that devices lack.
 * getSourcePath takes a zero-based position in code.
 *
 * hermesc's own warning is not enough: it skips non-strict functions, which most modules are,
 * and one `typeof Buffer` anywhere silences every later use of Buffer.
 */
export function findMissingGlobals(
  code: string,
  getSourcePath: (lineIndex: number, columnIndex: number) => string,
): string[] {
  const findings = new Set<string>();
  const ast = parseSync(code, { configFile: false, babelrc: false, sourceType: 'script' });
  if (!ast) {
    throw new Error('Babel returned no syntax tree for the bundle.');
  }
  traverse(ast, {
    ReferencedIdentifier({ node, parent, scope }) {
      const isTypeCheck = parent.type === 'UnaryExpression' && parent.operator === 'typeof';
      if (isTypeCheck || !node.loc || scope.getBinding(node.name)) {
        return;
      }
      const globalName =
        node.name === 'Intl' &&
        parent.type === 'MemberExpression' &&
        parent.property.type === 'Identifier'
          ? `Intl.${parent.property.name}`
          : node.name;
      if (PROVIDED_GLOBALS.has(globalName)) {
        return;
      }
      const sourcePath = getSourcePath(node.loc.start.line - 1, node.loc.start.column);
      if (!isReviewed(globalName, sourcePath)) {
        findings.add(`${globalName} in ${sourcePath}`);
      }
    },
  });
  return [...findings];
}
