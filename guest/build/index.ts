import { runProgram } from '@wimpel/server/process/runProgram';
import { buildGuestPage } from './buildGuestPage';

runProgram(() => buildGuestPage());
