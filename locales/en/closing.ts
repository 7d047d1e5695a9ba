export const closing = {
  title: 'Close festival',
  ready: 'Everything is settled. You can close the festival.',
  openPoints_one: '{{count}} point is still open',
  openPoints_other: '{{count}} points are still open',
  confirmMessage:
    'A closed festival takes no new orders. Bills and shifts can still be settled, and unsent sales still arrive.',
  closeAnyway: 'Close anyway',
  closed: 'The festival is closed.',
  reopen: 'Reopen festival',
  sections: {
    tables: 'Open tables',
    shifts: 'Open shifts',
    devices: 'Phones out of reach',
    review: 'Review',
  },
  done: {
    tables: 'All tables are settled',
    shifts: 'All shifts are closed',
    devices: 'All phones have reported',
    review: 'Nothing to review',
  },
  deviceHint: 'May hold unsent sales. Open Wimpel on that phone.',
  tableHint: 'Take the cash, or write the table off if nobody will pay.',
  unreviewed_one: '{{count}} item to review',
  unreviewed_other: '{{count}} items to review',
};
