import type { HandOverSession } from '@/services/hand-over/hand-over-session';

import type { RootParamList } from './route-types';

/** An entry of the root stack, from which the stack can be rebuilt. */
export interface SavedRoute {
  name: string;
  params?: object;
}

function createRoute<Name extends keyof RootParamList>(name: Name, params: RootParamList[Name]): SavedRoute {
  return { name, params };
}

function isRouteOfJob({ params }: SavedRoute, jobId: string): boolean {
  return params !== undefined && 'jobId' in params && params.jobId === jobId;
}

/** Returns `routes` without the job's wizard and signing screens, ending on the job. */
export function getRoutesAfterSigning(routes: readonly SavedRoute[], jobId: string): SavedRoute[] {
  const otherRoutes = routes.filter((route) => !isRouteOfJob(route, jobId));
  const jobRoute = routes.find((route) => route.name === 'Job' && isRouteOfJob(route, jobId));

  return [...otherRoutes, jobRoute ?? createRoute('Job', { jobId })];
}

/** Returns the shortest stack that leads to the screen on which `session` started. */
function getDefaultRoutes(session: HandOverSession): SavedRoute[] {
  const tabsRoute = createRoute('Tabs', undefined);
  if (session.kind === 'quote') return [tabsRoute, createRoute('Quote', { quoteId: session.quoteId })];

  const params = { jobId: session.jobId };
  const wizardName = session.phase === 'checkIn' ? 'CheckIn' : 'HandBack';
  return [tabsRoute, createRoute('Job', params), createRoute(wizardName, params)];
}

/** Returns the stack to show when hand-over ends. `savedRoutes` is null after a restart. */
export function getRoutesAfterHandOver(
  session: HandOverSession,
  isSigned: boolean,
  savedRoutes: SavedRoute[] | null,
): SavedRoute[] {
  const routes = savedRoutes ?? getDefaultRoutes(session);

  return session.kind === 'report' && isSigned ? getRoutesAfterSigning(routes, session.jobId) : routes;
}
