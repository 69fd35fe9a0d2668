function truncateToSeconds(timestampMs: number): number {
  return Math.floor(timestampMs / 1000) * 1000;
}

export function getCurrentTimestamp(): number {
  return truncateToSeconds(Date.now());
}

/** The CRM stores whole seconds. */
export function parseTimestamp(isoTime: string | null): number | null {
  return isoTime === null ? null : truncateToSeconds(Date.parse(isoTime));
}

export function formatTimestamp(timestampMs: number): string {
  return new Date(timestampMs).toISOString().replace('.000Z', 'Z');
}
