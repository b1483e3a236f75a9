import { format } from 'date-fns/format';

import type { Database } from '@/db/database';
import { recordJobStatus } from '@/db/repositories/job-repository';
import { getJobSummary, type JobSummary } from '@/db/repositories/job-summary-repository';
import { getSettings } from '@/db/repositories/settings-repository';
import type { TextMessage } from '@/platform/messaging';
import type { Settings } from '@/schemas/settings';
import { sendText } from '@/services/messaging/send-message';
import type { ServiceContext } from '@/services/service-context';
import { formatTime } from '@/utils/format-date';
import { getFirstName } from '@/utils/format-text';

export type JobTextKind = 'onMyWay' | 'booked' | 'rescheduled';

export function buildGreeting(customerName: string, { ownerName, businessName }: Settings): string {
  const sender = [getFirstName(ownerName), businessName].filter(Boolean).join(' from ');
  const firstName = getFirstName(customerName);

  return sender ? `Hi ${firstName}, it's ${sender}!` : `Hi ${firstName}!`;
}

// The texts use straight apostrophes: a curly one is outside GSM-7 and would halve the length of an SMS.
function buildAnnouncement({ vehicle, startAt }: JobSummary, kind: JobTextKind): string {
  const vehicleName = `${vehicle.make} ${vehicle.model}`.trim() || 'vehicle';
  const startText = `${format(startAt, 'EEEE, MMMM d')} at ${formatTime(startAt)}`;

  switch (kind) {
    case 'onMyWay':
      return `I'm on my way to detail your ${vehicleName}. See you soon.`;
    case 'booked':
      return `Your ${vehicleName} is booked for ${startText}. See you then.`;
    case 'rescheduled':
      return `I've moved the appointment for your ${vehicleName} to ${startText}. Does that work for you?`;
  }
}

async function buildJobText(database: Database, jobId: string, kind: JobTextKind): Promise<TextMessage> {
  const job = await getJobSummary(database, jobId);
  const greeting = buildGreeting(job.customer.name, await getSettings(database));

  return { phone: job.customer.phone, body: `${greeting} ${buildAnnouncement(job, kind)}` };
}

/** Opens a prefilled text to the job's customer. Unless it is cancelled, `onMyWay` makes the job en route. */
export async function sendJobText(
  { database, platform }: ServiceContext,
  jobId: string,
  kind: JobTextKind,
): Promise<void> {
  const result = await sendText(platform, await buildJobText(database, jobId, kind));

  if (kind === 'onMyWay' && result !== 'cancelled') await recordJobStatus(database, jobId, 'enRoute');
}
