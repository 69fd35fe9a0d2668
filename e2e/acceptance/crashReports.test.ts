import { inspect } from 'node:util';
import { createPhone } from '../support';

it('reports a non-fatal error without its case content or token', async () => {
  const phone = await createPhone();
  const error = Object.assign(new TypeError('Cannot read Hotel Miramar'), {
    headers: { Authorization: 'Bearer secret-token' },
  });

  phone.runtime.reportError(error);

  const [report] = phone.crashReporter.errors;
  expect(report.name).toBe('TypeError');
  expect(inspect(report, { showHidden: true })).not.toMatch(
    /Miramar|secret-token/,
  );
});
