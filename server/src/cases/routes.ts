import etag from '@fastify/etag';
import type { FastifyPluginAsyncTypebox } from '@fastify/type-provider-typebox';
import { applyWrite } from './apply-write.ts';
import { buildCaseQuery } from './case-query.ts';
import { STAGES } from './models.ts';
import { requireCase } from './require-case.ts';
import {
  addNoteSchema,
  assignCaseSchema,
  changeStageSchema,
  changeStatusSchema,
  getCaseloadSchema,
  getCaseSchema,
  listCasesSchema,
  listStageRulesSchema,
} from './schemas.ts';
import { evaluateStageRule } from './stage-rules.ts';

/** A plugin of its own, so that no other response is hashed. */
const caseloadRoutes: FastifyPluginAsyncTypebox = async app => {
  // Weak, because one tag covers every content encoding of a page.
  await app.register(etag, { weak: true });

  app.get('/caseload', { schema: getCaseloadSchema }, ({ caller, query }) =>
    app.crm.listCaseload(caller.crmAccessToken, {
      ownerId: caller.profile.id,
      cursor: query.cursor,
    }),
  );
};

export const caseRoutes: FastifyPluginAsyncTypebox = async app => {
  await app.register(caseloadRoutes);

  app.get('/cases', { schema: listCasesSchema }, async ({ caller, query }) => {
    const caseQuery = buildCaseQuery(query, caller.profile, new Date());
    return caseQuery
      ? app.crm.listCases(caller.crmAccessToken, caseQuery)
      : { items: [], nextCursor: null, totalCount: 0 };
  });

  app.get('/cases/:id', { schema: getCaseSchema }, async ({ caller, params }) =>
    requireCase(await app.crm.getCase(caller.crmAccessToken, params.id)),
  );

  app.get('/stage-rules', { schema: listStageRulesSchema }, async request => {
    const { profile, crmAccessToken } = request.caller;
    const rules = await app.crm.listStageRules(crmAccessToken);
    return {
      items: STAGES.map(stage => evaluateStageRule(rules, stage, profile.role)),
      nextCursor: null,
    };
  });

  app.post('/cases/:id/notes', { schema: addNoteSchema }, request => {
    const { text, capturedAt } = request.body;
    return applyWrite(app, request, { kind: 'note', text, capturedAt });
  });

  app.post('/cases/:id/stage', { schema: changeStageSchema }, request =>
    applyWrite(app, request, { ...request.body, kind: 'stage' }),
  );

  app.post('/cases/:id/status', { schema: changeStatusSchema }, request =>
    applyWrite(app, request, { ...request.body, kind: 'status' }),
  );

  app.post('/cases/:id/assign', { schema: assignCaseSchema }, request =>
    applyWrite(app, request, { ...request.body, kind: 'assign' }),
  );
};
