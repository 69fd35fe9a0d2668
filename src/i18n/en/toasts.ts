export const toasts = {
  unreachable: "Couldn't reach the case system. Try again.",
  conflict: 'Case changed by someone else: {{reference}}',
  rejected: 'A change to {{reference}} wasn’t accepted. See Settings.',
} as const;
