import { staff } from '../../access/rules.js';
import { auditQuery, listAudit } from './list.js';

export default async function auditRoutes(api, { services }) {
  const schema = { summary: 'Who changed what, newest first', querystring: auditQuery };
  api.get('/audit', { config: staff('audit.view'), schema }, ({ actor, query }) => listAudit(services, actor, query));
}
