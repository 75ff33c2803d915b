import type { EventCategory } from '@/types/articles';
import type { DesignId } from '@/types/issues';

export const DEMO_PAPER = 'The Alder Lane Post';

/** The editor first. */
export const DEMO_NAMES = ['Nora', 'Sam', 'Ivy', 'Theo'] as const;
type DemoName = (typeof DEMO_NAMES)[number];

export type DemoArticle = {
  by: DemoName;
  headline?: string;
  body: string;
  event?: EventCategory;
  /** A picture in assets/samples. */
  picture?: string;
};

/** Oldest first. The last is this week. */
export const DEMO_WEEKS: { design: DesignId; articles: DemoArticle[] }[] = [
  {
    design: 'formal',
    articles: [
      {
        by: 'Theo',
        body: 'I would like it printed that I tidied my room without being asked twice.',
      },
      {
        by: 'Sam',
        headline: 'Shed door fixed after two years',
        body: 'The job took eleven minutes. No further questions will be taken at this time.',
      },
      {
        by: 'Nora',
        headline: 'Last snow brings a new neighbour',
        picture: 'snowman',
        body: 'Welcome to our very first issue, Gran. Our top story stands in the front garden, wearing Sam’s good scarf. Ivy rolled the body, Theo chose the nose, and both have asked whether he may come in for cocoa.',
      },
    ],
  },
  {
    design: 'classroom',
    articles: [
      {
        by: 'Ivy',
        headline: 'Full marks in spelling',
        body: 'Twenty out of twenty, including “necessary”. One collar, two sleeves. Thank you for the trick, Gran.',
      },
      {
        by: 'Nora',
        body: 'Theo asked at dinner whether fish know that they are wet. Nobody has been able to think about anything else since.',
      },
      {
        by: 'Theo',
        headline: 'Tooth is very wobbly',
        body: 'It goes nearly all the way round now. I will show you on Sunday if it is still in.',
      },
      {
        by: 'Sam',
        event: 'outing',
        headline: 'Kite flies on the ninth attempt',
        picture: 'kite',
        body: 'After eight crashes and one conversation with a hedge, it went up and stayed up for most of an hour. Everyone had a turn on the string. We came home with red ears and ate a whole loaf as toast.',
      },
    ],
  },
  {
    design: 'formal',
    articles: [
      {
        by: 'Nora',
        headline: 'Sunflowers overtake Gran',
        picture: 'garden',
        body: 'A quiet week indoors and a busy one out. Everything from Gran’s envelope of seeds has come up, and the tallest now looks down on her hat. Theo waters them every morning, along with his boots, and takes all of the credit.',
      },
    ],
  },
  {
    design: 'formal',
    articles: [
      {
        by: 'Theo',
        headline: 'It came out!',
        body: 'In an apple. I can now drink through a straw with my teeth shut.',
      },
      { by: 'Sam', body: 'There is sand in the car, the bath and the butter. We regret nothing.' },
      {
        by: 'Nora',
        headline: 'Gran’s soup, nearly',
        body: 'I followed the card exactly and it was good, but it was not yours. We suspect an ingredient has been withheld. This paper will keep investigating.',
      },
      {
        by: 'Ivy',
        event: 'outing',
        headline: 'A whole day at the sea',
        picture: 'beach',
        body: 'We caught the early train and had the sand to ourselves. Our castle had three towers and held out against the tide until ten past three. Dad said the water was lovely, but he said it in a very high voice.',
      },
    ],
  },
  {
    design: 'formal',
    articles: [
      {
        by: 'Theo',
        body: 'When I am big I will live next door, so that I can still come home for tea.',
      },
      {
        by: 'Sam',
        headline: 'Lost: one left wellington',
        body: 'Green, size small, last seen near a puddle. Its owner hopped home and has no further information.',
      },
      {
        by: 'Ivy',
        headline: 'Biscuit claims the laundry',
        picture: 'cat',
        body: 'The clean washing cannot be put away until further notice. He looks too comfortable.',
      },
      {
        by: 'Nora',
        headline: 'Lunch moves outdoors',
        picture: 'picnic',
        body: 'The sun came out, so we took the sandwiches to the lake. The cat was not invited, and had a lovely time.',
      },
      {
        by: 'Sam',
        event: 'sportsday',
        headline: 'Red team takes the relay',
        picture: 'relay',
        body: 'Ivy took the baton in third place and passed it on in first. Her father cheered so hard that he has been whispering ever since.',
      },
      {
        by: 'Nora',
        event: 'birthday',
        headline: 'Ivy is seven, and tells everyone',
        picture: 'cake',
        body: 'She was up before the birds to check whether she had grown. The candles went out in one breath, and the wish is a secret, though she has asked where we would keep a goat.',
      },
    ],
  },
];
