import type { Role } from '../../src/auth/models.ts';
import type { Case, CaseDetail } from '../../src/cases/models.ts';
import type { SeedUser } from '../seed/types.ts';
import type {
  Fault,
  NewCase,
  NewUser,
  OfficeChange,
  WebhookDelivery,
} from './types.ts';

/** Drives the fake CRM from tests and from the preview. */
export interface ControlClient {
  listUsers(): Promise<SeedUser[]>;
  createUser(user: NewUser): Promise<SeedUser>;
  setRole(userId: string, role: Role | null): Promise<void>;
  /** Gives every member of the team `role`, in addition to their own. */
  setTeamRole(teamId: string, role: Role | null): Promise<void>;
  /** Makes the CRM refuse the user's current access tokens; a refresh recovers. */
  expireAccessTokens(userId: string): Promise<void>;
  /** Also makes the identity provider refuse the refresh, which forces a sign-in. */
  revokeGrants(userId: string): Promise<void>;
  /** Lists up to 500 cases of the team that are not closed, by reference. */
  listCases(teamId: string): Promise<Case[]>;
  createCase(newCase: NewCase): Promise<CaseDetail>;
  getCase(caseId: string): Promise<CaseDetail>;
  changeCase(caseId: string, change: OfficeChange): Promise<CaseDetail>;
  /** Sets how often each later webhook of the case is delivered. */
  setWebhookDelivery(caseId: string, delivery: WebhookDelivery): Promise<void>;
  /** Resolves when the case's pending webhooks have been answered. */
  waitForWebhooks(caseId: string): Promise<void>;
  addFault(fault: Fault): Promise<void>;
  /** Clears the faults of `userId`, or all faults. */
  clearFaults(userId?: string): Promise<void>;
  /** Returns the number of Web API round trips made with the user's tokens. */
  getRequestCount(userId: string): Promise<number>;
}

export function createControlClient(crmUrl: string): ControlClient {
  async function sendRequest<Result>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Result> {
    const response = await fetch(`${crmUrl}/control${path}`, {
      method,
      headers: body && { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(
        `${method} /control${path} returned ${response.status}: ${text}`,
      );
    }
    return (text === '' ? undefined : JSON.parse(text)) as Result;
  }

  return {
    listUsers: () => sendRequest('GET', '/users'),
    createUser: user => sendRequest('POST', '/users', user),
    setRole: (userId, role) =>
      sendRequest('PUT', `/users/${userId}/role`, { role }),
    setTeamRole: (teamId, role) =>
      sendRequest('PUT', `/teams/${teamId}/role`, { role }),
    expireAccessTokens: userId =>
      sendRequest('DELETE', `/users/${userId}/access-tokens`),
    revokeGrants: userId => sendRequest('DELETE', `/users/${userId}/grants`),
    listCases: teamId => sendRequest('GET', `/teams/${teamId}/cases`),
    createCase: newCase => sendRequest('POST', '/cases', newCase),
    getCase: caseId => sendRequest('GET', `/cases/${caseId}`),
    changeCase: (caseId, change) =>
      sendRequest('PATCH', `/cases/${caseId}`, change),
    setWebhookDelivery: (caseId, delivery) =>
      sendRequest('PUT', `/cases/${caseId}/webhook-delivery`, { delivery }),
    waitForWebhooks: caseId =>
      sendRequest('GET', `/cases/${caseId}/webhook-completion`),
    addFault: fault => sendRequest('POST', '/faults', fault),
    clearFaults: userId =>
      sendRequest('DELETE', userId ? `/faults?userId=${userId}` : '/faults'),
    getRequestCount: userId =>
      sendRequest('GET', `/users/${userId}/request-count`),
  };
}
