// Generates src/api/schema.d.ts from server/openapi.json. With --check, fails if it is stale.
import { readFile, writeFile } from 'node:fs/promises';

import generateTypes, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';

const specificationUrl = new URL('../server/openapi.json', import.meta.url);
const outputUrl = new URL('../src/api/schema.d.ts', import.meta.url);

const nodes = await generateTypes(specificationUrl, {
  defaultNonNullable: false,
  transform: schema =>
    schema.format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
});
const source = COMMENT_HEADER + astToString(nodes);

if (!process.argv.includes('--check')) {
  await writeFile(outputUrl, source);
} else if (source !== (await readFile(outputUrl, 'utf8'))) {
  console.error('src/api/schema.d.ts differs from server/openapi.json: run `npm run generate:api`');
  process.exitCode = 1;
}
