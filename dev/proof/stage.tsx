// Runs in the browser: the app's own press, renderer and capture, with no backend behind them.
import { createRoot } from 'react-dom/client';
import type { ViewInstance } from 'react-native';

import { ExportStage } from '@/components/issues/sharing/export-stage';
import { capturePage } from '@/lib/issues/capture';
import type { Order } from '@/lib/issues/export';
import { setIssue, type PressOptions } from '@/press/set-issue';
import type { Edition } from '@/types/issues';

const root = createRoot(document.body.appendChild(document.createElement('div')));
let order: Order;
let drawings = 0;

const draw = (index: number) =>
  new Promise<ViewInstance>((onDrawn, reject) => {
    const onMissing = (what: string) =>
      reject(new Error(`A ${what} on page ${index + 1} can't be read.`));
    const drawing = { step: 'drawing', order, index, onDrawn, onMissing } as const;
    root.render(<ExportStage key={++drawings} drawing={drawing} />);
  });

const stage = {
  /** Returns the number of pages. */
  set: (edition: Edition, options: PressOptions, pixelWidth: number) => {
    order = { edition, issue: setIssue(edition, options), selection: 'all', pixelWidth };
    return order.issue.pageCount;
  },
  draw: async (index: number) => {
    await draw(index);
    return order.issue.page(index);
  },
  /** Draws a page and posts its PNG back to the server. */
  capture: async (index: number) => {
    const body = await capturePage(await draw(index), order.pixelWidth, 'png');
    await fetch('/capture', { method: 'POST', body });
  },
};

declare global {
  interface Window {
    stage: typeof stage;
  }
}
window.stage = stage;
