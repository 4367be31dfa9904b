import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}\n${node.failureSummary}`));
}

/** Polls, because text that is still fading in fails the contrast rule. */
export async function expectAccessible(page: Page): Promise<void> {
  await page.evaluate(axe.source);
  await expect.poll(() => findSeriousViolations(page)).toEqual([]);
}
