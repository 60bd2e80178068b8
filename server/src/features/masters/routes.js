import * as field from '@pos/domain/fields';
import { z } from 'zod';
import { staff } from '../../access/rules.js';
import { slicePage } from '../../database/paging.js';
import { MASTER_KINDS, presentMaster } from './kinds.js';
import { saveMaster } from './save.js';

const params = z.object({ id: field.id });

export default async function masterRoutes(api, { services }) {
  for (const [kind, { schema, read, edit, isVisible = () => true, isSingleton }] of Object.entries(MASTER_KINDS)) {
    const path = `/masters/${kind}`;

    api.get(
      path,
      { config: staff(read), schema: { summary: `List ${kind}`, querystring: field.page } },
      ({ actor, query }) => {
        const { items, next } = slicePage(
          services.directory.all(kind).filter((master) => isVisible(master, actor)),
          query,
        );
        return { items: items.map((master) => presentMaster(kind, master)), next };
      },
    );

    // The fields sent are laid over the stored ones, and the whole is then checked against the kind's schema.
    const editSchema = {
      summary: `Edit one of the ${kind}; send only the fields that change`,
      params,
      body: z.looseObject({}),
    };
    api.patch(`${path}/:id`, { config: staff(edit), schema: editSchema }, (request) =>
      saveMaster(services, request.actor, kind, request.params.id, request.body),
    );

    if (isSingleton) continue;
    api.post(
      path,
      { config: staff(edit), schema: { summary: `Add to the ${kind}`, body: schema } },
      async ({ actor, body }, reply) => reply.status(201).send(await saveMaster(services, actor, kind, null, body)),
    );
  }
}
