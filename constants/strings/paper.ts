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
