import { fork } from 'node:child_process';

/** Like `fork`, for a TypeScript module. */
export function forkTypeScript(modulePath, args = [], { execArgv = [], ...options } = {}) {
  return fork(modulePath, args, { ...options, execArgv: [...execArgv, '--require', 'tsx/cjs'] });
}
