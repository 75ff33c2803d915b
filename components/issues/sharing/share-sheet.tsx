import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { PigeonLost } from '@/components/drawings/pigeon-lost';
import { ShareProgress } from '@/components/issues/sharing/share-progress';
import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/row';
import { Scene } from '@/components/ui/scene';
import { Sheet } from '@/components/ui/sheet';
import { Type } from '@/components/ui/type';
import { CommonText } from '@/constants/strings/common';
import { ShareText } from '@/constants/strings/viewer';
import type { Parcel, Ready, Sharing, Stopped } from '@/hooks/issues/use-sharing';
import type { Order } from '@/lib/issues/export';

type Props = {
  sharing: Sharing | null;
  onSend: (ready: Ready, parcel: Parcel) => void;
  onRetry: (order: Order) => void;
  onClose: () => void;
  /** The choices, which show until there is an order. */
  children: ReactNode;
};

type Contents = Omit<ComponentProps<typeof Sheet>, 'onClose'>;

const nameOf = ({ first, files }: Parcel) => ShareText.part(first + 1, first + files.length);

const preparing = (sharing: Sharing, { onClose }: Props): Contents => ({
  title: ShareText.preparing,
  children: <ShareProgress sharing={sharing} />,
  footer: <Button look="outline" label={CommonText.cancel} onPress={onClose} />,
});

const awaitingTap = (ready: Ready, { onSend }: Props): Contents => ({
  title: ShareText.ready,
  children: <ShareProgress sharing={ready} />,
  footer: (
    <Button icon="share" label={ShareText.share} onPress={() => onSend(ready, ready.parcels[0]!)} />
  ),
});

const inParts = (ready: Ready, { onSend, onClose }: Props): Contents => {
  const next = ready.parcels.find(({ offered }) => !offered);
  return {
    title: ShareText.ready,
    children: (
      <>
        <Type tone="secondary">{ShareText.inParts}</Type>
        <View>
          {ready.parcels.map((parcel) => (
            <Row
              key={parcel.first}
              icon={parcel.offered ? 'check' : 'picture'}
              label={nameOf(parcel)}
              detail={parcel.offered ? ShareText.again : ShareText.waiting}
              onPress={() => onSend(ready, parcel)}
            />
          ))}
        </View>
      </>
    ),
    footer: next ? (
      <Button
        icon="share"
        label={ShareText.sharePart(nameOf(next))}
        onPress={() => onSend(ready, next)}
      />
    ) : (
      <Button label={ShareText.done} onPress={onClose} />
    ),
  };
};

const stopped = ({ order, problem }: Stopped, { onRetry }: Props): Contents => ({
  title: ShareText.stopped,
  children: (
    <View role="alert">
      <Scene drawing={PigeonLost} {...ShareText.problem[problem]} />
    </View>
  ),
  footer: <Button icon="again" label={CommonText.retry} onPress={() => onRetry(order)} />,
});

const contentsOf = (props: Props): Contents => {
  const { sharing, children } = props;
  if (!sharing) return { title: ShareText.title, children };
  if (sharing.step === 'stopped') return stopped(sharing, props);
  if (sharing.step !== 'ready') return preparing(sharing, props);
  return sharing.parcels.length === 1 ? awaitingTap(sharing, props) : inParts(sharing, props);
};

/** One sheet for every step, because iOS cannot close one and open another at the same moment. */
export const ShareSheet = (props: Props) => (
  <Sheet onClose={props.onClose} {...contentsOf(props)} />
);
