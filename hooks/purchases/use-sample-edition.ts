import { useMemo } from 'react';

import { useFamily } from '@/hooks/family/use-family';
import { useThisWeek } from '@/hooks/family/use-today';
import { sampleEdition } from '@/lib/purchases/sample-edition';

export const useSampleEdition = () => {
  const { paperName, timeZone } = useFamily().family;
  const thisWeek = useThisWeek();
  return useMemo(
    () => sampleEdition(paperName, timeZone, thisWeek),
    [paperName, timeZone, thisWeek],
  );
};
