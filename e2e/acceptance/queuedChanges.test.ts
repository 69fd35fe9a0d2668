import { createPdf, createUser, crm } from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import {
  enqueueWrite,
  getSession,
  listOutboxItems,
  waitUntilSynced,
} from '../support/phone/runtimeAccess';
import { queueUploads } from '../support/uploads';

function enqueueStage(phone, caseId, stage) {
  return enqueueWrite(phone, caseId, { kind: 'stage', payload: { stage } });
}

function enqueueStatus(phone, caseId, status) {
  return enqueueWrite(phone, caseId, {
    kind: 'status',
    payload: { status, closesCase: false },
  });
}

async function reconnectPhone(phone) {
  phone.setAirplaneMode(false);
  await waitUntilSynced(phone);
}

describe('an upload, a status change and a stage change made offline', () => {
  async function queueChanges() {
    const { phone, user, testCase, caseId } = await createSyncedPhone({
      stage: 'Review',
      documentCategories: ['Trade licence', 'Insurance certificate'],
    });
    phone.setAirplaneMode(true);
    await queueUploads(
      phone,
      testCase,
      [createPdf()],
      'Fire safety certificate',
    );
    await enqueueStatus(phone, caseId, 'OnHold');
    await enqueueStage(phone, caseId, 'Inspection');
    return { phone, user, caseId };
  }

  it('apply in order without a conflict', async () => {
    const { phone, caseId } = await queueChanges();

    await reconnectPhone(phone);

    expect((await crm.getCase(caseId)).timeline).toMatchObject([
      { kind: 'stage' },
      { kind: 'status' },
      { kind: 'upload' },
    ]);
  });

  it("stop at a colleague's status change, which stands", async () => {
    const { phone, user, caseId } = await queueChanges();
    const colleague = await createUser('coordinator', { teamId: user.teamId });
    await crm.changeCase(caseId, {
      actorId: colleague.id,
      status: 'AwaitingApplicant',
    });

    await reconnectPhone(phone);

    expect(listOutboxItems(phone)).toMatchObject([
      { kind: 'status', state: 'conflict' },
      { kind: 'stage', state: 'pending' },
    ]);
    expect((await crm.getCase(caseId)).status).toBe('AwaitingApplicant');
  });
});

describe('discarding a queued change', () => {
  it('lets the changes before and after it apply without a conflict', async () => {
    const { phone, caseId } = await createSyncedPhone();
    phone.setAirplaneMode(true);
    await enqueueStatus(phone, caseId, 'OnHold');
    const stageItemId = await enqueueStage(phone, caseId, 'Review');
    await enqueueStatus(phone, caseId, 'AwaitingApplicant');

    await getSession(phone).outbox.discardItem(stageItemId);
    await reconnectPhone(phone);

    expect(await crm.getCase(caseId)).toMatchObject({
      stage: 'Intake',
      status: 'AwaitingApplicant',
    });
  });
});
