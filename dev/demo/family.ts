import { writeWeeks } from '@/dev/backend/back-issues';
import type { Backend } from '@/dev/backend/instance';
import { createFamily, createPerson } from '@/dev/backend/people';
import { photoPair } from '@/dev/backend/photos';
import { query } from '@/dev/backend/sql';

import { DEMO_NAMES, DEMO_PAPER, DEMO_WEEKS, type DemoArticle } from './weeks';

export const DEMO_PASSWORD = 'front-page';

export const demoEmail = (name: string) => `${name.toLowerCase()}@example.com`;

const SET_DESIGNS = `
  update issues set design = ($2::design_id[])[coalesce(number, cardinality($2::design_id[]))]
  where family_id = $1`;

const withPhoto = async ({ picture, ...article }: DemoArticle) => ({
  ...article,
  photo: picture ? await photoPair(`assets/samples/${picture}.webp`) : undefined,
});

/** Gives a local backend the demo family, unless it already has any of their accounts. */
export const seedDemoFamily = async (backend: Backend) => {
  const emails = DEMO_NAMES.map(demoEmail);
  const existing = await query(backend, 'select from auth.users where email = any ($1)', [emails]);
  if (existing.length > 0) return;

  const weeks = await Promise.all(
    DEMO_WEEKS.map(({ articles }) => Promise.all(articles.map(withPhoto))),
  );
  const family = await createFamily(backend, {
    paperName: DEMO_PAPER,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    names: DEMO_NAMES,
    signUp: (name) => createPerson(backend, { email: demoEmail(name), password: DEMO_PASSWORD }),
  });
  const people = [family.editor, ...family.members];
  const authoredWeeks = weeks.map((articles) =>
    articles.map(({ by, event, ...article }) => ({
      ...article,
      author: people[DEMO_NAMES.indexOf(by)] ?? family.editor,
      event_category: event,
    })),
  );
  await writeWeeks(backend, family, authoredWeeks);
  await query(backend, SET_DESIGNS, [family.id, DEMO_WEEKS.map(({ design }) => design)]);
};
