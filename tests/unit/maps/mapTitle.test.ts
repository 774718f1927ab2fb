import { mapTitleSchema } from '@/src/lib/model/api/maps';
import { deriveMapTitle, getCopyTitle } from '@/src/lib/model/mapTitle';

test('blank text yields the default title', () => {
  expect(deriveMapTitle(' \n ')).toBe('Untitled map');
});

test('the copy of a title at the limit is valid and splits no emoji', () => {
  expect(mapTitleSchema.parse(getCopyTitle('🌱'.repeat(60)))).toBe(`${'🌱'.repeat(56)} (copy)`);
});
