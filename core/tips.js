/** Each is shown once where its gesture is, and always on the Tips page. */
export const TIPS = {
  isolateDay: {
    title: 'See one storm day',
    text: 'Press and hold a report to see only its day.',
  },
  dropPin: {
    title: 'Check any spot',
    text: 'Press and hold the map where it is empty to drop a pin there.',
  },
  fanOut: {
    title: 'Open stacked reports',
    text: 'Tap a numbered circle to zoom in. Reports at one spot fan out.',
  },
  historyDay: {
    title: 'See a day on the map',
    text: 'Tap a row of a hail history to see where each report was.',
  },
  swipeDelete: {
    title: 'Delete a message',
    text: 'Swipe a message to the left to delete it.',
  },
  pullToRefresh: {
    title: 'Check again',
    text: 'On a phone, pull the Dashboard or the Inbox down to refresh it.',
  },
};
