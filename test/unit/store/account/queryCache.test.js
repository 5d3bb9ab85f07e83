import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';

import { createQueryClient } from '../../../../src/store/account/queryCache';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('drops a query that no screen has used for five minutes', () => {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['search', 'ballot'], { pages: [] });

  jest.advanceTimersByTime(minutesToMilliseconds(5));

  expect(queryClient.getQueryCache().getAll()).toEqual([]);
});
