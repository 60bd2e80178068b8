import { toInstant } from '@pos/domain/days';

const nameIn = (directory, kind) => (id) => directory.get(kind, id)?.name ?? null;

/** A queue entry as the API shows it, with the names that a register's masters do not hold. */
export function presentEntry({ directory }, { codes, createdAt, registeredAt, proposals, sales, ...entry }) {
  const [storeName, deviceName, employeeName, deptName] = ['stores', 'devices', 'employees', 'departments'].map(
    (kind) => nameIn(directory, kind),
  );
  const allCodes = JSON.parse(codes);
  return {
    ...entry,
    codes: allCodes,
    code: allCodes[0] ?? null,
    registeredAt: toInstant(registeredAt),
    sales: sales
      .toSorted((a, b) => b.takings - a.takings)
      .map(({ productId, ...sale }) => ({ ...sale, storeName: storeName(sale.storeId) })),
    proposals: proposals.map(({ productId, ...proposal }) => ({
      ...proposal,
      at: toInstant(proposal.at),
      storeName: storeName(proposal.storeId),
      deviceName: deviceName(proposal.deviceId),
      deptName: deptName(proposal.deptId),
      employeeName: employeeName(proposal.employeeId),
      approverName: employeeName(proposal.approvedBy),
    })),
  };
}

export const presentCorrection = ({ directory }, line) => ({
  ...line,
  at: toInstant(line.at),
  storeName: nameIn(directory, 'stores')(line.storeId),
});
