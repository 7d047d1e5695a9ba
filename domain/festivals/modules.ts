import { moduleNameSchema, type Festival, type ModuleName } from './festival';

/** The check behind every `module` option of a route, screen or admin row. What names no module is always enabled. */
export function isModuleEnabled(festival: Festival, moduleName: ModuleName | undefined): boolean {
  return moduleName === undefined || festival.modules[moduleName];
}

/** Returns `modulesDisabledAt` for the version `next`, which replaces `current`. */
export function getModulesDisabledAt(current: Festival, next: Festival): Festival['modulesDisabledAt'] {
  const disabledAt = { ...current.modulesDisabledAt };
  for (const name of moduleNameSchema.options) {
    if (current.modules[name] && !next.modules[name]) disabledAt[name] = next.updatedAt;
  }
  return disabledAt;
}
