import type { Page } from "playwright-core";

/** Runs in the page. A text is cut off if it leaves its screen, or any box that hides overflow. */
function findLayoutFaults(): string[] {
  const MIN_TARGET = 63.5;
  const shown = (selector: string): HTMLElement[] =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter((item) => item.checkVisibility());
  const faults: string[] = [];

  for (const control of shown("[role=button], [role=radio], input")) {
    const { width, height } = control.getBoundingClientRect();
    if (!control.ariaLabel) faults.push("a control has no label");
    if (Math.min(width, height) < MIN_TARGET) faults.push(`${control.ariaLabel} is too small`);
  }

  for (const text of shown("[role=main] :not(svg *)")) {
    const words = text.firstChild;
    if (!(words instanceof Text) || !/\p{L}|\d/u.test(words.data)) continue;
    const { left, right, top, bottom } = text.getBoundingClientRect();
    let isScrolled = false;
    for (let box = text.parentElement; box; box = box.parentElement) {
      const edge = box.getBoundingClientRect();
      const { overflowY } = getComputedStyle(box);
      isScrolled ||= overflowY === "auto" || overflowY === "scroll";
      const leavesSide = left < edge.left - 1 || right > edge.right + 1;
      const leavesEnd = !isScrolled && (top < edge.top - 1 || bottom > edge.bottom + 1);
      if (edge.width === 0 || !(leavesSide || leavesEnd)) continue;
      faults.push(`"${words.data}" is cut off`);
      break;
    }
  }
  return faults;
}

/** Controls without a label or under 64 by 64, and text that does not fit. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(findLayoutFaults);
}
