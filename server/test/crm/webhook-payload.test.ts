import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { parseEvent } from '../../src/crm/webhook-events.ts';

function buildImage(alias: string, attributes: object) {
  return {
    key: alias,
    value: {
      Attributes: Object.entries(attributes).map(([key, value]) => ({
        key,
        value,
      })),
    },
  };
}

/** Builds the payload of a move from Decision to Closed. */
function buildUpdate(fields = {}, postAttributes = {}) {
  return {
    MessageName: 'Update',
    PrimaryEntityName: 'plc_case',
    PrimaryEntityId: randomUUID(),
    InitiatingUserId: randomUUID(),
    CorrelationId: randomUUID(),
    PreEntityImages: [
      buildImage('PreImage', {
        plc_stage: { Value: 100000003 },
        plc_status: { Value: 100000000 },
      }),
    ],
    PostEntityImages: [
      buildImage('AsynchronousStepPrimaryName', {}),
      buildImage('PostImage', {
        plc_stage: { Value: 100000004 },
        modifiedon: '/Date(1777626000000)/',
        ...postAttributes,
      }),
    ],
    ...fields,
  };
}

describe('parseEvent', () => {
  it('yields one event per changed field, with one source id', () => {
    const body = buildUpdate({}, { plc_status: { Value: 100000003 } });
    const sourceId = `${body.CorrelationId}:${body.PrimaryEntityId}`;

    expect(parseEvent(body)).toMatchObject([
      { kind: 'stageChanged', newValue: 'Closed', sourceId },
      { kind: 'statusChanged', newValue: 'Approved', sourceId },
    ]);
  });

  it('returns ids in lower case', () => {
    const caseId = randomUUID();

    expect(
      parseEvent(buildUpdate({ PrimaryEntityId: caseId.toUpperCase() })),
    ).toMatchObject([{ caseId }]);
  });

  it.each(['Amal Haddad', null])('reads the actor name %s', actorName => {
    const actorId = randomUUID();
    const modifiedby = {
      Id: actorId,
      LogicalName: 'systemuser',
      Name: actorName,
    };

    expect(
      parseEvent(buildUpdate({ InitiatingUserId: actorId }, { modifiedby })),
    ).toMatchObject([{ actorId, actorName }]);
  });

  it('does not give the actor the name of another user', () => {
    const modifiedby = {
      Id: randomUUID(),
      LogicalName: 'systemuser',
      Name: 'SYSTEM',
    };

    expect(parseEvent(buildUpdate({}, { modifiedby }))).toMatchObject([
      { actorName: null },
    ]);
  });

  it('reads a null attribute as absent', () => {
    const body = buildUpdate(
      {},
      { ownerid: null, plc_title: null, plc_status: null },
    );

    expect(parseEvent(body)).toMatchObject([
      { kind: 'stageChanged', ownerId: null, caseTitle: '' },
    ]);
  });

  it.each([
    [
      'absent images',
      buildUpdate({ PreEntityImages: undefined, PostEntityImages: undefined }),
    ],
    [
      'null images',
      buildUpdate({ PreEntityImages: null, PostEntityImages: null }),
    ],
    ['no pre-image', buildUpdate({ PreEntityImages: [] })],
    ['another message', buildUpdate({ MessageName: 'Delete' })],
    ['another table', { MessageName: 'Update', PrimaryEntityName: 'account' }],
    ['an unmapped choice', buildUpdate({}, { plc_stage: { Value: 7 } })],
  ])('yields no events for %s', (_description, body) => {
    expect(parseEvent(body)).toEqual([]);
  });

  it.each([
    ['body', null],
    ['MessageName', {}],
    ['PrimaryEntityId', buildUpdate({ PrimaryEntityId: '42' })],
    ['entity images', buildUpdate({ PostEntityImages: {} })],
    [
      'PostImage',
      buildUpdate({ PostEntityImages: [{ key: 'PostImage', value: null }] }),
    ],
    ['plc_stage', buildUpdate({}, { plc_stage: 'Closed' })],
    [
      'ownerid',
      buildUpdate({}, { ownerid: { Id: '42', LogicalName: 'systemuser' } }),
    ],
    ['plc_title', buildUpdate({}, { plc_title: 'Harbour\u0000' })],
    [
      'plc_casereference',
      buildUpdate(
        { MessageName: 'Create', PrimaryEntityName: 'plc_document' },
        { plc_case: { Id: randomUUID(), LogicalName: 'plc_case' } },
      ),
    ],
  ])('rejects a malformed %s by name', (name, body) => {
    expect(() => parseEvent(body)).toThrow(
      expect.objectContaining({
        code: 'invalid_request',
        message: expect.stringContaining(name),
      }),
    );
  });
});
