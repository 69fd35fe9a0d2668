import { getCase, getDocument, listCaseload } from './case-details.ts';
import { listCases } from './case-list.ts';
import type { CrmClient } from './crm-client.ts';
import { listStageRules } from './stage-rules.ts';
import { getDashboard, listTeamMembers } from './team-queries.ts';
import {
  createTransport,
  type TransportOptions,
  type WebApi,
} from './transport.ts';
import { getCurrentUser } from './users.ts';
import { parseEvent } from './webhook-events.ts';
import { commitChange, getWriteContext } from './writes.ts';

/** Returns a `CrmClient` for the Dynamics 365 Web API (OData v4). */
export function createDynamicsClient(options: TransportOptions): CrmClient {
  const transport = createTransport(options);

  function createMethod<Arguments extends unknown[], Result>(
    operation: (api: WebApi, ...parameters: Arguments) => Promise<Result>,
  ): (accessToken: string, ...parameters: Arguments) => Promise<Result> {
    return (accessToken, ...parameters) =>
      transport.runCall(accessToken, api => operation(api, ...parameters));
  }

  return {
    getCurrentUser: createMethod(getCurrentUser),
    listCases: createMethod(listCases),
    listCaseload: createMethod(listCaseload),
    getCase: createMethod(getCase),
    getDocument: createMethod(getDocument),
    listStageRules: createMethod(listStageRules),
    listTeamMembers: createMethod(listTeamMembers),
    getDashboard: createMethod(getDashboard),
    getWriteContext: createMethod(getWriteContext),
    commitChange: createMethod(commitChange),
    parseEvent,
    close: () => transport.close(),
  };
}
