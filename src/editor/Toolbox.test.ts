import { expect, it, vi } from 'vitest';
import { Toolbox } from './Toolbox';

vi.mock('react-native-reanimated', () => import('../../test/fakes/uiThread'));
vi.mock('@shopify/react-native-skia', () => ({}));
vi.mock('./tools/EraserOptions', () => ({ EraserOptions: () => null }));
vi.mock('./tools/InkOptions', () => ({ InkOptions: () => null }));

const createFeatureTool = () => ({ input: 'none', priority: 1 }) as const;

it('restores the previous tool on each exitTool call of nested tools', () => {
  const tools = new Toolbox({} as never, false);
  const [outerTool, innerTool] = [createFeatureTool(), createFeatureTool()];
  for (const tool of [tools.marker, outerTool, innerTool, innerTool]) tools.selectTool(tool);
  tools.exitTool(outerTool);
  expect(tools.activeTool).toBe(innerTool);
  tools.exitTool(innerTool);
  expect(tools.activeTool).toBe(outerTool);
  tools.exitTool(outerTool);
  expect(tools.activeTool).toBe(tools.marker);
});

it('releases the tool of an unmounted feature, and keeps a built-in tool', () => {
  const tools = new Toolbox({} as never, true);
  tools.selectTool(tools.eraser);
  tools.releaseFeatureTool();
  expect(tools.activeTool).toBe(tools.eraser);
  tools.selectTool(createFeatureTool());
  tools.releaseFeatureTool();
  expect(tools.isReading).toBe(true);
});
