// Usage: node run-script.mjs [--jitless] SCRIPT_NAME [ARGUMENT...]
// Bundles a TypeScript script first, so that no loader runs inside a measured process.
import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { buildSync } from 'esbuild';

const commandArguments = process.argv.slice(2);
const nodeFlags =
  commandArguments[0] === '--jitless' ? [commandArguments.shift(), '--no-expose-wasm'] : [];
const [scriptName, ...scriptArguments] = commandArguments;

const outputPath = path.join(import.meta.dirname, '../node_modules/.cache', `${scriptName}.cjs`);
buildSync({
  entryPoints: [path.join(import.meta.dirname, `${scriptName}.ts`)],
  outfile: outputPath,
  bundle: true,
  platform: 'node',
  external: ['better-sqlite3', '@playwright/test', '@axe-core/playwright'],
  tsconfig: path.join(import.meta.dirname, '../tsconfig.json'),
});

const { status } = spawnSync(process.execPath, [...nodeFlags, outputPath, ...scriptArguments], {
  stdio: 'inherit',
});
process.exit(status ?? 1);
