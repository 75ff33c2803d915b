import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Fails on any serious or critical finding on the screen as it stands. */
export const expectAccessible = async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const findings = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
  expect(findings).toEqual([]);
};
