import { existsSync } from 'node:fs';
import { readEnvironment, type Environment } from './readEnvironment';

/** Not `.env`, which Expo reads when it builds the app. */
const ENVIRONMENT_FILE = 'server.env';

/** The server and its commands share `server.env`. A variable of the process overrides the file. */
export function loadEnvironment(): Environment {
  if (existsSync(ENVIRONMENT_FILE)) process.loadEnvFile(ENVIRONMENT_FILE);
  return readEnvironment(process.env);
}
