import { mapInfoSchema } from '@/src/lib/model/mapInfoSchema';
import { formatEditTime, searchMaps, sortMaps } from '@/src/lib/model/mapList';

const MAPS = [
  { title: 'Week 10', updatedAt: 3 },
  { title: 'café menu', updatedAt: 1, ownerId: 'ana', ownerName: 'Ana Lee' },
  { title: 'Week 2', updatedAt: 2 },
].map((fields) =>
  mapInfoSchema.parse({ id: fields.title, ownerId: 'sam', ownerName: 'Sam Reyes', ...fields }),
);

const getTitles = (maps) => maps.map(({ title }) => title);

test('sorts the most recently edited map first', () => {
  expect(getTitles(sortMaps(MAPS, 'recent'))).toEqual(['Week 10', 'Week 2', 'café menu']);
});

test('sorts titles ignoring case, with numbers by value', () => {
  expect(getTitles(sortMaps(MAPS, 'title'))).toEqual(['café menu', 'Week 2', 'Week 10']);
});

test.each([
  ['  ', ['Week 10', 'café menu', 'Week 2']],
  [' MENU  cafe ', ['café menu']],
  ['ana', ['café menu']],
  ['sam', []],
  ['.*', []],
])('searchMaps with query=%j returns %j', (query, expectedTitles) => {
  expect(getTitles(searchMaps(MAPS, query, 'sam'))).toEqual(expectedTitles);
});

test.each([
  ['2027-01-08T12:05', 'just now'],
  ['2027-01-08T11:58', '2 min ago'],
  ['2027-01-08T10:30', '1 h ago'],
  ['2027-01-07T23:59', 'yesterday'],
  ['2027-01-04T09:00', 'Monday'],
  ['2027-01-01T09:00', '1 Jan'],
  ['2026-12-20T09:00', '20 Dec 2026'],
])('formats an edit at %s as "%s"', (editedAt, expectedLabel) => {
  expect(formatEditTime(Date.parse(editedAt), Date.parse('2027-01-08T12:00'))).toBe(expectedLabel);
});
