import { useState } from 'react';

import { DesignPicker } from '@/components/issues/design-picker';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toasts';
import { Type } from '@/components/ui/type';
import { SettingsText } from '@/constants/strings/settings';
import { DesignText } from '@/constants/strings/viewer';
import { useFamily } from '@/hooks/family/use-family';
import { useFamilyChange } from '@/hooks/family/use-family-change';
import { useThisWeek } from '@/hooks/family/use-today';
import { useWeek } from '@/hooks/issues/use-week';
import { useSampleEdition } from '@/hooks/purchases/use-sample-edition';
import { messageOf } from '@/lib/failure';
import { setDefaultDesign } from '@/lib/family/edits';
import type { DesignId } from '@/types/issues';

const { label, note, done } = SettingsText.design;

const DesignSheet = ({ onClose }: { onClose: () => void }) => {
  const { family } = useFamily();
  const { edition } = useWeek(useThisWeek());
  const sample = useSampleEdition();
  const change = useFamilyChange((design: DesignId) => setDefaultDesign(family.id, design), {
    altersWeeks: true,
  });

  const pick = (design: DesignId) => {
    if (change.isPending) return;
    const onSuccess = () => {
      onClose();
      showToast(done(DesignText[design].name));
    };
    change.mutate(design, { onSuccess });
  };

  return (
    <Sheet title={label} onClose={onClose}>
      <Type tone="secondary">{note}</Type>
      <DesignPicker
        edition={edition?.articles.length ? edition : sample}
        value={change.isPending ? change.variables : family.defaultDesign}
        onPick={pick}
      />
      <ErrorText message={change.error && messageOf(change.error)} />
    </Sheet>
  );
};

export const DesignRow = () => {
  const { family, isEditor } = useFamily();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        label={label}
        detail={DesignText[family.defaultDesign].name}
        onPress={isEditor ? () => setOpen(true) : undefined}
      />
      {open && <DesignSheet onClose={() => setOpen(false)} />}
    </>
  );
};
