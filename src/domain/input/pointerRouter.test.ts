import { describe, expect, it } from 'vitest';
import type { PointerSample } from './pointerEvent';
import { createPointerRouter, routePointerSample, type RoutingOptions } from './pointerRouter';

const POINTERS = {
  stylus: { pointerId: 0, pointerType: 'stylus' },
  eraser: { pointerId: 0, pointerType: 'stylus', isErasing: true },
  finger: { pointerId: 1, pointerType: 'touch' },
  secondFinger: { pointerId: 2, pointerType: 'touch' },
  mouse: { pointerId: 3, pointerType: 'mouse' },
} as const;

type Step = [
  pointer: keyof typeof POINTERS,
  phase: PointerSample['phase'],
  x: number,
  timeMs: number,
  y?: number,
];

const FINGER_WRITES = { toolInput: 'ink', canFingerUseTool: true, isOnTarget: false } as const;
const STYLUS_WRITES = { ...FINGER_WRITES, canFingerUseTool: false };
const READING = { ...FINGER_WRITES, toolInput: 'none' } as const;

function routeSteps(options: RoutingOptions, ...steps: Step[]) {
  const router = createPointerRouter();
  return steps.flatMap(([pointer, phase, x, timeMs, y = 0]) =>
    routePointerSample(
      router,
      { ...POINTERS[pointer], phase, x, y, pressure: 0.5, timeMs },
      options,
    ),
  );
}

function describeSteps(options: RoutingOptions, ...steps: Step[]) {
  return routeSteps(options, ...steps)
    .filter(({ type }) => type !== 'stylusDetected' && type !== 'beginNavigation')
    .map((action) =>
      action.type === 'capture'
        ? `${action.kind} ${action.sample.phase} ${action.sample.x}`
        : action.type,
    );
}

describe('without a stylus', () => {
  it('cancels the stroke and pinches at a second finger’s down sample', () => {
    const actions = routeSteps(
      FINGER_WRITES,
      ['finger', 'down', 0, 0],
      ['secondFinger', 'down', 100, 40],
      ['secondFinger', 'move', 200, 60],
    );
    expect(actions[1]).toMatchObject({ kind: 'ink', sample: { phase: 'cancel' } });
    expect(actions.at(-1)).toEqual({
      type: 'moveView',
      from: { x: 50, y: 0 },
      to: { x: 100, y: 0 },
      scale: 2,
    });
  });

  it('ignores a second finger once the stroke exceeds the time and distance thresholds', () => {
    expect(
      describeSteps(
        FINGER_WRITES,
        ['finger', 'down', 0, 0],
        ['finger', 'move', 90, 400],
        ['secondFinger', 'down', 300, 500],
        ['finger', 'up', 95, 600],
      ),
    ).toEqual(['ink down 0', 'ink move 90', 'ink up 95']);
  });

  it('reports a two-finger tap', () => {
    const actions = routeSteps(
      FINGER_WRITES,
      ['finger', 'down', 0, 0],
      ['secondFinger', 'down', 60, 20],
      ['finger', 'up', 0, 90],
      ['secondFinger', 'up', 60, 100],
    );
    expect(actions.at(-1)).toEqual({ type: 'multiFingerTap', fingerCount: 2 });
  });
});

describe('with a stylus', () => {
  it('ignores touches before, during and just after a stroke', () => {
    expect(
      describeSteps(
        STYLUS_WRITES,
        ['finger', 'down', 300, 0],
        ['finger', 'move', 310, 50],
        ['finger', 'hold', 300, 0],
        ['stylus', 'down', 10, 1000],
        ['finger', 'move', 400, 1010],
        ['secondFinger', 'down', 500, 1020],
        ['finger', 'cancel', 400, 1025],
        ['stylus', 'move', 20, 1030],
        ['stylus', 'up', 30, 1040],
        ['secondFinger', 'move', 600, 1050],
        ['finger', 'down', 300, 1200],
        ['finger', 'move', 500, 2000],
      ),
    ).toEqual(['ink down 10', 'ink move 20', 'ink up 30']);
  });

  it('reverts the pan of a palm that moved just before stylus-down', () => {
    expect(
      describeSteps(
        STYLUS_WRITES,
        ['finger', 'down', 300, 0],
        ['finger', 'move', 340, 50],
        ['stylus', 'down', 10, 100],
      ),
    ).toEqual(['moveView', 'revertNavigation', 'ink down 10']);
  });

  it('cancels the stroke of a palm when the stylus is first detected', () => {
    expect(
      describeSteps(FINGER_WRITES, ['finger', 'down', 300, 0], ['stylus', 'down', 10, 900]),
    ).toEqual(['ink down 300', 'ink cancel 300', 'ink down 10']);
  });

  it('finishes a stroke that the system cancels', () => {
    expect(
      describeSteps(STYLUS_WRITES, ['stylus', 'down', 10, 0], ['stylus', 'cancel', 0, 50]),
    ).toEqual(['ink down 10', 'ink up 10']);
  });

  it('pans and flings with one finger', () => {
    const actions = routeSteps(
      STYLUS_WRITES,
      ['finger', 'down', 0, 0],
      ['finger', 'move', 50, 25],
      ['finger', 'move', 100, 50],
      ['finger', 'up', 100, 60],
    );
    expect(actions.at(-1)).toEqual({ type: 'fling', velocity: { x: 2000, y: 0 } });
  });
});

