// Ends the week on the local backend, for every family or for one:
// `npm run next-week -- Tanaka Times`.
import { moveFamilyOn, runCloseJob } from '@/dev/backend/clock';
import { startBackend } from '@/dev/backend/instance';
import { query } from '@/dev/backend/sql';

type Paper = { id: string; name: string; latest: number | null };

const PAPERS = `
  select id, paper_name as name, (select max(number) from issues where family_id = families.id) as latest
  from families order by paper_name`;

const comparable = (name: string) => name.normalize().trim().toLowerCase();

const main = async (wanted: string) => {
  const backend = await startBackend();
  const papers = await query<Paper>(backend, PAPERS);
  if (papers.length === 0) throw new Error('There is no local family yet. Run npm start first.');

  const chosen = papers.filter(({ name }) => !wanted || comparable(name) === comparable(wanted));
  if (chosen.length === 0) {
    const names = papers.map(({ name }) => name).join(', ');
    throw new Error(`No local paper is called "${wanted}". There is: ${names}.`);
  }

  for (const { id } of chosen) await moveFamilyOn(backend, id, 1);
  await runCloseJob(backend);

  const afterwards = await query<Paper>(backend, PAPERS);
  for (const { id, name, latest } of chosen) {
    const number = afterwards.find((paper) => paper.id === id)?.latest;
    const news = number === latest ? 'no articles, so no issue' : `No. ${number} is in the Archive`;
    console.log(`${name}: ${news}.`);
  }
  console.log('A new week has begun. Refresh the app to see it.');
};

main(process.argv.slice(2).join(' ')).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
