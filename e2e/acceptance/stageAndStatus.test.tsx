import { waitFor } from '@testing-library/react-native';
import { crm, openNewCase, pressTwice, waitForTimeline } from '../support';

const COMMENT = 'Comment (optional)';

async function expectOptions(app, expectedNames) {
  expect(await app.findAllByRole('radio')).toHaveLength(expectedNames.length);
  for (const name of expectedNames) {
    expect(app.getByRole('radio', { name })).toBeOnTheScreen();
  }
}

describe('Change stage', () => {
  it('blocks leaving Review and names the missing category', async () => {
    const { app } = await openNewCase({
      stage: 'Review',
      documentCategories: ['Trade licence', 'Insurance certificate'],
    });

    await app.press('Change stage');
    await app.press(/^Inspection/);

    expect(
      app.getByText(
        'Add Fire safety certificate before this case leaves Review.',
      ),
    ).toBeOnTheScreen();
    expect(
      app.getByRole('button', { name: 'Move to Inspection' }),
    ).toBeDisabled();
  });

  it('names every missing category', async () => {
    const { app } = await openNewCase({ stage: 'Review' });

    await app.press('Change stage');

    expect(
      await app.findByText(
        /Trade licence, Insurance certificate and Fire safety certificate/,
      ),
    ).toBeOnTheScreen();
  });

  it('opens Upload with the missing category selected', async () => {
    const { app } = await openNewCase({ stage: 'Inspection' });
    await app.press('Change stage');

    await app.press('Upload now');

    expect(await app.findByText('Inspection report')).toBeOnTheScreen();
  });

  it('keeps the comment while the user is on Upload', async () => {
    const { app } = await openNewCase();
    await app.press('Change stage');
    await app.enterText(COMMENT, 'Fee received.');
    await app.press('Upload now');
    await app.findControl('Photo library');

    await app.press('Back');
    await app.press('Change stage');

    expect(await app.findByDisplayValue('Fee received.')).toBeOnTheScreen();
  });

  it('only warns about a missing category at another stage', async () => {
    const { app, testCase } = await openNewCase({ stage: 'Inspection' });

    await app.press('Change stage');
    await app.findByText(/Still needed: Inspection report/);
    await app.press('Move to Decision');

    expect(await waitForTimeline(testCase.id)).toMatchObject({
      stage: 'Decision',
    });
  });

  it('lists only the next stages', async () => {
    const { app } = await openNewCase({ stage: 'Inspection' });

    await app.press('Change stage');

    await expectOptions(app, ['Decision', 'Review']);
  });

  it('records the move and its comment in the CRM', async () => {
    const { app, user, testCase } = await openNewCase();

    await app.press('Change stage');
    await app.enterText(COMMENT, ' Fee received.\n');
    await app.press('Move to Review');

    // The acknowledgement remounts the row, so the query and the assertion share one tick.
    await waitFor(() =>
      expect(app.getByText('Intake → Review')).toBeOnTheScreen(),
    );
    expect(await waitForTimeline(testCase.id)).toMatchObject({
      stage: 'Review',
      timeline: [{ kind: 'stage', text: 'Fee received.', actorId: user.id }],
    });
  });

  it('confirms that the change is saved', async () => {
    const { app } = await openNewCase();
    await app.press('Change stage');

    await app.press('Move to Review');

    expect(await app.findByText('Change saved')).toBeOnTheScreen();
  });

  it('counts an unsent change beside the stage', async () => {
    const { app, phone } = await openNewCase();
    await app.press('Change stage');
    phone.setAirplaneMode(true);

    await app.press('Move to Review');

    expect(await app.findByText('1 waiting to send')).toBeOnTheScreen();
  });

  it('closes a case only after a confirmation', async () => {
    const { app, testCase } = await openNewCase();
    await app.press('Change stage');
    await app.press(/^Closed/);

    await app.press('Close case');
    await app.findByText('Close this case?');
    expect(await crm.getCase(testCase.id)).toMatchObject({ stage: 'Intake' });
    await app.press('Yes, close case');

    expect(await waitForTimeline(testCase.id)).toMatchObject({
      stage: 'Closed',
    });
  });

  it('queues one change for two taps', async () => {
    const { app, phone } = await openNewCase();
    await app.press('Change stage');
    phone.setAirplaneMode(true);

    pressTwice(await app.findControl('Move to Review'));

    await app.findControl('Add note');
    expect(app.getAllByText('Intake → Review')).toHaveLength(1);
  });

  it('keeps the comment when the change cannot be stored', async () => {
    const { app, phone } = await openNewCase();
    await app.press('Change stage');
    await app.enterText(COMMENT, 'Fee received.');
    phone.storage.failOperation('write');

    await app.press('Move to Review');

    expect(
      await app.findByText(/Couldn’t save on this phone/),
    ).toBeOnTheScreen();
    expect(app.getByDisplayValue('Fee received.')).toBeOnTheScreen();
  });

  it('asks before dismissing a typed comment', async () => {
    const { app } = await openNewCase();
    await app.press('Change stage');
    await app.enterText(COMMENT, 'Fee received.');

    await app.press('Close');
    await app.press('Keep editing');

    expect(await app.findByDisplayValue('Fee received.')).toBeOnTheScreen();
  });
});

describe('Change status', () => {
  it('lists neither the current status nor the decisions', async () => {
    const { app } = await openNewCase({ stage: 'Decision', status: 'OnHold' });

    await app.press('Change status');

    await expectOptions(app, ['Open', 'Awaiting applicant', 'Withdrawn']);
  });

  it('changes only the status of a withdrawn case', async () => {
    const { app, testCase } = await openNewCase({ stage: 'Review' });

    await app.press('Change status');
    await app.press(/^Withdrawn/);
    await app.press('Set to Withdrawn');

    expect(await waitForTimeline(testCase.id)).toMatchObject({
      stage: 'Review',
      status: 'Withdrawn',
    });
  });

  it('refuses a comment that is too long', async () => {
    const { app } = await openNewCase();
    await app.press('Change status');
    await app.press(/^On hold/);

    await app.enterText(COMMENT, 'a'.repeat(2001));

    expect(await app.findByText(/^1 character too long/)).toBeOnTheScreen();
    expect(app.getByRole('button', { name: 'Set to On hold' })).toBeDisabled();
  });
});
