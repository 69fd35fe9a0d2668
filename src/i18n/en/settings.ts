export const settings = {
  title: 'Settings',
  unsent: {
    title: 'Waiting to send',
    countedTitle: 'Waiting to send · {{total, number}}',
    empty: 'Nothing is waiting',
    retryAll: 'Retry all',
    retryItem: 'Retry {{title}}',
    showAll: 'Show all {{total, number}}',
    showFewer: 'Show fewer',
  },
  drafts: {
    title: 'Drafts · {{total, number}}',
    unfinished_one: '{{count, number}} draft to finish',
    unfinished_other: '{{count, number}} drafts to finish',
    unknownCase: 'Case no longer available',
  },
  notify: {
    title: 'Notify me when',
    events: {
      assigned: 'A case is assigned to me',
      stageChanged: 'The stage changes',
      statusChanged: 'The status changes',
      documentAdded: 'A document is added',
      noteAdded: 'A note is added',
    },
    loadError: 'Couldn’t load your choices.',
    offline: 'Your choices appear when you have signal.',
    saveError: 'Couldn’t save that setting. Try again.',
    saveOffline: 'You’re offline. Change this when you have signal.',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  diagnostics: {
    title: 'Help and diagnostics',
    checkAgain: 'Check again',
    reachability: {
      checking: { title: 'Checking…', detail: 'Contacting the server' },
      reachable: {
        title: 'Connected',
        detail: 'The server answered in {{latencyMs, number}}\u00a0ms',
      },
      unreachable: {
        title: 'Can’t reach the server',
        detail: 'Your work is safe on this phone',
      },
      offline: { title: 'Offline', detail: 'Your work is safe on this phone' },
    },
    help: {
      title: 'Help',
      offline: {
        question: 'Can I work without signal?',
        answer:
          'Yes. Before you set off, check that My Cases says your cases are saved for offline. Notes, photos and changes wait on this phone and are sent when you have signal again.',
      },
      unsent: {
        question: 'What if a change won’t send?',
        answer:
          'Open it under Waiting to send in Settings to see why. You can retry it, copy its text or share its file. Don’t sign out or remove the app: that deletes unsent work.',
      },
      conflict: {
        question: 'What if a colleague got there first?',
        answer:
          'Placard never overwrites their change. It shows what they did, and you re-apply your change or discard it. Notes and files never clash.',
      },
      support: {
        question: 'Where can I get more help?',
        answer:
          'Tap Share report and send it to your IT team. For access to a case or a different role, contact your administrator.',
      },
    },
    sync: {
      title: 'Sync',
      lastSync: 'Last sync',
      never: 'Not yet',
      changes_zero: 'Nothing',
      changes_one: '{{count, number}} change',
      changes_other: '{{count, number}} changes',
      clock: 'Phone clock',
      clockCorrect: 'Correct',
      clockFast: '{{duration}} fast',
      clockSlow: '{{duration}} slow',
      seconds: '{{amount, number}} s',
      minutes: '{{amount, number}} min',
      hours: '{{amount, number}} h',
    },
    storage: {
      title: 'Storage',
      caseBytes: 'Saved cases',
      documentBytes: 'Saved documents',
      unsentBytes: 'Unsent files',
      freeBytes: 'Free on this phone',
    },
    permissions: {
      title: 'Permissions',
      push: 'Notifications',
      camera: 'Camera',
      granted: 'Allowed',
      denied: 'Not allowed',
      undetermined: 'Not asked yet',
    },
    about: {
      title: 'About',
      version: 'Version',
      model: 'Phone',
      operatingSystem: 'System',
      server: 'Server',
    },
    share: 'Share report',
    shareHint: 'The report contains no case details.',
    shareError: 'Couldn’t share the report.',
  },
} as const;
