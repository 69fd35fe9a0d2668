import { test } from '../support/browser/test';
import { captureScreen } from './captureScreen';

test('My Cases of an officer', async ({ openPhone }) => {
  const phone = await openPhone({ login: 'officer' });
  await phone.page.getByText(/cases saved for offline/).waitFor();

  await captureScreen(phone, 'my-cases/officer');
});
