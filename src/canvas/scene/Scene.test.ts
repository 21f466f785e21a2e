import { when } from 'mobx';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createDocumentView } from '../../../test/support/documentView';
import { PageContentCache } from '../../documents/PageContentCache';
import { UnsavedItems } from '../../documents/UnsavedItems';
import { Scene } from './Scene';
import { SceneState } from './SceneState';

vi.mock('react-native', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-reanimated', () => import('../../../test/fakes/uiThread'));
vi.mock('react-native-worklets', () => import('../../../test/fakes/uiThread'));
vi.mock('@shopify/react-native-skia', async () =>
  (await import('../../../test/support/headlessSkia')).loadHeadlessSkia(),
);
vi.mock('../tiles/tileServices', () => ({ decodeTile: () => ({ dispose: vi.fn() }) }));

/** Draws the first page of a PDF in one scene, and starts another with its detached views. */
async function replaceScene(renderTile: () => Promise<unknown>) {
  const { model, viewport } = createDocumentView();
  const contents = new PageContentCache(
    { listPageItems: async () => [] },
    new UnsavedItems(() => true),
  );
  const source = {
    model: Object.assign(model, { contents }),
    pdf: { renderTile },
    sceneState: new SceneState(),
    getDrawnPaperStyle: () => null,
  } as never;
  const firstScene = new Scene(source, viewport);
  const stopFirstScene = firstScene.start();
  firstScene.pageViews[0].markPresented();
  await when(() => firstScene.isDrawn);
  const views = firstScene.detachDrawnViews();
  stopFirstScene();
  const scene = new Scene(source, viewport);
  scene.attachViews(views);
  onTestFinished(scene.start());
  return scene;
}

it('reuses the tiles of attached views, with isDrawn false until they are shown', async () => {
  const renderTile = vi.fn(async () => ({}));
  const scene = await replaceScene(renderTile);
  const [view] = scene.pageViews;
  expect(renderTile).toHaveBeenCalledOnce();
  expect(view.background?.getCoverage().patches).toHaveLength(1);
  expect(scene.isDrawn).toBe(false);
  view.setHidden(false);
  expect(scene.isDrawn).toBe(true);
});

it('requests a failed tile again in the next scene', async () => {
  const renderTile = vi.fn(() => Promise.reject(new Error('PAGE_FAILED')));
  await replaceScene(renderTile);
  expect(renderTile).toHaveBeenCalledTimes(2);
});
