/** The invented week on sample pages. */
export const SampleText = {
  cake: {
    author: 'Maya',
    headline: 'Seven candles, one breath',
    body: 'Nora blew them all out in one go, then asked for them to be lit again so that Grandpa could watch on the phone.',
  },
  relay: {
    author: 'Sam',
    headline: 'Leo brings the baton home',
    body: 'Last at the handover, second at the line. He has slept in the medal twice.',
  },
  cat: {
    author: 'Nora',
    headline: 'Biscuit finds the sun',
    body: 'She did not move from breakfast until supper.',
  },
  tooth: {
    author: 'Leo',
    headline: 'Another tooth is out',
    body: 'It came out in an apple. I was very brave and only told the whole street.',
  },
  picnic: {
    author: 'Sam',
    headline: 'Lunch on the grass',
    body: 'We remembered everything but the forks.',
  },
};
