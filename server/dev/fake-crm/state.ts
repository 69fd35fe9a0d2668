import type { AccessTokenRegistry } from './access-tokens.ts';
import type { FaultRegistry } from './faults.ts';
import type { Store } from './store/store.ts';
import type { WebhookSender } from './webhooks/webhook-sender.ts';

export type RevocationListener = (userId: string) => void | Promise<void>;

/** The state that the Web API and the control API share. */
export interface FakeCrmState {
  store: Store;
  accessTokens: AccessTokenRegistry;
  faults: FaultRegistry;
  webhooks: WebhookSender;
  requestCountsByUserId: Map<string, number>;
  revocationListeners: RevocationListener[];
  documentDirectory: string;
}
