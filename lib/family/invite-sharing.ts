import { createURL } from 'expo-linking';
import { Share } from 'react-native';

/** `homefold://join/CODE` from a phone, and the site's own address from a browser. */
export const inviteLink = (code: string) => createURL(`join/${code}`);

/** Offers a message to the system's share sheet. False where there is none, as in some browsers. */
export const shareMessage = (message: string) =>
  Share.share({ message }).then(
    () => true,
    (error: Error) => error.name === 'AbortError',
  );
