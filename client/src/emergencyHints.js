import { makerPrefixes } from '@pos/domain/emergency';

const MAKER_SAMPLE = 200;
const FEWEST_FOR_A_RANGE = 5;
const OUTLIER_SHARE = 0.05;

const ON_SALE_IN = "from products where status = 'active' and deptId = ?";

/** What the register's own catalogue suggests about an unknown code. Every query is bounded by an index. */
export async function openEmergencyHints({ sql, copy, masters, vault }) {
  const lastUsed = await vault.cell('emergency', { deptId: null });
  await copy.write(() =>
    sql.exec("create index if not exists departmentPrices on products (deptId, price) where status = 'active'"),
  );

  // In code order, ':' comes straight after the digits.
  async function departmentsOfMaker(prefix) {
    const rows = await sql.all(
      `select deptId from (select productId from codes where code > ? and code < ? limit ${MAKER_SAMPLE})
       cross join products on id = productId where status in ('active', 'provisional')
       group by deptId order by sum(status = 'active') desc, count(*) desc`,
      [prefix, `${prefix}:`],
    );
    return rows.map((row) => row.deptId);
  }

  return {
    lastUsed,

    /** The department of most of the maker's products, else the last one used. Undefined if there is none at all. */
    async suggestDepartment(code) {
      const open = masters.getState().departments.filter((department) => !department.retired);
      const byMaker = await Promise.all(makerPrefixes(code).map(departmentsOfMaker));
      const wanted = [...byMaker.flat(), lastUsed.getState().deptId, open[0]?.id];
      return wanted.map((id) => open.find((department) => department.id === id)).find(Boolean);
    },

    /** A department's `{low, high}` prices without its outliers, or null while it has too few products to tell. */
    async usualPrices(deptId) {
      const [{ count }] = await sql.all(`select count(*) as count ${ON_SALE_IN}`, [deptId]);
      if (count < FEWEST_FOR_A_RANGE) return null;
      const edge = (direction) => `(select price ${ON_SALE_IN} order by price ${direction} limit 1 offset ?)`;
      const params = [deptId, Math.floor(count * OUTLIER_SHARE)];
      return (await sql.all(`select ${edge('asc')} as low, ${edge('desc')} as high`, [...params, ...params]))[0];
    },
  };
}
