import type { ESLint, Linter } from 'eslint';
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { REPOSITORY_ROOT } from './native-project';

const NETWORK_STATEMENTS = [
  "import { fetch as expoFetch } from 'expo/fetch';",
  "fetch('/');",
  "globalThis.fetch('/');",
  'new XMLHttpRequest();',
  'new globalThis.XMLHttpRequest();',
  "new WebSocket('/');",
  'const { WebSocket: Socket } = globalThis;',
];

/** Uses the CLI because ESLint loads its config with import(), which Jest's sandbox rejects. */
function lintSource(source: string, filePath: string): Linter.LintMessage[] {
  const { stdout } = spawnSync(
    path.join(REPOSITORY_ROOT, 'node_modules/.bin/eslint'),
    ['--stdin', '--stdin-filename', filePath, '--format', 'json'],
    { cwd: REPOSITORY_ROOT, encoding: 'utf8', input: source },
  );
  const results: ESLint.LintResult[] = JSON.parse(stdout);
  return results.flatMap((result) => result.messages);
}

// src/domain has its own rule overrides, so it is checked separately.
describe.each(['src/services/example.ts', 'src/domain/example.ts'])('ESLint in %s', (filePath) => {
  let rejectedStatements: (string | undefined)[];

  beforeAll(() => {
    rejectedStatements = lintSource(NETWORK_STATEMENTS.join('\n'), filePath)
      .filter(({ ruleId }) => ruleId?.startsWith('no-restricted-'))
      .map(({ line }) => NETWORK_STATEMENTS[line - 1]);
  });

  it.each(NETWORK_STATEMENTS)('rejects %s', (statement) => {
    expect(rejectedStatements).toContain(statement);
  });
});
