import { useState, type ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { DesignPicker } from '@/components/issues/design-picker';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { PickerText } from '@/constants/strings/viewer';
import { Space } from '@/constants/theme';
import { useLargeText } from '@/hooks/use-large-text';

/** The design picker behind a button, where showing it would leave the page too small. */
export const DesignButton = ({ onPick, ...picker }: ComponentProps<typeof DesignPicker>) => {
  const [open, setOpen] = useState(false);
  const largeText = useLargeText();
  const opener = { icon: 'paper', label: PickerText.title, onPress: () => setOpen(true) } as const;
  return (
    <>
      {largeText ? (
        <IconButton {...opener} />
      ) : (
        <Button look="plain" {...opener} style={styles.button} />
      )}
      {open && (
        <Sheet title={PickerText.title} onClose={() => setOpen(false)}>
          <DesignPicker
            {...picker}
            onPick={(design) => {
              setOpen(false);
              onPick(design);
            }}
          />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  button: { marginHorizontal: Space.md },
});
