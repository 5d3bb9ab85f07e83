// Writes server/openapi.json and src/api/schema.d.ts from the server's routes.
// With --check it writes nothing and fails if either file is stale.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import openapiTypescript, {
  astToString,
  COMMENT_HEADER,
} from 'openapi-typescript';

import { PROJECT_DIRECTORY, PYTHON_PATH } from './paths.mjs';

const { values: options } = parseArgs({
  options: { check: { type: 'boolean' } },
});

const openapiJson = execFileSync(PYTHON_PATH, ['-m', 'civic_shelf.openapi'], {
  encoding: 'utf8',
  maxBuffer: Infinity,
  stdio: ['ignore', 'pipe', 'inherit'],
});
const typeNodes = await openapiTypescript(JSON.parse(openapiJson));
const contentsByPath = {
  'server/openapi.json': openapiJson,
  'src/api/schema.d.ts': COMMENT_HEADER + astToString(typeNodes),
};

for (const [relativePath, content] of Object.entries(contentsByPath)) {
  const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
  if (!options.check) {
    writeFileSync(outputPath, content);
  } else if (
    !existsSync(outputPath) ||
    readFileSync(outputPath, 'utf8') !== content
  ) {
    console.error(`${relativePath} is stale. Run: npm run generate:api`);
    process.exitCode = 1;
  }
}
