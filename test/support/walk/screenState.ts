import type { Page } from '@playwright/test';
import type { Rect } from '../../../src/domain/geometry/geometry';

export interface Control {
  readonly name: string;
  /** Equal for the controls of one kind, such as the rows of a list. */
  readonly kind: string;
  readonly isTextField: boolean;
  /** Null for a control that has to be scrolled into view. */
  readonly rect: Rect | null;
}

export interface ScreenState {
  /** The first segment of the route, which is empty for the library. */
  readonly route: string;
  readonly hasDialog: boolean;
  /** The enabled controls that pass a hit test at their centre, or lie outside their scroll view. */
  readonly controls: readonly Control[];
  /** The visible parts of the topmost dialog, or else of the pages, or else the window. */
  readonly areas: readonly Rect[];
}

/** Runs in the page, so it must not reference module scope. */
async function collectScreenState(revealedName: string | null): Promise<ScreenState> {
  const listElements = (selector: string) =>
    [...document.querySelectorAll<HTMLElement>(selector)].filter(
      (element) => element.checkVisibility() && !element.closest('[inert], [aria-hidden=true]'),
    );
  const getVisibleRect = (element: Element) => {
    const { left, top, right, bottom } = element.getBoundingClientRect();
    const [x, y] = [Math.max(left, 0), Math.max(top, 0)];
    return {
      x,
      y,
      width: Math.min(right, innerWidth) - x,
      height: Math.min(bottom, innerHeight) - y,
    };
  };
  const findDialog = () => listElements('dialog, [role=dialog]').at(-1);

  const isScrolledOut = (element: Element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    const [centerX, centerY] = [x + width / 2, y + height / 2];
    for (let view = element.parentElement; view; view = view.parentElement) {
      if (!/auto|scroll/.test(getComputedStyle(view).overflow)) continue;
      const { left, top, right, bottom } = view.getBoundingClientRect();
      return centerX < left || centerX > right || centerY < top || centerY > bottom;
    }
    return false;
  };

  // A sheet's controls move until it has finished opening.
  for (let frameCount = 0, previousTop; frameCount < 30; frameCount++) {
    await new Promise(requestAnimationFrame);
    const top = findDialog()?.getBoundingClientRect().top ?? 0;
    if (top === previousTop && top < innerHeight) break;
    previousTop = top;
  }

  const roles = ['button', 'link', 'radio', 'tab', 'checkbox', 'switch', 'slider', 'treeitem'];
  const getName = (element: Element) => (element.ariaLabel ?? element.textContent).slice(0, 60);
  const elements = listElements(
    ['input', 'textarea', 'form button', ...roles.map((role) => `[role=${role}]`)].join(),
  ).filter((element) => element.ariaDisabled !== 'true');
  elements
    .find((element) => getName(element) === revealedName && isScrolledOut(element))
    ?.scrollIntoView({ block: 'nearest', inline: 'nearest' });
  const controls = elements.flatMap((element) => {
    const rect = getVisibleRect(element);
    const target = document.elementFromPoint(rect.x + rect.width / 2, rect.y + rect.height / 2);
    const isHit = element.contains(target);
    if (!isHit && !isScrolledOut(element)) return [];
    const name = getName(element);
    const testId = element.dataset.testid?.replace('dialog-confirm', name);
    const sharedPart =
      /^(Details of|Expand|Collapse)|\d+ of \d+|\d+ (pages?|files?)| \d{4}$|\.pdf|Notebook|Notes on|MIT|OFL|BSD|Apache/.exec(
        name,
      )?.[0];
    const kind = (testId ?? sharedPart ?? name).replace(/\d+/g, '');
    return {
      name,
      kind,
      isTextField: element.matches('input, textarea'),
      rect: isHit ? rect : null,
    };
  });
  const dialog = findDialog();
  const areas = (dialog ? [dialog] : listElements('[data-testid^=page-]'))
    .map(getVisibleRect)
    .filter(({ width, height }) => width > 0 && height > 0);
  return {
    route: location.pathname.split('/')[1],
    hasDialog: dialog !== undefined,
    controls,
    areas: areas.length > 0 ? areas : [getVisibleRect(document.body)],
  };
}

/** First scrolls the control named `revealedName` into view. */
export function readScreenState(page: Page, revealedName: string | null = null) {
  return page.evaluate(collectScreenState, revealedName);
}

/** Reports the text of each error message and error screen as it appears, however briefly. */
export async function observeErrorMessages(page: Page, onMessage: (text: string) => void) {
  await page.exposeFunction('reportErrorMessage', onMessage);
  await page.addInitScript(() => {
    const reportedTexts = new WeakMap<Element, string>();
    new MutationObserver(() => {
      for (const element of document.querySelectorAll('[role=alert], [role=heading]')) {
        const text = element.textContent;
        const isError =
          element.role === 'alert' ||
          /^(Couldn’t|Can’t|Something went wrong|Nothing here|Your library needs)/.test(text);
        if (!isError || reportedTexts.get(element) === text) continue;
        reportedTexts.set(element, text);
        Reflect.get(
          window,
          'reportErrorMessage',
        )(element.role === 'alert' ? text : element.parentElement!.textContent);
      }
    }).observe(document, { subtree: true, childList: true, characterData: true });
  });
}
