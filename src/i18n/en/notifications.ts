export const notifications = {
  markAllRead: 'Mark all read',
  unread: 'Unread',
  showOlder: 'Show older',
  loadError: 'Couldn’t load notifications',
  empty: {
    title: 'Nothing new.',
    message: 'When a colleague changes one of your cases, it shows here.',
  },
  hint: {
    message:
      'Notifications are off on this phone. Turn them on to hear about new cases.',
    openSettings: 'Open\u00a0settings',
    turnOn: 'Turn\u00a0on',
  },
  prompt: {
    title: 'Hear about your cases',
    message:
      'Placard can tell you when a case is assigned to you or a colleague changes one. A notification shows only the case reference.',
    accept: 'Turn on notifications',
    decline: 'Not now',
  },
  banner: {
    burstTitle: '{{total, number}} new notifications',
    references_one: '{{reference}} and {{count, number}} other case',
    references_other: '{{reference}} and {{count, number}} other cases',
    dismiss: 'Dismiss',
  },
  pushTitle: {
    assigned: 'Assignment changed',
    stageChanged: 'Stage changed',
    statusChanged: 'Status changed',
    documentAdded: 'Document added',
    noteAdded: 'Note added',
  },
} as const;
