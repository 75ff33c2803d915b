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
  older: 'Load older issues',
};
