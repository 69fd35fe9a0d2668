import { errors, type InteractionResults, type Provider } from 'oidc-provider';
import type { FakeCrm } from '../fake-crm/index.ts';
import { CLIENT_ID, CRM_AUDIENCE, CRM_SCOPE } from './configuration.ts';
import { renderAccountPicker, renderErrorPage } from './pages.ts';

/** Serves the account picker. A `login_hint` that names an account skips it. */
export function serveAccountPicker(provider: Provider, crm: FakeCrm): void {
  provider.use(async (context, next) => {
    if (!context.path.startsWith('/interaction/')) {
      await next();
      return;
    }
    const { req, res, query } = context;
    const finishInteraction = async (
      result: InteractionResults,
    ): Promise<void> => {
      context.redirect(await provider.interactionResult(req, res, result));
    };

    try {
      const { params } = await provider.interactionDetails(req, res);
      const login = query.login ?? params.login_hint;
      const user = typeof login === 'string' && crm.findUserByLogin(login);
      if (query.cancel !== undefined) {
        await finishInteraction({ error: 'access_denied' });
      } else if (user) {
        await finishInteraction(await grantAccess(provider, user.id));
      } else {
        context.body = renderAccountPicker(crm.listSeededUsers());
      }
    } catch (error) {
      if (!(error instanceof errors.SessionNotFound)) {
        throw error;
      }
      context.status = 400;
      context.body = renderErrorPage('This sign-in has expired. Start again.');
    }
  });
}

async function grantAccess(
  provider: Provider,
  accountId: string,
): Promise<InteractionResults> {
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope('openid offline_access');
  grant.addResourceScope(CRM_AUDIENCE, CRM_SCOPE);
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}
