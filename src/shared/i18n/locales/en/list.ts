export const list = {
  title: 'Subscriptions',
  search: 'Search by name',
  filterGroup: 'Filter',
  filterChip: '{{filter}} {{total}}',
  filters: {
    all: 'All',
    active: 'Active',
    trials: 'Trials',
    overdue: 'Overdue',
    canceled: 'Canceled',
    archived: 'Archived',
  },
  sortTitle: 'Sort by',
  sortButton: 'Sort by, {{sort}}',
  sorts: {
    nextDate: 'Next date',
    name: 'Name',
    monthlyCost: 'Monthly cost',
  },
  sortDescriptions: {
    nextDate: 'Soonest first',
    name: 'Alphabetical',
    monthlyCost: 'Highest first, in each currency',
  },
  row: {
    caption: '{{cycle}} · {{date}}',
    cancel: 'Cancel',
    canceledOn: 'Canceled {{date}}',
  },
  add: 'Add subscription',
  showAll: 'Show all subscriptions',
  empty: {
    all: {
      title: 'Your list is empty',
      message: 'Add anything that renews: streaming, software, memberships or a warranty.',
    },
    active: {
      title: 'No active subscriptions',
      message: 'Plans that you are paying for appear here.',
    },
    trials: {
      title: 'No free trials',
      message: 'Add a trial when you start one, and get a reminder before it turns paid.',
    },
    overdue: {
      title: 'Nothing is overdue',
      message: 'A subscription appears here when its date has passed.',
    },
    canceled: {
      title: 'Nothing canceled recently',
      message: 'Subscriptions that you cancel stay here for 90 days.',
    },
    archived: {
      title: 'The archive is empty',
      message: 'Canceled subscriptions move here after 90 days.',
    },
  },
  noMatch: {
    title: 'No matches',
    message: 'No name or payment method contains “{{query}}”.',
    filteredMessage: 'No name or payment method under {{filter}} contains “{{query}}”.',
    clear: 'Clear the search',
    searchAll: 'Search all subscriptions',
  },
};
