export const notifications = {
  pushTitle: {
    assigned: 'Assignment changed',
    stageChanged: 'Stage changed',
    statusChanged: 'Status changed',
    documentAdded: 'Document added',
    noteAdded: 'Note added',
  },
} as const;
