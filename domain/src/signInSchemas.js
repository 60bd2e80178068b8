import { z } from 'zod';
import * as field from './fields.js';
import { storeSchema } from './masterSchemas.js';
import { ROAMING_PIN_LENGTH } from './pins.js';

export const setupSchema = z.object({
  setupCode: field.name,
  name: field.name,
  account: field.name,
  password: field.password,
  storeName: field.name,
  storeCode: storeSchema.shape.code,
  registrationNo: storeSchema.shape.registrationNo,
  adminName: field.name,
  adminPin: field.pin.length(ROAMING_PIN_LENGTH, 'sixDigitPin'),
});

export const loginSchema = z.object({ account: field.name, password: z.string().min(1).max(200) });

export const enrolmentCodeSchema = z.object({ code: field.name });
