import { useState } from 'react';

import { PlanSheet } from '@/components/purchases/plan-sheet';
import { Notice } from '@/components/ui/notice';
import { InviteText } from '@/constants/strings/family';
import { useFamily } from '@/hooks/family/use-family';

const { label, offer, atMost } = InviteText.full;

/** Tells the editor that the code will be refused, and offers the plan if that would help. */
export const FullFamilyNotice = () => {
  const { members, memberLimit, planActive } = useFamily().family;
  const [offering, setOffering] = useState(false);
  const close = () => setOffering(false);
  const isFull = members.length >= memberLimit;

  return (
    <>
      {isFull && planActive && <Notice label={label} message={atMost} />}
      {isFull && !planActive && (
        <Notice label={label} message={offer} onPress={() => setOffering(true)} />
      )}
      {offering && <PlanSheet onClose={close} onOwned={close} />}
    </>
  );
};
