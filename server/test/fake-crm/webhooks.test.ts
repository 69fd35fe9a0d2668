import Fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { STAGE_CHOICES } from '../../src/crm/mapping.ts';
import {
  createNoteOperation,
  createUpdateOperation,
  startFakeCrm,
} from './support.ts';

const { crm, control, createUser } = await startFakeCrm();
const officer = await createUser('officer');

/** Returns a function that resolves the webhooks received once a case has none pending. */
async function startReceiver(statusCode = 204) {
  const webhooks = [];
  const app = Fastify({ forceCloseConnections: true });
  app.post('/', (request, reply) => {
    webhooks.push({
      secret: request.headers['x-webhook-secret'],
      ...request.body,
    });
    return reply.code(statusCode).send();
  });
  crm.setWebhookTarget({
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    secret: 'test-secret',
  });
  onTestFinished(() => app.close());
  return async caseId => {
    await control.waitForWebhooks(caseId);
    return webhooks;
  };
}

describe('fake CRM webhooks', () => {
  it('sends an office update with both images', async () => {
    const getWebhooks = await startReceiver();
    const { id } = await officer.createCase();

    await control.changeCase(id, { actorId: officer.id, stage: 'Review' });

    const webhooks = await getWebhooks(id);
    expect(webhooks).toMatchObject([
      {
        secret: 'test-secret',
        MessageName: 'Update',
        PrimaryEntityId: id,
        InitiatingUserId: officer.id,
      },
    ]);
    expect(webhooks[0].PreEntityImages[0].value.Attributes).toContainEqual({
      key: 'plc_stage',
      value: { Value: STAGE_CHOICES.Intake },
    });
    expect(webhooks[0].PostEntityImages[0].value.Attributes).toContainEqual({
      key: 'plc_stage',
      value: { Value: STAGE_CHOICES.Review },
    });
  });

  it('sends a Create for a case created with an actorId', async () => {
    const getWebhooks = await startReceiver();

    const { id } = await officer.createCase({ actorId: officer.id });

    expect(await getWebhooks(id)).toMatchObject([
      { MessageName: 'Create', PrimaryEntityId: id },
    ]);
  });

  it('sends one webhook for each row of a committed change set', async () => {
    const getWebhooks = await startReceiver();
    const original = await officer.createCase();

    await officer.sendBatch([
      [createNoteOperation(original.id), createUpdateOperation(original)],
    ]);

    const webhooks = await getWebhooks(original.id);
    expect(webhooks.map(webhook => webhook.PrimaryEntityName).sort()).toEqual([
      'plc_case',
      'plc_timelineentry',
    ]);
  });

  it('sends nothing for a change set that was rolled back', async () => {
    const getWebhooks = await startReceiver();
    const { id } = await officer.createCase();

    await officer.sendBatch([
      [
        createNoteOperation(id),
        createUpdateOperation({ id, rowVersion: 'W/"1"' }),
      ],
    ]);

    expect(await getWebhooks(id)).toEqual([]);
  });

  it.each([
    ['once', 503, 2],
    ['once', 500, 1],
    ['twice', 204, 2],
    ['never', 204, 0],
  ])(
    'with delivery %s and status %i makes %i requests',
    async (delivery, statusCode, expectedCount) => {
      const getWebhooks = await startReceiver(statusCode);
      const { id } = await officer.createCase();
      await control.setWebhookDelivery(id, delivery);

      await control.changeCase(id, { actorId: officer.id, note: 'Phoned' });

      expect(await getWebhooks(id)).toHaveLength(expectedCount);
    },
  );
});
