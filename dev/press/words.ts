// What generated weeks are written from.
export const SENTENCES = `We took the long way home and found a field full of sheep.
Leo lost a boot in the mud.
The cake sank in the middle, so we filled the hole with strawberries.
Nobody noticed.
Grandpa's tomatoes have come up at last, all eleven of them.
It rained from breakfast until bedtime.
Nora read a whole chapter by herself and wants everyone to know.
The cat has moved into the laundry basket.
We are told that this is permanent.
Swimming lessons start again on Wednesday afternoon.
I made pancakes and only two stuck to the pan!
Does anybody know where the blue umbrella went?
The school concert was loud, long and absolutely wonderful.
We saw a heron by the old railway bridge.
Maya's team won 3-1, and she scored the second goal.
Thank you for the parcel.
The jumpers fit, with room to grow.
After a great deal of discussion, the new fish is called Captain.
It snowed for ten minutes and we were outside for all of them.
Dad has repaired the gate, which now opens the other way.
There were fourteen children, two dogs and one very tired magician.
We miss you.
Our neighbour lent us a telescope, and we looked at the moon until it went behind the chimney.
Homework: finished. Bedroom: no comment.`.split('\n');

export const WORDS = ['Hello!', 'Snow!', 'Home.', 'Yes', 'Congratulations!', 'Done'];

export const HEADLINES = `Snow!
We won
First tooth
A new arrival
Pancake Tuesday
Seven candles, one breath
The great umbrella mystery
Biscuit finds the sun
News from the vegetable patch
Unbelievable scenes
Our longest walk so far this year
Everything you missed at Friday's party!
Back from the seaside
Leo learns to ride a bike`.split('\n');

export const NAMES = ['Maya', 'Sam', 'Nora', 'Leo', 'Grandma Jo', 'Aunt Christabel'];

export const PAPERS = [
  'The Alder Lane Post',
  'Okafor Times',
  'Us',
  'The Weekly Hubbub and Gazette',
];

/** Text that is valid, and hard to set. */
export const AWKWARD = {
  papers: [
    'W'.repeat(30),
    'i',
    '田中家の週刊新聞',
    'أخبار العائلة',
    '🏡'.repeat(30),
    'Novinky Dvořákových',
  ],
  names: ['W'.repeat(20), 'さくら', 'ليلى', 'Оля', 'Nguyễn Thị Hồng', '🐯'.repeat(20)],
  headlines: [
    'W'.repeat(40),
    '🎂 Party! 👨‍👩‍👧‍👦',
    '運動会でリレーに出ました',
    'יום הולדת שמח',
    '<b>Tom & Jo</b>',
    'Donaudampfschifffahrt',
  ],
  passages: [
    '今日は公園でお弁当を食べました。「また来ようね！」と約束しました。',
    'ذهبنا إلى الشاطئ صباح السبت وصنعنا قلعة كبيرة من الرمل. ',
    'אכלנו עוגה בגינה עם סבא וסבתא. ',
    'Мы испекли большой пирог с яблоками. ',
    'Σήμερα πήγαμε όλοι μαζί στη θάλασσα. ',
    '오늘은 할머니 댁에 다녀왔어요. ',
    'आज हम सब मिलकर बाज़ार गए। ',
    'இன்று நாங்கள் கடற்கரைக்குச் சென்றோம். ',
    'วันนี้เราไปเที่ยวทะเลกันทั้งครอบครัว',
    'Hôm nay cả nhà đi dạo quanh hồ. ',
    'Quelle journée ! On recommence ? ',
    'So good 😍😍 🇯🇵 👍🏽 1️⃣ ❤️ ',
    '🎉🎈🎂 Hooray ',
    'W',
    'https://example.com/recipes/plum-dumplings?serves=12&units=metric ',
    'eggs\nmilk\n\n\n\nmore eggs\n',
    'a\n',
    'Two  spaces,\ta tab\r\nand </svg> {{name}} %s. ',
  ],
};
