import { View } from 'react-native';

import { Row } from '@/components/ui/row';
import { ShareText } from '@/constants/strings/viewer';
import type { Selection } from '@/lib/issues/export';

type Props = { index: number; pageCount: number; onSelect: (selection: Selection) => void };

export const ShareOptions = ({ index, pageCount, onSelect }: Props) => (
  <View>
    <Row
      icon="picture"
      label={ShareText.thisPage.label}
      detail={ShareText.thisPage.detail(index + 1, pageCount)}
      onPress={() => onSelect(index)}
    />
    {pageCount > 1 && (
      <Row
        icon="copy"
        label={ShareText.allPages.label(pageCount)}
        detail={ShareText.allPages.detail}
        onPress={() => onSelect('all')}
      />
    )}
    <Row icon="document" {...ShareText.pdf} onPress={() => onSelect('pdf')} />
  </View>
);
