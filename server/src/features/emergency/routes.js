import * as field from '@pos/domain/fields';
import { z } from 'zod';
import { staff } from '../../access/rules.js';
import { presentProduct } from '../products/rows.js';
import { mergeProduct } from './merge.js';

const params = z.object({ id: field.id });

export default async function emergencyRoutes(api, { services }) {
  const body = z.object({ intoId: field.id, version: z.int().optional() });
  api.post(
    '/products/:id/merge',
    { config: staff('masters.edit'), schema: { summary: 'Merge a product into another', params, body } },
    async (request) =>
      presentProduct(
        services,
        request.actor,
        await mergeProduct(services, request.actor, request.params.id, request.body),
      ),
  );
}
