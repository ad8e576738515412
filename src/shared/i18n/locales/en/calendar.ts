export const calendar = {
  title: 'Calendar',
  goToToday: 'Go to today',
  eventCount_one: '{{count}} event',
  eventCount_other: '{{count}} events',
  legend: {
    renewal: 'Renewal',
    trialEnd: 'Trial ends',
    deadline: 'Cancel by',
    expiry: 'Expires',
  },
  upcomingEvent: {
    renewal: 'Renews {{date}}',
    trialEnd: 'Trial ends {{date}}',
    deadline: 'Cancel by {{date}}',
    expiry: 'Expires {{date}}',
  },
  pastEvent: {
    renewal: 'Was due {{date}}',
    trialEnd: 'Trial ended {{date}}',
    deadline: 'Cancel deadline was {{date}}',
    expiry: 'Expired {{date}}',
  },
  monthTotal: 'Due in {{month}}',
  noCharges: 'No charges',
  sharedNotice: 'Shared plans count at their full price here.',
  emptyDay: {
    title: 'Nothing on this day',
    nextEvent: 'Next: {{name}}, {{date}}',
    noLaterEvent: 'Nothing from this day on',
    add: 'Add a subscription to see its dates here',
  },
};
