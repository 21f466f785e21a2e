/** Offsets a smooth centreline of varying radius into one closed contour with round caps. */
import type { Point } from '../geometry/geometry';

/**
 * A closed chain of quadratic Béziers: `x, y` of the start, then `controlX, controlY, x, y` per
 * segment. All contours have the same orientation, so the nonzero fill rule gives their union.
 */
export type Contour = number[];

export interface CentrelineNode extends Point {
  readonly radius: number;
}

// A cap is three 60-degree arcs, within 1.1% of a semicircle.
const CAP_CONTROL_DISTANCE = 0.57735;
const CAP_JOINT_DISTANCE = 0.86603;

/** Appends a semicircle around `node`, from its left to its right as seen along `direction`. */
function appendCap(contour: Contour, node: CentrelineNode, direction: Point, sign: number): void {
  'worklet';
  const forwardX = sign * direction.x * node.radius;
  const forwardY = sign * direction.y * node.radius;
  contour.push(
    node.x + forwardY + CAP_CONTROL_DISTANCE * forwardX,
    node.y - forwardX + CAP_CONTROL_DISTANCE * forwardY,
    node.x + forwardY / 2 + CAP_JOINT_DISTANCE * forwardX,
    node.y - forwardX / 2 + CAP_JOINT_DISTANCE * forwardY,
    node.x + 2 * CAP_CONTROL_DISTANCE * forwardX,
    node.y + 2 * CAP_CONTROL_DISTANCE * forwardY,
    node.x - forwardY / 2 + CAP_JOINT_DISTANCE * forwardX,
    node.y + forwardX / 2 + CAP_JOINT_DISTANCE * forwardY,
    node.x - forwardY + CAP_CONTROL_DISTANCE * forwardX,
    node.y + forwardX + CAP_CONTROL_DISTANCE * forwardY,
    node.x - forwardY,
    node.y + forwardX,
  );
}

/** Appends the left offset of the centreline, traversed forwards (`sign` 1) or backwards (-1). */
function appendSide(
  contour: Contour,
  nodes: readonly CentrelineNode[],
  directions: readonly Point[],
  sign: number,
): void {
  'worklet';
  const lastIndex = nodes.length - 1;
  for (let step = 1; step < lastIndex; step++) {
    const index = sign > 0 ? step : lastIndex - step;
    const node = nodes[index];
    const next = nodes[index + sign];
    const before = directions[index - 1];
    const after = directions[index];
    const outgoing = sign > 0 ? after : before;
    const mitre = (sign * node.radius) / Math.max(1, 1 + before.x * after.x + before.y * after.y);
    // A segment ends midway to the next node, except the last, which ends at its node.
    const fraction = step === lastIndex - 1 ? 1 : 0.5;
    const endRadius = sign * (node.radius + fraction * (next.radius - node.radius));
    contour.push(
      node.x + mitre * (before.y + after.y),
      node.y - mitre * (before.x + after.x),
      node.x + fraction * (next.x - node.x) + endRadius * outgoing.y,
      node.y + fraction * (next.y - node.y) - endRadius * outgoing.x,
    );
  }
}

export function getMidpointNode(first: CentrelineNode, second: CentrelineNode): CentrelineNode {
  'worklet';
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    radius: (first.radius + second.radius) / 2,
  };
}

/** The centreline is the quadratic B-spline of `controlNodes`, clamped to its two ends. */
export function buildContour(controlNodes: readonly CentrelineNode[]): Contour {
  'worklet';
  const first = controlNodes[0];
  const last = controlNodes[controlNodes.length - 1];
  const nodes =
    controlNodes.length > 2 ? controlNodes : [first, getMidpointNode(first, last), last];
  const directions: Point[] = [];
  let direction = { x: 1, y: 0 };
  for (let index = 1; index < nodes.length; index++) {
    const deltaX = nodes[index].x - nodes[index - 1].x;
    const deltaY = nodes[index].y - nodes[index - 1].y;
    const length = Math.sqrt(deltaX * deltaX + deltaY * deltaY);
    if (length > 0) direction = { x: deltaX / length, y: deltaY / length };
    directions.push(direction);
  }
  const contour = [
    first.x + first.radius * directions[0].y,
    first.y - first.radius * directions[0].x,
  ];
  appendSide(contour, nodes, directions, 1);
  appendCap(contour, last, direction, 1);
  appendSide(contour, nodes, directions, -1);
  appendCap(contour, first, directions[0], -1);
  return contour;
}
