/**
 * Resolves on the first stop signal and ignores later ones: the terminal and
 * each parent process forward the same Ctrl-C, and a repeat must not interrupt
 * the clean-up.
 */
export function waitForStopSignal(): Promise<void> {
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
  });
}
