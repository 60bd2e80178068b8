import { customerKeys, NO_DETAILS } from '@pos/domain/customers';
import { toInstant } from '@pos/domain/days';
import { pick } from 'es-toolkit';

const DETAILS = Object.keys(NO_DETAILS);

export const SHOWN_COLUMNS = ['id', ...DETAILS, 'erased', 'createdAt'];

/** The columns that hold a customer's details, with those derived from them. */
export const detailColumns = (customer) => ({ ...pick(customer, DETAILS), ...customerKeys(customer) });

export const fromRow = (row) => ({
  ...pick(row, SHOWN_COLUMNS),
  erased: Boolean(row.erased),
  createdAt: toInstant(row.createdAt),
});
