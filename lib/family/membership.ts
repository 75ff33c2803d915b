import { getCalendars } from 'expo-localization';

import { holdInvite, noteMembership } from '@/lib/account/session';
import { reasonOf } from '@/lib/failure';
import { callFunction } from '@/lib/request';
import { tidy } from '@/lib/text';

/** The named zone nearest to the device's offset. Like the offset, these names count westwards. */
const zoneOfOffset = () => {
  const hoursWest = Math.round(new Date().getTimezoneOffset() / 60);
  return `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
};

export const createFamily = async (names: { paperName: string; displayName: string }) => {
  const createIn = (timeZone: string) =>
    callFunction('create-family', {
      paperName: tidy(names.paperName),
      displayName: tidy(names.displayName),
      timeZone,
    });
  try {
    await createIn(getCalendars()[0].timeZone ?? zoneOfOffset());
  } catch (failure) {
    // A device may call its zone something that the server doesn't know, such as "GMT+09:00".
    if (reasonOf(failure) !== 'invalid_input') throw failure;
    await createIn(zoneOfOffset());
  }
  holdInvite(null);
};

export const joinFamily = async ({ code, displayName }: { code: string; displayName: string }) => {
  await callFunction('join-family', { code, displayName: tidy(displayName) });
  holdInvite(null);
};

export const regenerateInvite = () => callFunction('regenerate-invite');

export const removeMember = (userId: string) => callFunction('remove-member', { userId });

/** Noted even if the reply is lost, so that someone who left is never told they were removed. */
export const leaveFamily = () => callFunction('leave-family').finally(() => noteMembership(false));
