import { z } from 'zod';
import * as field from '../fields.js';

export const formalReceiptSchema = z.object({ addressee: field.text(60), purpose: field.text(60) });

export const cardSlipSchema = z.object({ cardRef: field.text(40).min(1) });
