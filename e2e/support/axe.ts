import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "playwright-core";

/** Breaches of WCAG 2.2 AA, axe's best practices and 7:1 contrast, one line for each element. */
export async function axeViolations(page: Page, excluded?: string): Promise<string[]> {
  const axe = new AxeBuilder({ page }).options({
    rules: { "color-contrast-enhanced": { enabled: true }, "target-size": { enabled: true } },
  });
  const { violations } = await (excluded ? axe.exclude(excluded) : axe).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}
