import { AccessibilityInfo } from 'react-native';
import { crm, openNewCase } from '../support';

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

  it('announces the confirmation to screen readers', async () => {
    const { app } = await openNewCase({ stage: 'Decision' });
    await app.press('Record decision');
    await app.press('Rejected');

    await app.press('Reject and close');

    await app.findControl('Yes, reject');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Reject this application?',
    );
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
