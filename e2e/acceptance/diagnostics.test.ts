import { getDocumentDirectory } from '../../src/sync/files/filePaths';
import { MEGABYTE, renderApp, waitUntil } from '../support';
import { createSyncedPhone } from '../support/jest/syncedPhone';
import { enqueueNote, enqueueWrite } from '../support/phone/runtimeAccess';

async function openDiagnostics(phone) {
  const app = renderApp(phone);
  await app.press(/^Settings/);
  await app.press('Help and diagnostics');
  return app;
}

it('shows the version, reachability and last sync', async () => {
  const { phone } = await createSyncedPhone();

  const app = await openDiagnostics(phone);

  expect(await app.findByText('Connected')).toBeOnTheScreen();
  expect(app.getByLabelText('Version, 1.0.0 (1)')).toBeOnTheScreen();
  expect(app.getByLabelText(/^Last sync, \w+, \d\d:\d\d$/)).toBeOnTheScreen();
});

it('reports an unreachable server until a check succeeds', async () => {
  const { phone } = await createSyncedPhone();
  phone.network.dropRequest('GET /app-release');
  const app = await openDiagnostics(phone);
  await app.findByText('Can’t reach the server');

  await app.press('Check again');

  expect(await app.findByText('Connected')).toBeOnTheScreen();
});

it.each([
  [0, 'Correct'],
  [-7 * 60_000, '7 min slow'],
  [24 * 3_600_000, '24 h fast'],
])('describes a clock skew of %d ms as "%s"', async (skewMs, expectedText) => {
  const { phone } = await createSyncedPhone();
  phone.clock.setSkew(skewMs);

  const app = await openDiagnostics(phone);

  expect(
    await app.findByLabelText(`Phone clock, ${expectedText}`),
  ).toBeOnTheScreen();
});

it('shows the storage that saved documents use', async () => {
  const { phone, user } = await createSyncedPhone();
  await phone.files.importFile(
    phone.files.writeTemporaryFile(Buffer.alloc(2 * MEGABYTE), '.pdf'),
    `${getDocumentDirectory(user.id)}/plan.pdf`,
  );

  const app = await openDiagnostics(phone);

  expect(await app.findByLabelText('Saved documents, 2 MB')).toBeOnTheScreen();
});

it('shows each permission', async () => {
  const { phone } = await createSyncedPhone();
  phone.camera.permission.setValue('denied');

  const app = await openDiagnostics(phone);

  expect(await app.findByLabelText('Camera, Not allowed')).toBeOnTheScreen();
  expect(app.getByLabelText('Notifications, Allowed')).toBeOnTheScreen();
});

it('answers a help question offline', async () => {
  const { phone } = await createSyncedPhone();
  phone.setAirplaneMode(true);
  const app = await openDiagnostics(phone);

  await app.press('Can I work without signal?');

  expect(await app.findByText(/^Yes\. Before you set off/)).toBeOnTheScreen();
});

it('shares a report that counts unsent work but holds no case content or token', async () => {
  const { phone, testCase, caseId } = await createSyncedPhone({
    title: 'Secret title',
    applicantName: 'Secret applicant',
    premisesAddress: 'Secret address',
  });
  const { accessToken, refreshToken } =
    await phone.runtime.services.tokenStorage.readTokens();
  phone.setAirplaneMode(true);
  await enqueueNote(phone, caseId, 'Secret note');
  await enqueueWrite(phone, caseId, {
    kind: 'upload',
    localFilePath: 'unsent/Secret.pdf',
    payload: {
      category: 'Secret category',
      fileName: 'Secret.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 1,
    },
  });
  const app = await openDiagnostics(phone);

  await app.press('Share report');

  const { argument: report } = await waitUntil(() => phone.systemActions[0]);
  expect(report).toContain(
    '"kind=note state=pending attempts=0 lastError=null": 1',
  );
  for (const secret of [
    'Secret',
    testCase.reference,
    caseId,
    accessToken,
    refreshToken,
  ]) {
    expect(report).not.toContain(secret);
  }
});
