export const notifications = {
  channelName: 'Reminders',
  markRenewed: 'Mark renewed',
  howToCancel: 'How to cancel',
  titleWithAmount: '{{title}} — {{amount}}',
  named: {
    renewal: {
      today: '{{name}} renews today',
      tomorrow: '{{name}} renews tomorrow',
      later_one: '{{name}} renews in {{count}} day',
      later_other: '{{name}} renews in {{count}} days',
    },
    trial: {
      today: '{{name}} trial ends today',
      tomorrow: '{{name}} trial ends tomorrow',
      later_one: '{{name}} trial ends in {{count}} day',
      later_other: '{{name}} trial ends in {{count}} days',
    },
    expiry: {
      today: '{{name}} expires today',
      tomorrow: '{{name}} expires tomorrow',
      later_one: '{{name}} expires in {{count}} day',
      later_other: '{{name}} expires in {{count}} days',
    },
    cancelDeadline: 'Tomorrow is the last day to cancel {{name}}',
  },
  anonymous: {
    renewal: {
      today: 'A subscription renews today',
      tomorrow: 'A subscription renews tomorrow',
      later_one: 'A subscription renews in {{count}} day',
      later_other: 'A subscription renews in {{count}} days',
    },
    trial: {
      today: 'A trial ends today',
      tomorrow: 'A trial ends tomorrow',
      later_one: 'A trial ends in {{count}} day',
      later_other: 'A trial ends in {{count}} days',
    },
    expiry: {
      today: 'A plan expires today',
      tomorrow: 'A plan expires tomorrow',
      later_one: 'A plan expires in {{count}} day',
      later_other: 'A plan expires in {{count}} days',
    },
    cancelDeadline: 'Tomorrow is the last day to cancel a subscription',
  },
  body: {
    renewal: 'Renews on {{date}}',
    trial: 'The trial ends on {{date}}',
    expiry: 'Expires on {{date}}',
    cancelDeadline: 'Cancel by {{date}}',
  },
  refreshNotice: {
    title: 'Open Foredue to keep your reminders coming',
    body: 'Your phone only holds reminders for so long. Opening the app sets up the next ones.',
  },
  test: {
    title: 'Reminders are working',
    body: 'This is how Foredue will warn you before a charge.',
  },
};
