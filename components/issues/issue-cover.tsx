import { memo, useMemo } from 'react';

import { FramedPage } from '@/components/page/framed-page';
import { useTurn } from '@/hooks/issues/use-turn';
import { typeset } from '@/lib/issues/typeset';
import type { DesignId, Edition } from '@/types/issues';

type Props = {
  edition?: Edition;
  design: DesignId;
  width: number;
  /** One of many: it lets the screen appear first, and then waits its turn to be drawn. */
  patient?: boolean;
};

/** An issue's real front page, small. Without an edition, a blank sheet of the same size. */
export const IssueCover = memo(({ edition, design, width, patient }: Props) => {
  const served = useTurn(patient ? edition : undefined);
  // A recycled list row must never show the cover of the issue that it held before.
  const shown = !patient ? edition : served?.weekStart === edition?.weekStart ? served : undefined;
  const page = useMemo(() => shown && typeset(shown, design).page(0), [shown, design]);
  return <FramedPage page={page} width={width} />;
});
IssueCover.displayName = 'IssueCover';
