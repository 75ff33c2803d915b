import type { EventCategory } from '@/types/articles';

/** Words that are printed on the newspaper's pages, and that screens share with them. */
export const PaperText = {
  category: {
    birthday: 'Birthday',
    sportsday: 'Sports day',
    outing: 'Outing',
    other: 'Other',
  } satisfies Record<EventCategory, string>,
  formerMember: 'a former member',
  earlyEdition: 'Early edition',
  issueNumber: (number: number) => `No. ${number}`,
  articleCount: (count: number) => `${count} ${count === 1 ? 'article' : 'articles'}`,
  pageOf: (page: number, pages: number) => `Page ${page} of ${pages}`,
  numberSign: 'No.',
  by: (name: string) => `By ${name}`,
  reporter: (name: string) => `Reporter: ${name}`,
  recordedBy: 'Recorded by',
  /** "Ken, Yumi and Hana" */
  names: (names: string[]) =>
    names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`,
  allOfUs: 'all of us',
  writtenBy: (names: string) => `Written this week by ${names}`,
  reportedBy: (names: string) => `Reported by ${names}`,
  keptBy: (names: string) => `Pictures and words by ${names}`,
  pinnedBy: (names: string) => `Pinned up by ${names}`,
  withLove: (names: string) => `With love from ${names}`,
  greetings: (names: string) => `Greetings from ${names}`,
  alsoThisWeek: 'Also this week',
  newsletter: {
    spring: 'Spring newsletter',
    summer: 'Summer newsletter',
    autumn: 'Autumn newsletter',
    winter: 'Winter newsletter',
  },
  empty: { headline: 'No articles', body: 'A quiet week. We are thinking of you all the same.' },
};

/** For articles sent without a headline. An article's id picks one, so the order must not change. */
export const StandingHeadlines = {
  event: {
    birthday: ['Many happy returns', 'A birthday in the family', 'Birthday news'],
    sportsday: ['Sports day report', 'News from sports day', 'From the sports desk'],
    outing: ['A family day out', 'Out and about', 'Notes from a day out'],
    other: ['For the record', 'One for the diary', 'A day to remember'],
  } satisfies Record<EventCategory, string[]>,
  status: (name: string) => [`A word from ${name}`, `News from ${name}`, `A note from ${name}`],
};