describe('a touch that the system cancels', () => {
  it.each([
    ['cancel', 'up'],
    ['up', 'cancel'],
  ] as const)('produces no tap: %s, then %s', (firstPhase, secondPhase) => {
    expect(
      describeSteps(
        STYLUS_WRITES,
        ['finger', 'down', 0, 0],
        ['secondFinger', 'down', 60, 20],
        ['finger', firstPhase, 0, 90],
        ['secondFinger', secondPhase, 60, 100],
      ),
    ).toEqual([]);
  });

  it('reverts its pan', () => {
    expect(
      describeSteps(
        STYLUS_WRITES,
        ['finger', 'down', 0, 0],
        ['finger', 'move', 200, 900],
        ['finger', 'cancel', 200, 910],
      ),
    ).toEqual(['moveView', 'revertNavigation']);
  });

  it('discards its ink', () => {
    expect(
      describeSteps(
        FINGER_WRITES,
        ['finger', 'down', 0, 0],
        ['finger', 'move', 200, 900],
        ['finger', 'cancel', 200, 910],
      ),
    ).toEqual(['ink down 0', 'ink move 200', 'ink cancel 200']);
  });
});

describe('on the scrubber', () => {
  it.each([
    ['stylus', STYLUS_WRITES, 0, 50, 'ink up 0'],
    ['stylus', READING, 0, 50, 'scrub up 0'],
    ['finger', STYLUS_WRITES, 50, 0, 'scrub up 50'],
    ['finger', FINGER_WRITES, 5, 50, 'scrub up 5'],
    ['mouse', FINGER_WRITES, -50, 20, 'ink up -50'],
    ['finger', FINGER_WRITES, 0, 0, 'ink cancel 0'],
  ] as const)(
    'a %s with %j that moves to %i, %i ends as "%s"',
    (pointer, options, x, y, expected) => {
      const actions = describeSteps(
        { ...options, isOnScrubber: true },
        [pointer, 'down', 0, 0],
        [pointer, 'move', x, 50, y],
        [pointer, 'up', x, 100, y],
      );
      expect(actions.at(-1)).toBe(expected);
      expect(actions.filter((action) => action.includes(' up ')).length).toBeLessThan(2);
    },
  );

  it('cancels the drag of a palm at stylus-down', () => {
    expect(
      describeSteps(
        { ...STYLUS_WRITES, isOnScrubber: true },
        ['finger', 'down', 0, 0],
        ['stylus', 'down', 10, 100],
      ),
    ).toEqual(['scrub down 0', 'scrub cancel 0', 'ink down 10']);
  });
});

describe('in reading mode', () => {
  it('captures a long press and its later moves', () => {
    expect(
      describeSteps(
        READING,
        ['finger', 'down', 5, 0],
        ['finger', 'hold', 5, 0],
        ['finger', 'move', 80, 600],
      ),
    ).toEqual(['longPress down 5', 'longPress move 80']);
  });

  it('ignores the hold timer of an earlier tap', () => {
    expect(
      describeSteps(
        READING,
        ['finger', 'down', 5, 0],
        ['finger', 'up', 5, 50],
        ['finger', 'down', 5, 400],
        ['finger', 'hold', 5, 0],
      ),
    ).toEqual(['tap']);
  });

  it('captures a mouse drag from its down sample', () => {
    expect(
      describeSteps(
        READING,
        ['mouse', 'down', 5, 0],
        ['mouse', 'move', 10, 20],
        ['mouse', 'up', 10, 40],
      ),
    ).toEqual(['drag down 5', 'drag move 10', 'drag up 10']);
  });
});

describe('a stylus in reading mode', () => {
  const options = { ...READING, canStylusWrite: true };

  it('writes, while a finger scrolls', () => {
    expect(
      describeSteps(
        options,
        ['stylus', 'down', 0, 0],
        ['stylus', 'hold', 0, 0],
        ['stylus', 'up', 40, 600],
        ['finger', 'down', 0, 2000],
        ['finger', 'move', 40, 2010],
      ),
    ).toEqual(['ink down 0', 'ink up 40', 'moveView']);
  });

  it('drags a target instead of writing on it', () => {
    const steps = describeSteps({ ...options, isOnTarget: true }, ['stylus', 'down', 0, 0]);
    expect(steps).toEqual(['target down 0']);
  });
});

describe('the button of a stylus', () => {
  it.each([STYLUS_WRITES, READING])('erases with tool input $toolInput', (options) => {
    expect(
      describeSteps(
        options,
        ['eraser', 'down', 0, 0],
        ['eraser', 'move', 2, 10],
        ['stylus', 'up', 2, 20],
      ),
    ).toEqual(['erase down 0', 'erase move 2', 'erase up 2']);
  });

  it('commits the stroke when pressed, and ignores the stylus and a palm after its release', () => {
    expect(
      describeSteps(
        STYLUS_WRITES,
        ['stylus', 'down', 0, 0],
        ['stylus', 'move', 20, 10],
        ['eraser', 'move', 40, 20],
        ['stylus', 'move', 60, 30],
        ['finger', 'down', 0, 900],
        ['finger', 'move', 90, 910],
        ['stylus', 'move', 80, 920],
        ['eraser', 'move', 100, 930],
        ['stylus', 'move', 120, 940],
        ['stylus', 'up', 120, 950],
      ),
    ).toEqual([
      'ink down 0',
      'ink move 20',
      'ink up 20',
      'erase down 40',
      'erase up 40',
      'erase down 100',
      'erase up 100',
    ]);
  });
});
