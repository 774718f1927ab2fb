import { parseCodeInput } from '@/src/lib/model/codeInput';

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
