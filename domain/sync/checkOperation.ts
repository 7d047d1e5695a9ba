import { uniq } from 'es-toolkit';
import {
  getActiveRoles,
  getGrantedRoles,
  hasPermission,
  type GrantScope,
  type Permission,
} from '../accounts/permissions';
import type { Festival, ModuleName } from '../festivals/festival';
import { getRecordRequirements } from './getRecordRequirements';
import type { Operation, OperationFlag, Refusal } from './operation';

export interface OperationContext {
  festival: Festival;
  /** The author's role grants, revoked ones included. */
  authorGrants: GrantScope[];
}

export interface CheckResult {
  refusal: Refusal | null;
  flags: OperationFlag[];
}

interface Violation extends Refusal {
  /** Set if the device wrote the operation before it learned of the change that forbids it. */
  flag: OperationFlag | null;
}

function checkPermission(
  permission: Permission | null,
  operation: Operation,
  context: OperationContext,
): Violation | null {
  if (permission === null)
    return { code: 'forbidden', message: 'records contains a record that only a node may write', flag: null };
  const { festival, authorGrants } = context;
  if (hasPermission(getActiveRoles(authorGrants, festival.id), permission)) return null;

  const formerRoles = getGrantedRoles(authorGrants, festival.id).filter((role) => operation.knownRoles.includes(role));
  return {
    code: 'forbidden',
    message: `authorId ${operation.authorId} lacks permission ${permission}`,
    flag: hasPermission(formerRoles, permission) ? 'roleRevoked' : null,
  };
}

function checkModule(moduleName: ModuleName, operation: Operation, festival: Festival): Violation | null {
  if (festival.modules[moduleName]) return null;
  const disabledAt = festival.modulesDisabledAt[moduleName];
  const predatesChange = disabledAt !== undefined && operation.knownFestivalUpdatedAt < disabledAt;
  // After a failover, the device can know a version from the other node that this node lacks.
  const knowsNewerVersion = operation.knownFestivalUpdatedAt > festival.updatedAt;
  return {
    code: 'moduleDisabled',
    message: `module ${moduleName} is disabled`,
    flag: predatesChange || knowsNewerVersion ? 'moduleDisabled' : null,
  };
}

function checkFestivalStatus(operation: Operation, festival: Festival): Violation | null {
  if (festival.status !== 'closed' || !operation.records.some((record) => record.type === 'order')) return null;
  return {
    code: 'festivalClosed',
    message: `festival ${festival.id} is closed`,
    flag: operation.knownFestivalUpdatedAt === festival.updatedAt ? null : 'festivalClosed',
  };
}

/**
 * Checks an operation against roles, modules and the festival status. The device calls it before it
 * writes and the first node when it receives. What the device could not know is flagged, not refused,
 * because the cash has already moved.
 */
export function checkOperation(operation: Operation, context: OperationContext): CheckResult {
  const requirements = operation.records.map((record) =>
    getRecordRequirements(record, operation.authorId, operation.records),
  );
  const permissions = uniq(requirements.map((requirement) => requirement.permission));
  const modules = uniq(requirements.flatMap((requirement) => requirement.modules));
  const violations = [
    ...permissions.map((permission) => checkPermission(permission, operation, context)),
    ...modules.map((moduleName) => checkModule(moduleName, operation, context.festival)),
    checkFestivalStatus(operation, context.festival),
  ].filter((violation) => violation !== null);

  const refused = violations.find((violation) => violation.flag === null);
  if (refused) return { refusal: { code: refused.code, message: refused.message }, flags: [] };
  return { refusal: null, flags: uniq(violations.flatMap((violation) => violation.flag ?? [])) };
}
