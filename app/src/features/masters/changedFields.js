import { isEqual, pickBy } from 'es-toolkit';

/** An edit sends only these, so that it cannot undo what someone else changed meanwhile. */
export const changedFields = (before, after) => pickBy(after, (value, name) => !isEqual(value, before[name]));
