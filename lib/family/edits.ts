import { Failure } from '@/lib/failure';
import { request } from '@/lib/request';
import { tidy } from '@/lib/text';
import type { TablesUpdate } from '@/types/database.generated';
import type { DesignId } from '@/types/issues';

const updateFamily = async (familyId: string, columns: TablesUpdate<'families'>) => {
  const changed = await request((client) =>
    client.from('families').update(columns).eq('id', familyId).select('id'),
  );
  // Row-level security refuses by matching no row.
  if (changed.length === 0) throw new Failure('not_editor');
};

export const renamePaper = (familyId: string, name: string) =>
  updateFamily(familyId, { paper_name: tidy(name) });

export const setDefaultDesign = (familyId: string, design: DesignId) =>
  updateFamily(familyId, { default_design: design });

export const renameSelf = (userId: string, name: string) =>
  request((client) =>
    client
      .from('users')
      .update({ display_name: tidy(name) })
      .eq('id', userId),
  );
