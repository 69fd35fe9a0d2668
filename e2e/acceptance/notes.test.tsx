import { waitFor } from '@testing-library/react-native';
import {
  createCase,
  createUser,
  crm,
  openNewCase,
  pressTwice,
  signInAs,
  waitForTimeline,
} from '../support';

const NOTE = 'Exits are clear.';

async function typeNote(app, text = NOTE) {
  await app.press('Add note');
  await app.enterText('Note', text);
}

describe('saving a note', () => {
  it('shows a note written offline as pending, and sends it after reconnecting', async () => {
    const { app, phone, user, testCase } = await openNewCase();
    await app.findControl('Add note');
    phone.setAirplaneMode(true);
    await typeNote(app);
    await app.press('Save note');
    expect(await app.findByText('Pending')).toBeOnTheScreen();

    phone.setAirplaneMode(false);

    const { timeline } = await waitForTimeline(testCase.id);
    expect(timeline).toMatchObject([
      { kind: 'note', text: NOTE, actorId: user.id },
    ]);
    await waitFor(() =>
      expect(app.queryByText('Pending')).not.toBeOnTheScreen(),
    );
  });

  it('queues one note and stays on the case after two taps on Save', async () => {
    const { app, phone } = await openNewCase();
    await typeNote(app);
    phone.setAirplaneMode(true);

    pressTwice(await app.findControl('Save note'));

    expect(await app.findAllByText('Note added')).toHaveLength(1);
  });

  it('keeps the text of a note that cannot be stored, so that it can be saved again', async () => {
    const { app, phone, testCase } = await openNewCase();
    await typeNote(app);
    phone.storage.failOperation('write');
    await app.press('Save note');
    await app.findByText(/Couldn’t save on this phone/);

    phone.storage.clearFaults();
    await app.press('Save note');

    expect(await waitForTimeline(testCase.id)).toMatchObject({
      timeline: [{ text: NOTE }],
    });
  });

  it('refuses a blank note', async () => {
    const { app } = await openNewCase();

    await typeNote(app, ' \n ');

    expect(app.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it('flags pasted text over the limit without truncating it', async () => {
    const { app } = await openNewCase();

    await typeNote(app, 'a'.repeat(2150));

    expect(await app.findByText(/^150 characters too long/)).toBeOnTheScreen();
    expect(app.getByText('2,150 / 2,000')).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Save note' })).toBeDisabled();
  });

  it('sends a note of exactly the maximum length, counting an emoji once', async () => {
    const { app, testCase } = await openNewCase();
    const text = `${'a'.repeat(1999)}🔥`;
    await typeNote(app, text);

    await app.press('Save note');

    expect(await waitForTimeline(testCase.id)).toMatchObject({
      timeline: [{ text }],
    });
  });

  it('aligns each note by its own script', async () => {
    const arabicNote = 'مخارج الطوارئ سالكة.';
    const { app } = await openNewCase({ notes: [NOTE] });
    await typeNote(app, arabicNote);

    await app.press('Save note');

    expect(await app.findByText(arabicNote)).toHaveStyle({
      textAlign: 'right',
    });
    expect(app.getByText(NOTE)).toHaveStyle({ textAlign: 'left' });
  });
});

describe('an unsent note', () => {
  async function queueNote() {
    const context = await openNewCase();
    await typeNote(context.app);
    context.phone.setAirplaneMode(true);
    await context.app.press('Save note');
    await context.app.findByText('Pending');
    return context;
  }

  it('opens from its timeline entry', async () => {
    const { app } = await queueNote();

    await app.press('Pending');

    expect(await app.findControl('Copy text')).toBeOnTheScreen();
  });

  it('is marked in the timeline once the server rejects it', async () => {
    const { app, user } = await openNewCase();
    await typeNote(app);
    await crm.addFault({
      kind: 'status',
      statusCode: 403,
      target: 'commit',
      userId: user.id,
    });

    await app.press('Save note');

    expect(await app.findByText('Couldn’t send')).toBeOnTheScreen();
  });

  it('stays reachable after its case becomes unavailable', async () => {
    const { app, phone, user, testCase } = await queueNote();
    await crm.changeCase(testCase.id, { actorId: user.id, ownerId: null });
    phone.setAirplaneMode(false);
    await app.findByText('Case no longer available');

    await app.press('1 change couldn’t be sent');

    expect(await app.findByText(NOTE)).toBeOnTheScreen();
  });
});

describe('note drafts', () => {
  it('keeps a draft after leaving the screen, and shows it on the case', async () => {
    const { app } = await openNewCase();
    await typeNote(app);

    await app.press('Cancel');
    await app.press(/^Draft note/);

    expect(await app.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  it('restores a draft after the process is killed', async () => {
    const { app, phone, testCase } = await openNewCase();
    await typeNote(app);
    await app.findByText('Draft saved');

    await phone.restart();
    await app.openCase(testCase);
    await app.press('Add note');

    expect(await app.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  it('never shows a draft on another case', async () => {
    const user = await createUser('officer');
    const draftCase = await createCase(user);
    const otherCase = await createCase(user);
    const { app } = await signInAs(user);
    await app.openCase(draftCase);
    await typeNote(app);
    await app.press('Cancel');
    await app.press('Back');

    await app.openCase(otherCase);
    await app.press('Add note');

    expect(await app.findByLabelText('Note')).toHaveDisplayValue('');
  });

  it('says that a draft is not saved when storage fails', async () => {
    const { app, phone } = await openNewCase();
    await app.press('Add note');
    phone.storage.failOperation('write');

    await app.enterText('Note', NOTE);

    expect(await app.findByText('Draft not saved')).toBeOnTheScreen();
  });

  it('deletes a discarded draft', async () => {
    const { app } = await openNewCase();
    await typeNote(app);
    await app.findByText('Draft saved');

    await app.press('Discard draft');
    await app.press('Discard');
    await app.press('Add note');

    expect(await app.findByLabelText('Note')).toHaveDisplayValue('');
  });

  it('starts the next note empty after a draft is submitted', async () => {
    const { app } = await openNewCase();
    await typeNote(app);
    await app.findByText('Draft saved');

    await app.press('Save note');
    await app.press('Add note');

    expect(await app.findByLabelText('Note')).toHaveDisplayValue('');
  });

  it('lets the draft of a case that has since closed be copied', async () => {
    const { app, phone, user, testCase } = await openNewCase();
    await typeNote(app);
    await app.press('Cancel');
    await crm.changeCase(testCase.id, { actorId: user.id, stage: 'Closed' });
    await app.pullToRefresh();

    await app.press(/^Draft note/);
    await app.press('Copy text');

    expect(phone.systemActions).toEqual([{ name: 'copyText', argument: NOTE }]);
  });
});
