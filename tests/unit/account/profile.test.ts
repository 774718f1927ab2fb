import { displayNameSchema, suggestDisplayName } from '@/src/lib/model/profile';

test.each([
  ['sam@example.com', 'Sam'],
  ['sam.reyes92+maps@example.com', 'Sam Reyes'],
  ['ana_lee@example.com', 'Ana Lee'],
  ['12345@example.com', ''],
])('suggestDisplayName(%j) is %j', (email, expected) => {
  expect(suggestDisplayName(email)).toBe(expected);
});

test('a name is trimmed and kept on one line', () => {
  expect(displayNameSchema.parse('  Sam \n Reyes ')).toBe('Sam Reyes');
});

test.each([' ', 'a'.repeat(61)])('the name %j is refused', (name) => {
  expect(displayNameSchema.safeParse(name).success).toBe(false);
});
