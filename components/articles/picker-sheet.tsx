import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { ComposerText } from '@/constants/strings/articles';

type Props = { title: string; onClose: () => void; children: ReactNode };

/** Holds one of iOS's pickers, which have no dialog of their own. */
export const PickerSheet = ({ title, onClose, children }: Props) => (
  <Sheet
    title={title}
    onClose={onClose}
    footer={<Button label={ComposerText.done} onPress={onClose} />}
  >
    {children}
  </Sheet>
);
