export const events = {
  title: 'Activity',
  count_one: '{{count}} event',
  count_other: '{{count}} events',
  emptyTitle: 'Nothing has happened yet',
  emptyMessage: 'Alarms, intruders and threats appear here.',
  emptyAction: 'Arm an alarm',
  alarmTriggered: '{{name}} rang',
  alarmStopped: '{{name}} stopped',
  alarmStoppedDetail: 'After {{duration}}',
  credentialRecovered: 'PIN or password reset',
  credentialRecoveredDetail: 'With the recovery code',
  notificationRefused: 'An alert could not be shown',
} as const;
