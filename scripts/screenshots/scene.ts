import type { Page } from 'playwright-core';

export interface SceneContext {
  page: Page;
  /** Saves the current screen as `<scene>-<name>.png`. */
  captureScreen(name: string): Promise<void>;
}

/** A walk through related screens, from a fresh install. Each file in scenes/ exports `scenes`. */
export interface Scene {
  name: string;
  data: 'demo' | 'empty';
  run(context: SceneContext): Promise<void>;
}
