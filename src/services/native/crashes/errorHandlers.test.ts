import { inspect } from 'node:util';
import { installErrorHandlers } from './errorHandlers';

function installHandlers() {
  const crashlyticsHandler = jest.fn();
  const reportError = jest.fn();
  const setGlobalHandler = jest.fn();
  const enablePromiseRejectionTracker = jest.fn();
  installErrorHandlers(
    {
      ErrorUtils: {
        getGlobalHandler: () => crashlyticsHandler,
        setGlobalHandler,
      },
      HermesInternal: { enablePromiseRejectionTracker },
    },
    reportError,
  );
  return {
    crashlyticsHandler,
    reportError,
    handleError: setGlobalHandler.mock.calls[0][0],
    handleRejection: enablePromiseRejectionTracker.mock.calls[0][0].onUnhandled,
  };
}

it.each([
  ['message', new Error('Hotel Miramar')],
  ['cause', new Error('Failed', { cause: 'Hotel Miramar' })],
  ['property', Object.assign(new Error('Failed'), { body: 'Hotel Miramar' })],
  ['thrown string', 'Hotel Miramar'],
])(
  'removes case content in a %s before a fatal error reaches Crashlytics',
  (_source, error) => {
    const { handleError, crashlyticsHandler } = installHandlers();

    handleError(error, true);

    expect(crashlyticsHandler).toHaveBeenCalledWith(expect.any(Error), true);
    expect(
      inspect(crashlyticsHandler.mock.calls[0][0], { showHidden: true }),
    ).not.toContain('Miramar');
  },
);

it('reports a non-fatal error without crashing', () => {
  const { handleError, crashlyticsHandler, reportError } = installHandlers();
  const error = new Error('Failed');

  handleError(error, false);

  expect(reportError).toHaveBeenCalledWith(error);
  expect(crashlyticsHandler).not.toHaveBeenCalled();
});

it('reports an unhandled rejection', () => {
  const { handleRejection, reportError } = installHandlers();
  const error = new Error('Failed');

  handleRejection(1, error);

  expect(reportError).toHaveBeenCalledWith(error);
});
