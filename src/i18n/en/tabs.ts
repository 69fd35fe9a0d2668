export const tabs = {
  MyCases: 'My Cases',
  TeamQueue: 'Team Queue',
  Dashboard: 'Dashboard',
  Notifications: 'Notifications',
  Settings: 'Settings',
  unreadBadge: '{{title}}, {{count, number}} unread',
  attentionBadge_one: '{{title}}, {{count, number}} change needs attention',
  attentionBadge_other: '{{title}}, {{count, number}} changes need attention',
} as const;
