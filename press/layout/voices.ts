// The sizes and faces in which an article's text may be set on a page.
import type { Brief, Voice } from '@/press/layout/brief';
import { SHORT_TEXT, type Story } from '@/press/layout/story';
import { galleyOf } from '@/press/type/lines';
import { lengthOf } from '@/press/type/measure';

const QUOTE_STEP = 1.13;
const LARGEST_QUOTE = 200;
/** J and Q would hang into the line below. */
const DROP_CAP_START = /^[A-IK-PR-Z][a-z]/;
const DROP_CAP_LENGTH = 45;

const asQuote = ({ story, design }: Brief) => {
  const style = design.type.quote;
  const galley = style.face === story.body.face ? story.body : galleyOf(story.body.text, style);
  return { style, galley, initial: null };
};

/** Running text keeps to the page's size, unless a larger one fills its box much better. */
export const textVoices = (brief: Brief, size: number) => {
  const { story, design, lead, poster } = brief;
  const { body, aspect, print } = story;
  const style = design.type.body;
  const plain: Voice = { galley: body, style, size, initial: null, cost: 0 };
  const resized = (times: number, cost: number) => ({
    ...plain,
    size: Math.round(size * times),
    cost,
  });

  const voices = [plain, resized(1.15, lead || poster ? 0.1 : 0.9)];
  if (poster || (lead && aspect === 0)) voices.push(resized(1.32, 0.3));
  if (poster) voices.push(resized(0.9, 0.6), resized(0.78, 2.5), resized(0.66, 6));
  // A few words beside a photo can be a caption in display type.
  if (aspect > 0 && lengthOf(body) < SHORT_TEXT / (poster ? 1 : 2)) {
    const caption = asQuote(brief);
    const cost = poster && lengthOf(body) < SHORT_TEXT / 4 ? -1 : 1;
    voices.push({ ...resized(1.5, cost), ...caption });
    if (poster || lead) voices.push({ ...resized(2.1, cost * 1.2), ...caption });
  }

  const sized = voices.filter((voice) => voice.size >= print.body);
  const opening = body.rights[body.stops[0]! - 1]!;
  const wantsCap = lead && design.dropCap && !brief.centred;
  if (!wantsCap || opening < DROP_CAP_LENGTH || !DROP_CAP_START.test(body.text)) {
    return sized;
  }
  const parts = {
    initial: galleyOf(body.text[0]!, design.type.headline),
    galley: galleyOf(body.text.slice(1), style),
  };
  return [
    ...sized.map((voice) => (voice.style === style ? { ...voice, ...parts } : voice)),
    { ...plain, cost: 0.8 },
  ];
};

/** In body sizes: a single word wants to be twice as large, and a long note hardly larger. */
export const quoteScale = ({ body }: Story) => 1.1 + 7 / (lengthOf(body) + 6);

/** Display type looks loose at the spacing of text. */
const DISPLAY = { from: 64, leading: 1.16 };

/** A quote takes whatever size fills its box. `swell` is over 1 on a page with room to spare. */
export const quoteVoices = (brief: Brief, size: number, swell: number) => {
  const { story, lead } = brief;
  const quote = asQuote(brief);
  const display = { ...quote.style, leading: DISPLAY.leading };
  // The notice on an empty page must not shout down its own headline.
  const most = story.article ? Math.min(LARGEST_QUOTE, size * swell * (lead ? 3.2 : 2.3)) : size;
  const ideal = Math.min(most, size * swell * quoteScale(story));
  const voices: Voice[] = [];
  for (let next = size; next <= most; next = Math.round(next * QUOTE_STEP)) {
    const short = Math.max(0, 1 - next / ideal);
    const style = next < DISPLAY.from ? quote.style : display;
    voices.push({ ...quote, style, size: next, cost: short * short * (lead ? 16 : 8) });
  }
  return voices;
};
