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

    expect(await app.findByText('Intake → Review')).toBeOnTheScreen();
    expect(await waitForTimeline(testCase.id)).toMatchObject({
      stage: 'Review',
      timeline: [{ kind: 'stage', text: 'Fee received.', actorId: user.id }],
    });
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

describe('Record decision', () => {
  it.each([
    ['Approved', 'Approve and close', 'Yes, approve'],
    ['Rejected', 'Reject and close', 'Yes, reject'],
  ])(
    'records %s with its reason and closes the case',
    async (status, submitLabel, confirmLabel) => {
      const { app, testCase } = await openNewCase({ stage: 'Decision' });

      await app.press('Record decision');
      await app.press(status);
      await app.enterText('Reason (optional)', 'As recommended.');
      await app.press(submitLabel);
      await app.press(confirmLabel);

      expect(await app.findByText(/This case is read-only/)).toBeOnTheScreen();
      expect(app.getByText(`${status} and closed`)).toBeOnTheScreen();
      expect(await crm.getCase(testCase.id)).toMatchObject({
        stage: 'Closed',
        status,
        timeline: [{ text: 'As recommended.' }],
      });
    },
  );

  it('preselects no decision', async () => {
    const { app } = await openNewCase({ stage: 'Decision' });

    await app.press('Record decision');

    expect(
      await app.findByRole('button', { name: 'Choose a decision' }),
    ).toBeDisabled();
  });

  it('keeps the reason when the confirmation is declined', async () => {
    const { app } = await openNewCase({ stage: 'Decision' });
    await app.press('Record decision');
    await app.press('Rejected');
    await app.enterText('Reason (optional)', 'No fire exit.');
    await app.press('Reject and close');

    await app.press('Go back');

    expect(await app.findByDisplayValue('No fire exit.')).toBeOnTheScreen();
  });

  it('says that a decision made offline has yet to close the case', async () => {
    const { app, phone } = await openNewCase({ stage: 'Decision' });
    await app.press('Record decision');
    phone.setAirplaneMode(true);

    await app.press('Approved');
    await app.press('Approve and close');
    await app.press('Yes, approve');

    expect(
      await app.findByText('This case will close when your change is sent.'),
    ).toBeOnTheScreen();
  });
});
