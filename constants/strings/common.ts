export const CommonText = {
  appName: 'Homefold',
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  save: 'Save',
  retry: 'Retry',
  loading: 'Loading',
  tabs: { index: 'Home', archive: 'Archive', settings: 'Settings' },
  counter: (length: number, limit: number) => `${length} / ${limit}`,
  tooLong: (over: number, limit: number) =>
    `${over} ${over === 1 ? 'character' : 'characters'} too long. The limit is ${limit}.`,
  offline: {
    label: 'Offline',
    notice: 'You can still read and write. New articles go out when you reconnect.',
    title: "You're offline",
    body: "This isn't saved on this device yet. It will appear when you reconnect.",
  },
  failedTitle: "That didn't arrive",
  notFound: {
    title: 'No such page',
    body: "That link doesn't lead anywhere in Homefold.",
    action: 'Go to Home',
  },
  missingSettings: {
    title: 'Homefold is not connected yet',
    body: 'This build was made without its server settings. Put both of these in .env, then build it again.',
    names: ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_SUPABASE_ANON_KEY'],
  },
};
