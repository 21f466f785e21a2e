import type { Control, ScreenState } from './screenState';

/** How many presses ahead `leadsToUntried` looks. */
const MAX_SEARCH_DEPTH = 3;

export function getControlKey({ route }: ScreenState, { kind }: Control) {
  // The workspace shows either kind of document on both routes.
  return `/${route.replace('notebook', 'reader')} ${kind}`;
}

function listControlKeys(state: ScreenState) {
  return state.controls.map((control) => getControlKey(state, control));
}

/** Which controls the walk has seen and pressed, and which ones each press or gesture has revealed. */
export class Coverage {
  private readonly offerCounts = new Map<string, number>();
  private readonly pressCounts = new Map<string, number>();
  private readonly revealedKeysBySource = new Map<string, string[]>();
  private latestInput: { readonly key: string; readonly state: ScreenState } | null = null;

  /** Attributes the new controls of `state` to the latest input. */
  recordState(state: ScreenState) {
    const keys = new Set(listControlKeys(state));
    for (const key of keys) this.offerCounts.set(key, (this.offerCounts.get(key) ?? 0) + 1);
    if (this.latestInput?.state.route === state.route) {
      const previousKeys = new Set(listControlKeys(this.latestInput.state));
      this.revealedKeysBySource.set(this.latestInput.key, [...keys.difference(previousKeys)]);
    }
    this.latestInput = null;
  }

  /** `key` identifies a gesture or a control, and `state` is the one before it. */
  recordInput(key: string, state: ScreenState) {
    this.latestInput = { key, state };
  }

  recordPress(control: Control, state: ScreenState) {
    const key = getControlKey(state, control);
    this.pressCounts.set(key, this.getPressCount(key) + 1);
    this.recordInput(key, state);
  }

  /** An untried control outweighs every other, and more so if it is seldom on screen. */
  getWeight(key: string) {
    const pressCount = this.getPressCount(key);
    if (pressCount === 0) return 10 + 100 / (this.offerCounts.get(key) ?? 1);
    return this.leadsToUntried(key) ? 20 / Math.sqrt(pressCount) : 1 / pressCount ** 2;
  }

  leadsToUntried(sourceKey: string, depth = MAX_SEARCH_DEPTH): boolean {
    return (this.revealedKeysBySource.get(sourceKey) ?? []).some(
      (key) => this.getPressCount(key) === 0 || (depth > 1 && this.leadsToUntried(key, depth - 1)),
    );
  }

  /** One line per kind of control, with its number of presses. Those never pressed come first. */
  formatReport() {
    const lines = [...this.offerCounts.keys()]
      .sort()
      .sort(
        (first, second) =>
          Math.sign(this.getPressCount(first)) - Math.sign(this.getPressCount(second)),
      )
      .map((key) => `${this.getPressCount(key)} ${key}`);
    const summary = `Pressed ${this.pressCounts.size} of the ${this.offerCounts.size} kinds of control seen`;
    return [summary, ...lines, ''].join('\n');
  }

  private getPressCount(key: string) {
    return this.pressCounts.get(key) ?? 0;
  }
}
