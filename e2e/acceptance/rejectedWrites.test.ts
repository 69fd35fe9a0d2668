import { waitFor } from '@testing-library/react-native';
import {
  createCase,
  createJpeg,
  createPdf,
  crm,
  waitForTimeline,
  waitUntil,
} from '../support';
import { openDocuments } from '../support/jest/documentScreens';
import {
  openSettings,
  sendAfterOfficeChange,
} from '../support/jest/unsentWork';
import {
  enqueueNote,
  enqueueWrite,
  listOutboxItems,
  readCachedCase,
} from '../support/phone/runtimeAccess';
import { queueUploads } from '../support/uploads';

const NOTE_REQUEST = /POST .*\/notes/;
const NOTE_TEXT = 'Extinguisher missing at the kitchen tent.';
const FAILED_NOTE_ROW = 'Note, Red Dunes Camp, Couldn’t send';

async function openWithRejectedNote() {
  const context = await openSettings();
  await sendAfterOfficeChange(context, { ownerId: null }, () =>
    enqueueNote(context.phone, context.caseId, NOTE_TEXT),
  );
  await context.app.findControl(FAILED_NOTE_ROW);
  return context;
}

async function openRejectedUpload(fixture) {
  const context = await openSettings();
  await sendAfterOfficeChange(context, { stage: 'Decision' }, () =>
    queueUploads(context.phone, context.testCase, [fixture]),
  );
  await context.app.press(`${fixture.name}, Red Dunes Camp, Couldn’t send`);
  return context;
}

describe('a rejected write', () => {
  it('fails once and shows its content and reason', async () => {
    const { app, phone } = await openWithRejectedNote();
    phone.clock.advance(10 * 60_000);

    await app.press(FAILED_NOTE_ROW);

    expect(
      await app.findByText(/no longer available to you/),
    ).toBeOnTheScreen();
    expect(app.getByText(NOTE_TEXT)).toBeOnTheScreen();
    expect(phone.network.getRequests(NOTE_REQUEST)).toHaveLength(1);
  });

  it('puts a badge on the Settings tab', async () => {
    const { app } = await openWithRejectedNote();

    expect(
      await app.findControl('Settings, 1 change needs attention'),
    ).toBeOnTheScreen();
  });

  it('lets the user copy its text', async () => {
    const { app, phone } = await openWithRejectedNote();
    await app.press(FAILED_NOTE_ROW);

    await app.press('Copy text');

    expect(phone.systemActions).toEqual([
      { name: 'copyText', argument: NOTE_TEXT },
    ]);
  });

  it('lets the user share its file', async () => {
    const pdf = createPdf({ name: 'Plan.pdf' });
    const { app, phone } = await openRejectedUpload(pdf);

    await app.press('Share file');

    const sharedFile = await waitUntil(() => phone.files.sharedFiles[0]);
    expect(sharedFile.fileName).toBe('Plan.pdf');
    expect(sharedFile.buffer.equals(pdf.buffer)).toBe(true);
  });

  it('does not stop other cases from sending', async () => {
    const { phone, user } = await openWithRejectedNote();
    const otherCase = await createCase(user);
    phone.setForeground(false);
    phone.setForeground(true);
    await waitUntil(() => readCachedCase(phone, otherCase.id));

    await enqueueNote(phone, otherCase.id, 'Exits are clear.');

    const { timeline } = await waitForTimeline(otherCase.id);
    expect(timeline[0].text).toBe('Exits are clear.');
  });

  it('is sent by Retry once the case allows it, which closes its sheet', async () => {
    const { app, user, caseId } = await openRejectedUpload(createPdf());
    await crm.changeCase(caseId, { actorId: user.id, stage: 'Inspection' });

    await app.press('Retry');

    await app.findControl('Sign out');
    expect((await crm.getCase(caseId)).documents).toHaveLength(1);
  });

  it('can be reached from the later change that it holds back', async () => {
    const { app, phone, caseId } = await openSettings({
      stage: 'Review',
      documentCategories: ['Trade licence', 'Insurance certificate'],
    });
    await enqueueWrite(phone, caseId, {
      kind: 'stage',
      payload: { stage: 'Inspection' },
    });
    await enqueueWrite(phone, caseId, {
      kind: 'status',
      payload: { status: 'OnHold', closesCase: false },
    });
    await app.press('Set to On hold, Red Dunes Camp, Held back');

    await app.press('Show earlier change');

    expect(
      await app.findByText(
        'Required documents are missing: Fire safety certificate.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('Discard', () => {
  it('deletes the item and its file after confirmation', async () => {
    const { app, phone } = await openRejectedUpload(createPdf());
    await app.press('Discard');

    await app.press('Yes, discard');

    expect(await app.findByText('Nothing is waiting')).toBeOnTheScreen();
    await waitUntil(() => phone.files.listStoredPaths().length === 0);
  });

  it('returns to the item if the user keeps it', async () => {
    const { app, phone } = await openWithRejectedNote();
    await app.press(FAILED_NOTE_ROW);
    await app.press('Discard');

    await app.press('Keep it');

    await app.findControl('Copy text');
    expect(listOutboxItems(phone)).toHaveLength(1);
  });

  it('deletes the thumbnail of a photo', async () => {
    const { app, phone, testCase } = await openDocuments({});
    await app.findControl('Upload');
    phone.setAirplaneMode(true);
    await queueUploads(phone, testCase, [await createJpeg()]);
    await app.findByTestId('thumbnail', { includeHiddenElements: true });
    await app.press(/^Photo.jpg, Waiting for signal/);
    await app.press('Discard');

    await app.press('Yes, discard');

    await waitFor(() => expect(phone.files.listStoredPaths()).toEqual([]));
  });
});
