import { addMinutes } from 'date-fns';

import { createI18n } from '../../../src/i18n';
import {
  describeDueDate,
  formatHoldCountdown,
} from '../../../src/utils/dueDate';

const { t } = createI18n();
const NOW = new Date(2027, 0, 8, 20, 0);

describe('describeDueDate', () => {
  it.each([
    [new Date(2027, 0, 8, 23, 30), 'Due today at 23:30'],
    [new Date(2027, 0, 9, 0, 30), 'Due tomorrow'],
    [new Date(2027, 0, 11, 9, 0), 'Due in 3 days'],
    [new Date(2027, 0, 12, 9, 0), 'Due 12 Jan'],
  ])('labels %p as %p', (dueAt, expectedLabel) => {
    expect(describeDueDate(dueAt, NOW, t).label).toBe(expectedLabel);
  });
});

describe('formatHoldCountdown', () => {
  it.each([
    [48 * 60 - 1, 'Held for you for 48 more hours'],
    [120, 'Held for you for 2 more hours'],
    [119, 'Held for you for 119 more minutes'],
    [1, 'Held for you for 1 more minute'],
  ])('states %i remaining minutes as %p', (minuteCount, expected) => {
    expect(formatHoldCountdown(addMinutes(NOW, minuteCount), NOW, t)).toBe(
      expected,
    );
  });
});
