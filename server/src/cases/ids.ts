/** Compares GUIDs, whose letter case is not significant. */
export function isSameId(first: string, second: string | null): boolean {
  return first.toLowerCase() === second?.toLowerCase();
}
