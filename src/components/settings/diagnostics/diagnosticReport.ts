import type { Diagnostics } from './useDiagnostics';

/** Groups equal items, so that the report stays short however many are queued. */
function countUnsentItems(
  items: Diagnostics['unsentItems'],
): Record<string, number> {
  const counts: Record<string, number> = {};
  for (const { kind, state, attempts, lastError } of items) {
    const key = `kind=${kind} state=${state} attempts=${attempts} lastError=${lastError}`;
    counts[key] = (counts[key] ?? 0) + 1;
  }
  return counts;
}

/** Returns the report for support staff, with untranslated names and error codes. */
export function formatDiagnosticReport(
  { lastSyncAt, unsentItems, ...fields }: Diagnostics,
  now: number,
): string {
  const report = {
    report: 'Placard diagnostics',
    createdAt: new Date(now),
    ...fields,
    lastSyncAt: lastSyncAt && new Date(lastSyncAt),
    unsentItems: countUnsentItems(unsentItems),
  };
  return JSON.stringify(report, null, 2);
}
