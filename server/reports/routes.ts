import { reportEndpoints, reportFileName } from '@shared/contracts/reports';
import { route } from '../http/route';
import type { Services } from '../services';
import { reportCsv } from './csv';
import { reportOf } from './report';

export const reportRoutes = ({ db, clock }: Services) => [
  route(reportEndpoints.get, ({ actor, query }) => reportOf(db, actor.organisation, query, clock.now())),

  route(reportEndpoints.csv, async ({ actor: { organisation }, query, language, response }) => {
    const csv = reportCsv(await reportOf(db, organisation, query, clock.now()), organisation.name, language);
    response.attachment(reportFileName(query)).send(csv);
  }),
];
