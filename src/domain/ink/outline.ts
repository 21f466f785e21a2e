/**
 * Turns points into a filled outline, incrementally: a point changes only the last contour, whose
 * size is bounded. The active stroke, the tiles and the PDF export all use this one builder.
 */
import { getDistance } from '../geometry/geometry';
import { buildContour, getMidpointNode, type CentrelineNode, type Contour } from './contour';
import {
  getDrawnWidthPt,
  NOMINAL_PRESSURE,
  type InkPath,
  type InkPoint,
  type InkStyle,
} from './inkPath';
import { decodePoints } from './pointCodec';

export interface OutlineBuilder {
  readonly nominalRadius: number;
  readonly pressureGain: number;
  /** Contours that no later point changes. */
  readonly finishedContours: Contour[];
  /** The final nodes of the last contour; `tip` follows them. */
  nodes: CentrelineNode[];
  /** The last two points, before smoothing. */
  beforeTip: CentrelineNode | null;
  tip: CentrelineNode | null;
}

const PEN_PRESSURE_GAIN = 1.1;
const RADIUS_SMOOTHING = 0.45;
/** A turn of more than 80 degrees at one point is a corner. */
const CORNER_COSINE = 0.17;
/** Enough to remove digitiser quantisation, and too little to shrink a letter. */
const MAX_SMOOTHING_PT = 0.3;
const NODE_SPACING_PER_RADIUS = 1.4;
export const MAX_NODE_SPACING_PT = 1.2;
const MAX_CONTOUR_NODE_COUNT = 32;

export function createOutlineBuilder(style: InkStyle): OutlineBuilder {
  'worklet';
  return {
    nominalRadius: getDrawnWidthPt(style) / 2,
    pressureGain: style.tool === 'pen' ? PEN_PRESSURE_GAIN : 0,
    finishedContours: [],
    nodes: [],
    beforeTip: null,
    tip: null,
  };
}

function finishContour(builder: OutlineBuilder, endNode: CentrelineNode): void {
  'worklet';
  builder.nodes.push(endNode);
  builder.finishedContours.push(buildContour(builder.nodes));
  builder.nodes = [endNode];
}

function appendNode(
  builder: OutlineBuilder,
  previous: CentrelineNode,
  node: CentrelineNode,
  next: CentrelineNode,
): void {
  'worklet';
  const inX = node.x - previous.x;
  const inY = node.y - previous.y;
  const outX = next.x - node.x;
  const outY = next.y - node.y;
  const inLength = Math.sqrt(inX * inX + inY * inY);
  const outLength = Math.sqrt(outX * outX + outY * outY);
  if (inX * outX + inY * outY < CORNER_COSINE * inLength * outLength) {
    finishContour(builder, node);
    return;
  }
  // Move the node halfway towards the chord between its neighbours.
  const chordFraction = inLength / (inLength + outLength);
  const shiftX = (chordFraction * (inX + outX) - inX) / 2;
  const shiftY = (chordFraction * (inY + outY) - inY) / 2;
  const gain = Math.min(1, MAX_SMOOTHING_PT / Math.sqrt(shiftX * shiftX + shiftY * shiftY));
  const smoothed = { x: node.x + gain * shiftX, y: node.y + gain * shiftY, radius: node.radius };
  if (builder.nodes.length >= MAX_CONTOUR_NODE_COUNT) {
    // The spline passes through this midpoint, so splitting there leaves the shape unchanged.
    finishContour(builder, getMidpointNode(builder.nodes[builder.nodes.length - 1], smoothed));
  }
  builder.nodes.push(smoothed);
}

export function appendOutlinePoint(builder: OutlineBuilder, point: InkPoint): void {
  'worklet';
  const { beforeTip, tip } = builder;
  const pressure = Math.min(Math.max(point.pressure, 0), 1);
  const targetRadius =
    builder.nominalRadius * (1 + builder.pressureGain * (pressure - NOMINAL_PRESSURE));
  const radius = tip ? targetRadius + RADIUS_SMOOTHING * (tip.radius - targetRadius) : targetRadius;
  const node = { x: point.x, y: point.y, radius };
  builder.tip = node;
  if (!tip) return;
  if (tip.x === node.x && tip.y === node.y) {
    // A repeated point is a corner at any angle: the stroke restarts there.
    if (beforeTip) finishContour(builder, tip);
    builder.nodes = [];
    builder.beforeTip = null;
    return;
  }
  // Detail smaller than the ink's radius is invisible, so such a tip moves instead of becoming a node.
  const minSpacingPt = Math.min(MAX_NODE_SPACING_PT, NODE_SPACING_PER_RADIUS * tip.radius);
  if (beforeTip && getDistance(beforeTip, tip) < minSpacingPt) return;
  if (beforeTip) appendNode(builder, beforeTip, tip, node);
  else builder.nodes.push(tip);
  builder.beforeTip = tip;
}

/** Returns the contour that ends at the latest point, or no contour before the first point. */
export function buildTipContours(builder: OutlineBuilder): Contour[] {
  'worklet';
  return builder.tip ? [buildContour(builder.nodes.concat(builder.tip))] : [];
}

export function buildPointsOutline(points: readonly InkPoint[], style: InkStyle): Contour[] {
  const builder = createOutlineBuilder(style);
  for (const point of points) appendOutlinePoint(builder, point);
  return builder.finishedContours.concat(buildTipContours(builder));
}

/** Fill all returned contours as one path, with the nonzero rule. */
export function buildStrokeOutline(path: InkPath): Contour[] {
  return buildPointsOutline(decodePoints(path.encodedPoints), path);
}
