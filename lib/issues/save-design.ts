import { Failure } from '@/lib/failure';
import { request } from '@/lib/request';
import type { DesignId } from '@/types/issues';

export const saveIssueDesign = async (issueId: string, design: DesignId) => {
  const saved = await request((client) =>
    client.from('issues').update({ design }).eq('id', issueId).select('id'),
  );
  // Row-level security hides the row once the issue has closed, or from anyone but the editor.
  if (saved.length === 0) throw new Failure('not_allowed');
};
