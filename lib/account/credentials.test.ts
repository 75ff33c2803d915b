import { expect, test } from 'vitest';

import { checkedCode, checkedEmail, checkedNewPassword } from './credentials';

test.each([
  ' Yumi@Example.COM ',
  'ｙｕｍｉ＠ｅｘａｍｐｌｅ．ｃｏｍ',
  '\u202ayumi@example. com\u202c\n',
])('%j is the same address as the clean one', (typed) =>
  expect(checkedEmail(typed)).toBe('yumi@example.com'),
);

test.each(['yumi', 'yumi@example', 'yumi@example,com', 'yumi@example..com', 'a@b@example.com'])(
  '%j is not an address',
  (typed) => expect(() => checkedEmail(typed)).toThrow('bad_email'),
);

test.each(['012 345', '012-345\n', '０１２ー３４５', 'Your code is 012345.'])(
  'the code is found in %j',
  (typed) => expect(checkedCode(typed)).toBe('012345'),
);

test('a code has 6 to 10 digits', () => {
  expect(checkedCode('0123456789')).toBe('0123456789');
  expect(() => checkedCode('01234')).toThrow('bad_code');
  expect(() => checkedCode('01234567890')).toThrow('bad_code');
});

test('a new password is kept as typed, from 8 characters to 72 bytes', () => {
  expect(checkedNewPassword(' Spaced ')).toBe(' Spaced ');
  expect(() => checkedNewPassword('1234567')).toThrow('short_password');
  expect(checkedNewPassword('あ'.repeat(24))).toHaveLength(24);
  expect(() => checkedNewPassword('あ'.repeat(25))).toThrow('long_password');
});
