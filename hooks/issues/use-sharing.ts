import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import type { ViewInstance } from 'react-native';

import type { PagePart } from '@/hooks/issues/use-page-ready';
import { capturePage } from '@/lib/issues/capture';
import { exportFiles, type Order } from '@/lib/issues/export';
import { FILES_PER_SHARE, handOver } from '@/lib/issues/hand-over';
import type { SharedFile } from '@/types/sharing';

/** As many files as one share can take. `first` is the place of the first of them in the order. */
export type Parcel = { first: number; files: SharedFile[]; offered: boolean };

/** While this lasts, the page at `index` must be mounted and its view passed to `onDrawn`. */
export type Drawing = {
  step: 'drawing';
  order: Order;
  index: number;
  onDrawn: (view: ViewInstance) => void;
  onMissing: (part: PagePart) => void;
};
/** `handing` is a lone parcel that is with the system's share sheet. */
export type Ready = { step: 'handing' | 'ready'; order: Order; parcels: Parcel[] };
export type Stopped = { step: 'stopped'; order: Order; problem: PagePart | 'device' };
export type Sharing = Drawing | Ready | Stopped;

class MissingPart extends Error {
  constructor(readonly part: PagePart) {
    super(`A ${part} on the page did not load.`);
  }
}

const parcelsOf = (files: SharedFile[]): Parcel[] =>
  Array.from({ length: Math.ceil(files.length / FILES_PER_SHARE) }, (_, place) => {
    const first = place * FILES_PER_SHARE;
    return { first, files: files.slice(first, first + FILES_PER_SHARE), offered: false };
  });

/** Takes an order from drawing its pages to the system's share sheet. */
export const useSharing = (onFinished: (downloaded: boolean) => void) => {
  const [sharing, setSharing] = useState<Sharing | null>(null);
  // Work for any other order has been cancelled, and must change nothing when it ends.
  const current = useRef<Order | null>(null);
  const sheetIsOpen = useRef(false);

  const cancel = useCallback(() => {
    current.current = null;
    setSharing(null);
  }, []);
  useFocusEffect(useCallback(() => cancel, [cancel]));

  const advance = (next: Sharing) => {
    if (next.order === current.current) setSharing(next);
  };

  const stop = (order: Order, error: unknown) =>
    advance({
      step: 'stopped',
      order,
      problem: error instanceof MissingPart ? error.part : 'device',
    });

  const send = async ({ order, parcels }: Ready, parcel: Parcel) => {
    if (order !== current.current || sheetIsOpen.current) return;
    sheetIsOpen.current = true;
    try {
      const result = await handOver(parcel.files);
      if (parcels.length === 1 && result !== 'needsTap') {
        cancel();
        return onFinished(result === 'downloaded');
      }
      const offered = parcel.offered || result === 'offered' || result === 'downloaded';
      const marked = parcels.map((each) => (each === parcel ? { ...each, offered } : each));
      advance({ step: 'ready', order, parcels: marked });
    } catch (error) {
      stop(order, error);
    } finally {
      sheetIsOpen.current = false;
    }
  };

  const draw = (order: Order, index: number) =>
    new Promise<ViewInstance>((onDrawn, reject) =>
      advance({
        step: 'drawing',
        order,
        index,
        onDrawn,
        onMissing: (part) => reject(new MissingPart(part)),
      }),
    );

  const start = async (wanted: Order) => {
    const order = (current.current = { ...wanted });
    try {
      const files = await exportFiles(order, async (index, format) =>
        capturePage(await draw(order, index), order.pixelWidth, format),
      );
      const parcels = parcelsOf(files);
      const ready: Ready = { step: parcels.length === 1 ? 'handing' : 'ready', order, parcels };
      advance(ready);
      if (ready.step === 'handing') await send(ready, parcels[0]!);
    } catch (error) {
      stop(order, error);
    }
  };

  return { sharing, start, send, cancel };
};
