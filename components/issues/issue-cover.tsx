import { useMemo } from 'react';

import { FramedPage } from '@/components/page/framed-page';
import { typeset } from '@/lib/issues/typeset';
import type { DesignId, Edition } from '@/types/issues';

type Props = { edition?: Edition; design: DesignId; width: number };

/** An issue's real front page, small. Without an edition, a blank sheet of the same size. */
export const IssueCover = ({ edition, design, width }: Props) => {
  const page = useMemo(() => edition && typeset(edition, design).page(0), [edition, design]);
  return <FramedPage page={page} width={width} />;
};
