import { buildOwnerLeavingMail } from '@/functions/src/account/accountMail';
import { composeMail } from '@/functions/src/shared/mailTemplate';
import { parseCodeInput } from '@/src/lib/model/codeInput';
import { displayNameSchema, suggestDisplayName } from '@/src/lib/model/profile';

test.each([
  ['a typed digit', '40', '409', '409'],
  ['a deleted digit', '409712', '40971', '40971'],
  ['a letter', '40', '40a', '40'],
  ['a seventh digit', '409712', '4097125', '409712'],
  ['a pasted code in two groups', '', ' 409 712\n', '409712'],
  ['a code pasted after typed digits', '12', '12409712', '409712'],
  ['a pasted mail', '', 'It works once, for 10 minutes.\n\n009712', '009712'],
  ['full-width digits', '', '４０９７１２', '409712'],
])('parseCodeInput handles %s', (_description, previousCode, text, expected) => {
  expect(parseCodeInput(previousCode, text)).toBe(expected);
});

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

test('names and titles stay text in mail', () => {
  const content = buildOwnerLeavingMail('<b>Sam</b>\nBcc: x', ['<img src=x>'], 0, {
    webUrl: 'https://offshoot.example',
  });
  const { subject, html } = composeMail('ana@example.com', content);
  expect(subject).not.toContain('\n');
  expect(html).not.toMatch(/<b>|<img/);
});
