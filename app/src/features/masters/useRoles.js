import { LIMITS } from '@pos/domain/limits';
import { useApiList, useCan } from '../../stores';

/** Every role, for those who may read them. Registers are not sent the roles with their other masters. */
export function useRoles() {
  const enabled = useCan(['roles.edit', 'employees.edit']);
  return { roles: useApiList('/masters/roles', { limit: LIMITS.rowsPerPage }, { topics: ['masters'], enabled }).items };
}
