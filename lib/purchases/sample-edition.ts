import { SampleText } from '@/constants/strings/samples';
import { daysAfter } from '@/lib/calendar';
import type { Article, EventCategory, Photo } from '@/types/articles';
import type { Day } from '@/types/calendar';
import type { Edition } from '@/types/issues';

type Sample = {
  id: keyof typeof SampleText;
  picture?: Omit<Photo, 'key'>;
  category?: EventCategory;
};

const SAMPLE_NUMBER = 12;
const SUNDAY = 6;

/** Newest first, one a day. */
const SAMPLES: Sample[] = [
  {
    id: 'cake',
    category: 'birthday',
    picture: { source: require('@/assets/samples/cake.webp'), width: 1200, height: 900 },
  },
  {
    id: 'relay',
    category: 'sportsday',
    picture: { source: require('@/assets/samples/relay.webp'), width: 1200, height: 800 },
  },
  {
    id: 'cat',
    picture: { source: require('@/assets/samples/cat.webp'), width: 1200, height: 1200 },
  },
  { id: 'tooth' },
  {
    id: 'picnic',
    picture: { source: require('@/assets/samples/picnic.webp'), width: 1200, height: 800 },
  },
];

const toArticle = ({ id, picture, category }: Sample, weekStart: Day, day: Day): Article => {
  const { author, headline, body } = SampleText[id];
  return {
    id,
    authorId: author,
    authorName: author,
    headline,
    body,
    photo: picture ? { key: `sample/${id}`, ...picture } : null,
    event: category ? { category, date: day, recorderId: author, recorderName: author } : null,
    weekStart,
    createdAt: `${day}T12:00:00.000Z`,
    writtenOn: day,
  };
};

/** A full week under a family's own nameplate, for showing what a design looks like. */
export const sampleEdition = (paperName: string, timeZone: string, weekStart: Day): Edition => ({
  paperName,
  timeZone,
  weekStart,
  number: SAMPLE_NUMBER,
  articles: SAMPLES.map((sample, age) =>
    toArticle(sample, weekStart, daysAfter(weekStart, SUNDAY - age)),
  ),
});
