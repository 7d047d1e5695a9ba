import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { buildOpenApi, OPENAPI_PATH } from './buildOpenApi';

it('has a committed file that matches the route schemas', async () => {
  const committedDocument = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));

  expect(committedDocument, 'run "npm run write:openapi"').toEqual(await buildOpenApi());
});
