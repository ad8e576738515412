export const reminders = {
  title: 'Notifications',
  status: {
    granted: 'Allowed',
    denied: 'Turned off',
    undetermined: 'Not set up',
    failed: 'Needs attention',
  },
  permission: {
    granted: {
      title: 'Notifications are allowed',
      message: 'Foredue can warn you before a renewal, a trial’s end or a cancel deadline.',
    },
    denied: {
      title: 'Notifications are turned off',
      message: 'No reminder will arrive until you allow notifications for Foredue.',
    },
    undetermined: {
      title: 'Notifications are not set up',
      message: 'Allow them so that Foredue can warn you before a charge.',
    },
    allow: 'Allow notifications',
    openSettings: 'Open system settings',
  },
  test: {
    send: 'Send a test reminder',
    sent: 'Test reminder sent. It should arrive in a few seconds.',
    denied: 'Nothing was sent, because notifications are turned off.',
    failed: 'Could not send the test reminder. Please try again.',
  },
  hideDetails: {
    label: 'Hide names and amounts',
    description: 'Reminders say only that something is due.',
  },
  delay: {
    title: 'If a reminder is late',
    ios: 'A Focus or the Scheduled Summary can hold reminders back. Let Foredue through in your phone’s notification settings.',
    android:
      'Android can deliver a reminder up to an hour late, and later while it saves battery. One that falls due while the phone is off is skipped. After a force stop, open Foredue to restart them.',
  },
  upcoming: {
    title: 'Upcoming reminders',
    count_one: '{{count}} scheduled',
    count_other: '{{count}} scheduled',
    today: 'Today',
    tomorrow: 'Tomorrow',
    event: {
      renewal: 'Renews {{date}}',
      trial: 'Trial ends {{date}}',
      expiry: 'Expires {{date}}',
      cancelDeadline: 'Cancel by {{date}}',
    },
    rowLabel: '{{name}}, {{event}}, reminder on {{date}} at {{time}}',
    refreshTitle: 'Later reminders follow',
    refreshMessage:
      'Your phone holds only the nearest reminders, and Foredue adds more whenever you open it. If they are about to run out, a notification asks you to open the app.',
    emptyTitle: 'No reminders scheduled',
    emptyMessage: 'When a subscription has a reminder coming up, you will see it here.',
    addSubscription: 'Add subscription',
  },
};
