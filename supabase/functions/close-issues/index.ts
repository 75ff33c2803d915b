import { callDatabase } from '../_shared/database.ts';
import { removeDiscardedPhotos } from '../_shared/photos.ts';
import { Refusal } from '../_shared/refusal.ts';
import { serve } from '../_shared/serve.ts';

// Well inside a function's wall-clock limit. The next run takes whatever is left.
const TIME_BUDGET_MS = 90_000;

type Progress = { closed: number; more: boolean };

const closeDueIssues = async () => {
  const deadline = Date.now() + TIME_BUDGET_MS;
  const progress: Progress = { closed: 0, more: true };
  while (progress.more && Date.now() < deadline) {
    const batch = await callDatabase<Progress>('close_due_issues');
    progress.closed += batch.closed;
    progress.more = batch.more;
  }
  return progress;
};

serve(async (request) => {
  const secret = request.headers.get('x-schedule-secret');
  if (!secret || !(await callDatabase<boolean>('is_schedule_secret', { p_secret: secret }))) {
    throw new Refusal('not_allowed');
  }
  const progress = await closeDueIssues();
  await callDatabase('tidy_up');
  await removeDiscardedPhotos();
  return progress;
});
