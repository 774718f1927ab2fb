import { searchIcons } from '@/src/lib/model/topicIcons';

test('icon search finds an outline glyph by keyword', () => {
  expect(searchIcons(['add-outline', 'bulb', 'bulb-outline'], ' Idea')).toEqual(['bulb-outline']);
});
