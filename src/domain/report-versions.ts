import type { ReportPhase } from './report';

interface ChainedSnapshot {
  id: string;
  phase: ReportPhase;
  checkInDigest: string | null;
  signedAt: number;
}

/** A signed check-in, with a hand-back that continues it. `id` is the digest of the later of the two. */
export interface ReportVersion<Snapshot> {
  id: string;
  checkIn: Snapshot;
  handBack: Snapshot | null;
}

function compareSnapshots(first: ChainedSnapshot, second: ChainedSnapshot): number {
  return first.signedAt - second.signedAt || (first.id < second.id ? -1 : 1);
}

/**
 * Pairs the `snapshots` of one report. There are several versions when two devices signed before they synced.
 * The first is the default on every device: completed versions precede the others, each in signing order.
 */
export function listReportVersions<Snapshot extends ChainedSnapshot>(
  snapshots: readonly Snapshot[],
): ReportVersion<Snapshot>[] {
  const sortedSnapshots = [...snapshots].sort(compareSnapshots);
  const completedVersions: ReportVersion<Snapshot>[] = [];
  const checkedInVersions: ReportVersion<Snapshot>[] = [];

  for (const checkIn of sortedSnapshots.filter((snapshot) => snapshot.phase === 'checkIn')) {
    const handBacks = sortedSnapshots.filter((snapshot) => snapshot.checkInDigest === checkIn.id);

    completedVersions.push(...handBacks.map((handBack) => ({ id: handBack.id, checkIn, handBack })));
    if (handBacks.length === 0) checkedInVersions.push({ id: checkIn.id, checkIn, handBack: null });
  }

  return [...completedVersions, ...checkedInVersions];
}
