import { createCase, createPhone, createUser, renderApp, signInAs } from '..';

it('signs in with the account selected in the browser', async () => {
  const user = await createUser('officer');
  const phone = await createPhone();
  const app = renderApp(phone);

  phone.browser.selectAccount(user.login);
  await app.press('Sign in with work account');

  expect(await app.findByText('No cases assigned to you.')).toBeOnTheScreen();
});

it('renders two phones independently', async () => {
  const owner = await createUser('officer');
  const { reference } = await createCase(owner);

  const first = await signInAs(owner);
  const second = await signInAs(await createUser('officer'));

  expect(await first.app.findByText(reference)).toBeOnTheScreen();
  expect(
    await second.app.findByText('No cases assigned to you.'),
  ).toBeOnTheScreen();
});

it('renders the new runtime after a restart', async () => {
  const user = await createUser('officer');
  const { app, phone } = await signInAs(user);
  await phone.restart();
  await app.findByText('No cases assigned to you.');
  const { reference } = await createCase(user);

  await app.pullToRefresh();

  expect(await app.findByText(reference)).toBeOnTheScreen();
});
