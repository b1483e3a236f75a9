import { Mutex } from 'async-mutex';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { listCalendarLinks } from '@/db/repositories/calendar-link-repository';
import type { ServiceContext } from '@/services/service-context';
import { groupByKey } from '@/utils/collections';

import { applyMirrorEntry, removeLinkedEvent } from './apply-mirror-entry';
import { isEntryChanged, listMirrorEntries } from './mirror-entries';
import { getMirrorState, PERMISSION_DENIED_STATE, saveMirrorProblem, saveMirrorState } from './mirror-state';

/**
 * `changedJobs` makes no native call unless a job differs from what was last written.
 * `allJobs` also repairs what changed outside the app: the permission, and deleted, moved or duplicate events.
 */
export type ReconcileScope = 'changedJobs' | 'allJobs';
export type ReconcileResult = 'skipped' | 'reconciled' | 'permissionRevoked' | 'failed';

// The window keeps the cost independent of history, and still removes a no-show that is cancelled days later.
const LOOK_BACK_DAYS = 7;
// EventKit lists at most four years.
const LOOK_AHEAD_DAYS = 3 * 365;

// Two concurrent runs would each create the same event.
const reconcileMutex = new Mutex();

async function removeUpcomingEvents(context: ServiceContext): Promise<ReconcileResult> {
  const { database, platform } = context;
  const links = await listCalendarLinks(database, startOfDay(database.getNow()).getTime());
  if (links.length === 0 || !(await platform.calendar.hasPermission())) return 'skipped';

  for (const link of links) await removeLinkedEvent(context, link);
  return 'reconciled';
}

async function mirrorJobs(context: ServiceContext, scope: ReconcileScope): Promise<ReconcileResult> {
  const { database } = context;
  const { calendar } = context.platform;
  const range = {
    startAt: addDays(database.getNow(), -LOOK_BACK_DAYS).getTime(),
    endAt: addDays(database.getNow(), LOOK_AHEAD_DAYS).getTime(),
  };

  const allEntries = await listMirrorEntries(database, range.startAt);
  const entries = scope === 'allJobs' ? allEntries : allEntries.filter(isEntryChanged);
  if (scope === 'changedJobs' && entries.length === 0) return 'skipped';
  if (!(await calendar.hasPermission())) return 'permissionRevoked';

  const calendarId = await calendar.openCalendar();
  const eventsByJobId = groupByKey(await calendar.listEvents(calendarId, range), (event) => event.jobId);
  let result: ReconcileResult = 'reconciled';

  for (const entry of entries) {
    try {
      await applyMirrorEntry(context, entry, {
        calendarId,
        listedEvents: eventsByJobId.get(entry.jobId) ?? [],
      });
    } catch {
      // One rejected event must not block the remaining ones.
      result = 'failed';
    }
  }

  return result;
}

async function runReconciliation(context: ServiceContext, scope: ReconcileScope): Promise<ReconcileResult> {
  const { database } = context;
  const { isEnabled, problem } = await getMirrorState(database);
  if (!isEnabled) return scope === 'allJobs' ? removeUpcomingEvents(context) : 'skipped';

  const result = await mirrorJobs(context, scope).catch((): ReconcileResult => 'failed');

  if (result === 'permissionRevoked') await saveMirrorState(database, PERMISSION_DENIED_STATE);
  if (result === 'failed') await saveMirrorProblem(database, 'updateFailed');
  if (result === 'reconciled' && problem !== null) await saveMirrorProblem(database, null);
  return result;
}

/** Makes the device calendar agree with the jobs. Never rejects; the next run retries whatever failed. */
export function reconcileCalendar(context: ServiceContext, scope: ReconcileScope): Promise<ReconcileResult> {
  return reconcileMutex.runExclusive(() => runReconciliation(context, scope)).catch(() => 'failed');
}
