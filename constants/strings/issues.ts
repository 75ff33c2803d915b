export const HomeText = {
  closesSunday: 'Closes Sunday',
  closesTonight: 'Closes tonight',
  send: 'Send article',
  everyone: "See everyone's articles",
  thisIssue: "This week's issue",
  openIssue: "Open this week's issue",
  writerCount: (count: number) => `${count} ${count === 1 ? 'writer' : 'writers'}`,
  empty: {
    title: 'No articles yet this week',
    body: 'One photo or one line is enough to make the front page.',
  },
  ready: {
    label: 'Off the press',
    message: (number: number) => `No. ${number} is ready to send`,
  },
};

export const ArchiveText = {
  title: 'Archive',
  ready: 'Ready to send',
  empty: {
    title: 'No back issues yet',
    body: "Each week's paper closes on Sunday night, gets its number and is kept here.",
  },
};

export const ReminderText = {
  title: 'Reminders',
  write: {
    label: 'Sunday afternoon',
    hint: 'To write before the paper closes',
    title: 'The paper closes tonight',
    body: 'There is still room for a photo or a line from your week.',
  },
  send: {
    label: 'Monday morning',
    hint: 'To send the finished issue',
    title: 'A new week begins',
    body: "It's a good moment to send last week's paper.",
  },
  denied:
    'Notifications are off for Homefold. Allow them in your phone’s settings, then try again.',
  openSettings: 'Open settings',
};
