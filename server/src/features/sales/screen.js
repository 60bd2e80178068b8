import { splitReceiptNo } from '@pos/domain/receiptNumbers';
import { checkRecord, permissionsNeeded } from '@pos/domain/records';
import { Refusal } from '@pos/domain/refusal';
import { memoize } from 'es-toolkit';
import { enrolmentBehind, meetsNeeds, rightsSinceSync } from '../../access/queuedWork.js';

/**
 * The checks that need no lock. Each input becomes an arrival: `{input, enrolment}` with either a `fault`, or its
 * `record`, `priced` and `isPermitted`.
 */
export async function screenRecords(services, sender, inputs) {
  const { directory } = services;
  const rightsAtSync = memoize((enrolment) => rightsSinceSync(services, enrolment));

  async function holds(enrolment, people, needs) {
    if (directory.get('devices', enrolment.deviceId).kind === 'office') return false;
    const rightsToday = (employeeId) => directory.rightsSince(employeeId, enrolment.storeId, directory.seq);
    return meetsNeeds(rightsToday, people, needs) || meetsNeeds(await rightsAtSync(enrolment), people, needs);
  }

  async function screen(input) {
    try {
      const { record, priced } = checkRecord(input);
      const enrolment = enrolmentBehind(directory, sender, splitReceiptNo(record.receiptNo).prefix);
      const isPermitted = await holds(enrolment, record, permissionsNeeded(record, priced));
      const isApproved =
        Boolean(record.approvedBy) && (await holds(enrolment, { approvedBy: record.approvedBy }, ['records.approve']));
      // Money has already moved for these, so a conflict flags them and does not refuse them.
      return { input, enrolment, record, priced, isPermitted, isFact: record.offline || isApproved };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return { input, enrolment: sender, fault: error };
    }
  }

  const arrivals = [];
  for (const input of inputs) arrivals.push(await screen(input));
  return arrivals;
}
