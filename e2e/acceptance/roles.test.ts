import { createUser, openNewCase, signInAs } from '../support';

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
        app.queryByRole('tab', { name }),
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
});
