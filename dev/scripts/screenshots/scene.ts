import { readdirSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import pick from 'lodash/pick';
import type { PreviewPage } from '../../../e2e/support/PreviewPage';
import type { PreviewOptions } from '../../../e2e/support/test';

/** One state of one screen. Each file in scenes/ exports a `scenes` array. */
export interface Scene extends Partial<
  Pick<PreviewOptions, 'feed' | 'now' | 'isSimulated' | 'phone'>
> {
  /** Unique and in kebab case; it names the image files. */
  name: string;
  /** Opens the app, brings it into the state and waits until that state shows. */
  arrange(context: { preview: PreviewPage; page: Page }): Promise<unknown>;
}

const SCENES_DIRECTORY = path.join(__dirname, 'scenes');

export function listScenes(): Scene[] {
  return readdirSync(SCENES_DIRECTORY).flatMap(
    fileName => require(path.join(SCENES_DIRECTORY, fileName)).scenes,
  );
}

/** Returns the options of `scene` for `test.use`, without those that it leaves at their default. */
export function getSceneOptions(scene: Scene): Partial<PreviewOptions> {
  return pick(scene, 'feed', 'now', 'isSimulated', 'phone');
}
