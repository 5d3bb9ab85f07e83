import {
  getLinkRoute,
  getNotificationRoute,
  getShelfRoute,
} from '../../../src/utils/routes';

const ID = '0b9f3c1e-52a4-4d6b-9c1d-7e8f90a1b2c3';

describe('getLinkRoute', () => {
  it.each([
    [`civicshelf://books/${ID}`, ['Book', { titleId: ID }]],
    [
      `civicshelf://books/${ID.toUpperCase()}/?source=poster`,
      ['Book', { titleId: ID }],
    ],
    [`civicshelf://events/${ID}`, ['EventDetail', { eventId: ID }]],
  ])('maps %s to its screen', (url, expectedRoute) => {
    expect(getLinkRoute(url)).toEqual(expectedRoute);
  });

  it.each([
    'civicshelf://',
    'civicshelf://books/../account',
    `https://books/${ID}`,
  ])('ignores %s', url => {
    expect(getLinkRoute(url)).toBeNull();
  });
});

describe('getNotificationRoute', () => {
  it.each([
    ['queue', ['Book', { titleId: 'title' }]],
    ['hold_lapsed', ['Book', { titleId: 'title' }]],
    ['hold_cancelled', getShelfRoute('queue')],
    ['due', getShelfRoute('loans')],
    ['event', ['EventDetail', { eventId: ID }]],
    ['redemption', ['Redemptions']],
    ['unknown', ['Inbox']],
  ])('maps type=%s to its screen', (type, expectedRoute) => {
    const notification = { type, refId: ID, titleId: 'title' };

    expect(getNotificationRoute(notification)).toEqual(expectedRoute);
  });
});
