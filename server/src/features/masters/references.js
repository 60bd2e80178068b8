import { conflict, malformed } from '@pos/domain/refusal';

/** The master that a field names. Retired ones count, since old records and offline registers still name them. */
export function requireMaster(directory, kind, id, field) {
  const master = directory.get(kind, id);
  if (!master) throw malformed('unknown_reference', `${field}: there is no such entry in ${kind}.`, { field });
  return master;
}

/** The same for a new choice, which cannot be a retired master. */
export function requireChoosable(directory, kind, id, field) {
  const master = requireMaster(directory, kind, id, field);
  if (master.retired) throw malformed('retired_reference', `${field}: that entry in ${kind} is retired.`, { field });
  return master;
}

export function requireUnique(others, master, field) {
  if (others.some((other) => other.id !== master.id && other[field] === master[field])) {
    throw conflict('already_used', `${field}: ${master[field]} is already in use.`, { field });
  }
}
