export const startup = {
  tabs: {
    dashboard: 'Dashboard',
    subscriptions: 'Subscriptions',
    spending: 'Spending',
    settings: 'Settings',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your saved subscriptions and reminders are safe on this phone.',
    action: 'Try again',
  },
};
