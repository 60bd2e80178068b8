import { deviceSchema } from '@pos/domain/masterSchemas';
import { newId } from '../../ids.js';
import { writeAudit } from '../audit/trail.js';
import { issueEnrolmentCode } from '../auth/enrolment.js';
import { changeMasters } from './change.js';
import { masterAuditEntry, prepareMaster } from './save.js';

/** Creates a store with its first register and that register's one-time code, or nothing. */
export function openStore(services, actor, { registerName, ...fields }) {
  return changeMasters(services, async ({ trx, put }) => {
    const store = put('stores', prepareMaster(services.directory, actor, 'stores', null, fields).next);
    const device = put('devices', { id: newId(), ...deviceSchema.parse({ storeId: store.id, name: registerName }) });
    await writeAudit(trx, services, actor, [
      masterAuditEntry('stores', { next: store }),
      masterAuditEntry('devices', { next: device }),
    ]);
    return { store, device, enrolment: await issueEnrolmentCode({ ...services, db: trx }, device.id) };
  });
}
