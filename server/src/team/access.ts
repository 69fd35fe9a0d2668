import type { Role } from '../auth/models.ts';
import { HttpError } from '../http/errors.ts';

/** The roles that list a whole team's cases and assign them. */
export const SUPERVISOR_ROLES: readonly Role[] = ['coordinator', 'manager'];

export function assertRole(
  role: Role,
  allowedRoles: readonly Role[],
  operation: string,
): void {
  if (!allowedRoles.includes(role)) {
    throw new HttpError(
      'role_not_allowed',
      `${operation} requires a role in [${allowedRoles.join(', ')}], received ${role}`,
    );
  }
}
