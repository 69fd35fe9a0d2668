const TABLE_CODES = { team: 1, user: 2, case: 3, entry: 4 } as const;

function formatHex(value: number, digitCount: number): string {
  return value.toString(16).padStart(digitCount, '0');
}

/** Returns a GUID that depends only on its arguments, so links and sessions survive a restart. */
export function createSeedId(
  table: keyof typeof TABLE_CODES,
  rowNumber: number,
  childNumber = 0,
): string {
  return `5eed${formatHex(TABLE_CODES[table], 4)}-${formatHex(childNumber, 4)}-4000-8000-${formatHex(rowNumber, 12)}`;
}
