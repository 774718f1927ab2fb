import { millisecondsInDay as DAY_MS } from 'date-fns/constants';

import { getTrashDaysLeft } from '@/src/lib/model/trash';

test.each([
  [0, 30],
  [29.5, 1],
  [30, 0],
])('%d days after deletion, a map has %i days left in the Trash', (elapsedDays, expectedDays) => {
  expect(getTrashDaysLeft({ updatedAt: 0 }, elapsedDays * DAY_MS)).toBe(expectedDays);
});
