import { createUser, crm, openNewCase, signInAs } from '../support';
import { openTab } from '../support/jest/team';
import { waitUntilSynced } from '../support/phone/runtimeAccess';

describe('roles', () => {
  it.each([
    ['officer', []],
    ['coordinator', ['Team Queue']],
    ['manager', ['Team Queue', 'Dashboard']],
  ])('gives the %s role the team tabs %j', async (role, expectedTabs) => {
    const { app } = await signInAs(await createUser(role));
    await app.findControl('My Cases');

    expect(
      ['Team Queue', 'Dashboard'].filter(name =>
        app.queryByRole('button', { name }),
      ),
    ).toEqual(expectedTabs);
  });

  it.each([
    ['officer', 0],
    ['coordinator', 1],
    ['manager', 1],
  ])(
    'gives the %s role %d Assign action on Case Detail',
    async (role, expectedCount) => {
      const { app } = await openNewCase({}, role);
      await app.findControl('Add note');

      expect(app.queryAllByRole('button', { name: 'Assign' })).toHaveLength(
        expectedCount,
      );
    },
  );

  it('closes a Dashboard list when its manager becomes an officer', async () => {
    const manager = await createUser('manager');
    const { app, phone } = await openTab(manager, 'Dashboard');
    await app.press('Overdue, 0 cases');
    await app.findByText('No cases here');
    await waitUntilSynced(phone);
    await crm.setRole(manager.id, 'officer');
    await crm.expireAccessTokens(manager.id);

    await app.pullToRefresh();

    expect(await app.findControl('My Cases')).toBeSelected();
    expect(app.queryByText('Dashboard')).toBeNull();
  });
});
