import { useMutation } from '@tanstack/react-query';

import { refreshFamily } from '@/hooks/family/use-family';
import { queryClient } from '@/hooks/query-client';
import { WEEKS_KEY } from '@/hooks/issues/use-week';
import { Feel } from '@/lib/haptics';

type Options = {
  /** The change shows on pages too, as a byline or a design does. */
  altersWeeks?: boolean;
  onDone?: () => void;
};

/** A change to the family on the server. It is pending until the screens have the result. */
export const useFamilyChange = <Input = void>(
  change: (input: Input) => Promise<unknown>,
  { altersWeeks, onDone }: Options = {},
) =>
  useMutation({
    mutationFn: change,
    onSuccess: async () => {
      if (altersWeeks) void queryClient.invalidateQueries({ queryKey: WEEKS_KEY });
      await refreshFamily();
      Feel.finished();
      onDone?.();
    },
    onError: () => {
      Feel.refused();
      // A lost reply may hide a change that was made, and a refusal often means the screen is stale.
      void refreshFamily();
    },
  });
