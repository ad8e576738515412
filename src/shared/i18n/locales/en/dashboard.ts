export const dashboard = {
  calendar: 'Calendar',
  totals: {
    monthly: 'Monthly total',
    yearly: 'Yearly estimate',
    summary: 'Monthly total {{monthlyAmount}}, yearly estimate {{yearlyAmount}}',
    trials: 'Includes {{amount}} after trials end',
  },
  sections: {
    overdue: 'Overdue',
    trials: 'Trials ending',
    deadlines: 'Cancel deadlines',
    dueSoon: 'Due in the next 30 days',
  },
  catchUp: {
    action: 'Catch up all',
    title_one: 'Catch up {{count}} subscription?',
    title_other: 'Catch up {{count}} subscriptions?',
    message:
      'Every missed renewal is recorded as paid, and each date moves to its next one. Trials and one-time plans stay as they are.',
    confirm: 'Catch up',
    dismiss: 'Not now',
  },
  nothingDue: {
    title: 'Nothing due in the next 30 days',
    titleBelowSections: 'Nothing else due in the next 30 days',
    nextRenewal: 'After that, {{name}} renews on {{date}}.',
    nextExpiry: 'After that, {{name}} expires on {{date}}.',
    allCanceled: 'All your subscriptions are canceled.',
  },
  reminderWarning: {
    denied: {
      title: 'Notifications are off',
      message: 'Foredue cannot warn you before a renewal until you allow them.',
      action: 'Open settings',
    },
    notAsked: {
      title: 'Turn on reminders',
      message: 'Allow notifications to get a warning before each renewal.',
      action: 'Allow notifications',
    },
    failed: {
      title: 'Reminders could not be scheduled',
      message: 'Your subscriptions are saved, but some reminders may not arrive.',
      action: 'Retry',
    },
  },
  empty: {
    title: 'No subscriptions yet',
    message: 'Get a reminder before anything renews. Your list stays on this phone.',
    add: 'Add subscription',
    restore: 'Restore a backup',
    import: 'Import a list',
  },
};
