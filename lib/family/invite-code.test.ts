import { expect, test } from 'vitest';

import { InviteText } from '@/constants/strings/family';

import { inviteCodeIn } from './invite-code';

test.each([
  ' abcd 2345\n',
  'ABCD–2345',
  'ａｂｃｄー２３４５',
  'homefold://join/ABCD2345',
  'https://paper.example/join/abcd2345?from=chat',
  InviteText.message('Join/Leave Weekly', 'ABCD2345', 'homefold://join/ABCD2345'),
])('the code is found in %j', (text) => expect(inviteCodeIn(text)).toBe('ABCD2345'));

test.each(['', 'ABCD234', 'ABCD23456', 'homefold://join/ABCD'])('%j holds no code', (text) =>
  expect(inviteCodeIn(text)).toBeNull(),
);
