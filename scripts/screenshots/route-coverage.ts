import type { Page } from 'playwright-core';

/** Compares the routes that were captured with those that the app's navigators register. */
export class RouteCoverage {
  private readonly registeredRoutes = new Set<string>();
  private readonly capturedRoutes = new Set<string>();

  async recordCurrentRoute(page: Page): Promise<void> {
    const rootState = await page.evaluate(() => {
      const { navigationRef } = window.curbshine;
      return navigationRef.isReady() ? navigationRef.getRootState() : undefined;
    });
    const tabState = rootState?.routes[rootState.index]?.state;

    for (const state of [rootState, tabState]) {
      const currentRoute = state?.routes[state.index ?? 0];

      for (const name of state?.routeNames ?? []) this.registeredRoutes.add(name);
      if (currentRoute) this.capturedRoutes.add(currentRoute.name);
    }
  }

  listMissingRoutes(): string[] {
    return [...this.registeredRoutes].filter((name) => !this.capturedRoutes.has(name));
  }
}
