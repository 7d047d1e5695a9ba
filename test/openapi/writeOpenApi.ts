import { runProgram } from '@wimpel/server/process/runProgram';
import { writeJsonFile } from '../support/writeJsonFile';
import { buildOpenApi, OPENAPI_PATH } from './buildOpenApi';

runProgram(async () => {
  await writeJsonFile(OPENAPI_PATH, await buildOpenApi());
  console.log(`Wrote ${OPENAPI_PATH}`);
});
