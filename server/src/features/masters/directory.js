import { rightsAt } from '@pos/domain/permissions';

const KINDS_WITH_HISTORY = ['employees', 'roles'];
export const SINGLETON_ID = 'main';

/** This process's copy of the masters. Authentication keeps it level with the database. Treat it as read-only. */
export function createDirectory() {
  const current = new Map();
  const history = new Map();
  let seq = 0;

  const ofKind = (kind) => current.get(kind) ?? current.set(kind, new Map()).get(kind);
  const versionsOf = (id) => history.get(id) ?? [];
  const versionAt = (id, moment) => versionsOf(id).findLast((version) => version.seq <= moment);

  function apply({ kind, id, seq: rowSeq, data }) {
    const master = { id, ...JSON.parse(data) };
    ofKind(kind).set(id, master);
    if (KINDS_WITH_HISTORY.includes(kind)) history.set(id, [...versionsOf(id), { ...master, seq: rowSeq }]);
  }

  return {
    get seq() {
      return seq;
    },
    get organisation() {
      return ofKind('organisation').get(SINGLETON_ID);
    },
    get settings() {
      return ofKind('settings').get(SINGLETON_ID);
    },
    get: (kind, id) => ofKind(kind).get(id),
    /** In the order they were created. */
    all: (kind) => [...ofKind(kind).values()],

    /** Never call it in a transaction that has written masters: they may yet be rolled back. */
    async catchUp(db, latestSeq = Infinity) {
      if (latestSeq <= seq) return;
      const rows = await db
        .selectFrom('masters')
        .selectAll()
        .where('seq', '>', seq)
        .orderBy('seq')
        .orderBy('kind')
        .orderBy('id')
        .execute();
      for (const row of rows.filter((unseen) => unseen.seq > seq)) apply(row);
      seq = Math.max(seq, rows.at(-1)?.seq ?? 0);
    },

    /** Every permission that the employee has held in the store from change number `since` until now. */
    rightsSince(employeeId, storeId, since) {
      const versions = versionsOf(employeeId);
      const changes = [...versions, ...versions.flatMap((version) => versionsOf(version.roleId))];
      const moments = new Set([since, ...changes.map((change) => change.seq).filter((moment) => moment > since)]);
      return [...moments].flatMap((moment) => {
        const employee = versionAt(employeeId, moment);
        const role = employee && versionAt(employee.roleId, moment);
        return (role && rightsAt(employee, role, storeId)) ?? [];
      });
    },
  };
}
