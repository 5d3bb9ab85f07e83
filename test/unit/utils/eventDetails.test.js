import { listEventLinks } from '../../../src/utils/eventDetails';

it.each([
  ['Entry is free.', []],
  ['Join at https://example.org/live.', ['https://example.org/live']],
  ['(https://example.org/?room=4)', ['https://example.org/?room=4']],
  ['https://example.org, or https://example.org', ['https://example.org']],
  ['Open tel:5550100 or civicshelf://books', []],
])('lists the web links in %j', (body, expectedLinks) => {
  expect(listEventLinks({ body })).toEqual(expectedLinks);
});
