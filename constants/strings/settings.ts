export const SettingsText = {
  title: 'Settings',
  offline: 'Changes to these settings need a connection.',
  paper: 'The paper',
  you: 'Your account',
  rename: {
    paperName: {
      title: 'Rename paper',
      note: 'Back issues take the new name too.',
      done: 'The paper is renamed.',
    },
    displayName: {
      title: 'Change your name',
      note: 'It is printed with all your articles.',
      done: 'Your name is changed.',
    },
  },
  design: {
    label: 'Default design',
    note: "Each new week starts in this design, and this week's issue changes to it now.",
    done: (design: string) => `The default design is now ${design}.`,
  },
  closing: {
    label: 'The week closes',
    value: (city?: string) => (city ? `Sunday at midnight, ${city} time` : 'Sunday at midnight'),
  },
  version: (version: string) => `Homefold ${version}`,
};
