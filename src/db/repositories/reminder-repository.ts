import { and, inArray, type SQL, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { deleteRecord, insertRecord, type Page } from '@/db/records';
import { type Customer, customers, type Vehicle, vehicles } from '@/db/schema/customer-tables';
import { jobs } from '@/db/schema/job-tables';
import { reminderTexts } from '@/db/schema/reminder-tables';
import { MAX_JOB_DURATION_MS } from '@/domain/job-time';
import { getReminderBounds, type ReminderBounds, type ReminderSection } from '@/domain/reminder';

import { isActive } from './job-owner-conditions';
import { hasJobEvent } from './job-status-conditions';
import { IS_JOB_VISIBLE } from './job-summary-repository';

export interface Reminder {
  customer: Pick<Customer, 'id' | 'name' | 'phone'>;
  /** The vehicle of the last job, or another one when that is archived or the visit was imported. */
  vehicle: Vehicle | null;
  /** The last completed job, if it can be booked again. */
  sourceJobId: string | null;
  lastVisitOn: string;
  dueOn: string;
  section: ReminderSection;
  /** The start of the customer's next open job. */
  bookedAt: number | null;
  /** The time of the last reminder, if that was recent. */
  textedAt: number | null;
}

export interface ReminderPage {
  reminders: Reminder[];
  /** The number of reminders on all pages, or 0 when this page is empty. */
  totalCount: number;
}

export interface ReminderFilter {
  sections: readonly ReminderSection[];
  includesBooked: boolean;
  includesTexted: boolean;
  excludedCustomerIds: readonly string[];
}

// The fragments name columns directly: in a query over one table, drizzle omits the table qualifiers that
// correlated subqueries need.

function selectLastCompletedJob(column: SQL, customerId: SQL): SQL {
  return sql`(
    select ${column} from jobs
    where jobs.customer_id = ${customerId} and ${hasJobEvent('completed')} and ${IS_JOB_VISIBLE}
    order by jobs.start_at desc limit 1
  )`;
}

/** The table `due`: each customer who has a section, with `last_visit_on` and `due_on` as local days. */
function selectDueCustomers(bounds: ReminderBounds): SQL {
  const lastStartAt = selectLastCompletedJob(sql`jobs.start_at`, sql`customers.id`);

  // `materialized` evaluates the subquery once for each customer, not once for each use of its column.
  return sql`(
    with visits as materialized (
      select id, name, phone, return_interval_days, max(
        coalesce(date(${lastStartAt} / 1000, 'unixepoch', 'localtime'), ''),
        coalesce(imported_last_visit_on, '')
      ) as last_visit_on
      from customers where return_interval_days is not null and ${isActive(customers)}
    ), due_dates as (
      select *, date(julianday(last_visit_on) + return_interval_days) as due_on from visits
    )
    select *, case
      when due_on < ${bounds.weekStartOn} then 'overdue'
      when due_on <= ${bounds.weekEndOn} then 'dueThisWeek'
      else 'comingUp'
    end as section
    from due_dates where due_on <= ${bounds.comingUpEndOn}
  ) as due`;
}

function selectBookedAt({ bookedFromAt }: ReminderBounds): SQL<number | null> {
  return sql`(
    select min(jobs.start_at) from jobs
    where jobs.customer_id = due.id and jobs.deleted_at is null
      and jobs.start_at > ${bookedFromAt - MAX_JOB_DURATION_MS} and jobs.end_at > ${bookedFromAt}
      and not ${hasJobEvent('completed')} and not ${hasJobEvent('cancelled')}
  )`;
}

// A reminder from before the last visit has been answered, however recent it is.
function selectTextedAt({ recentTextFromAt }: ReminderBounds): SQL<number | null> {
  return sql`(
    select max(texted_at) from reminder_texts
    where customer_id = due.id and deleted_at is null and texted_at >= ${recentTextFromAt}
      and date(texted_at / 1000, 'unixepoch', 'localtime') >= due.last_visit_on
  )`;
}

function buildFilterCondition(filter: ReminderFilter, bounds: ReminderBounds): SQL {
  const conditions = [
    sql`due.phone <> ''`,
    inArray(sql`due.section`, [...filter.sections]),
    // One JSON parameter, because the list can exceed SQLite's limit on parameters.
    sql`due.id not in (select value from json_each(${JSON.stringify(filter.excludedCustomerIds)}))`,
  ];
  if (!filter.includesBooked) conditions.push(sql`${selectBookedAt(bounds)} is null`);
  if (!filter.includesTexted) conditions.push(sql`${selectTextedAt(bounds)} is null`);

  return sql.join(conditions, sql` and `);
}

// Upcoming days first, soonest on top; then overdue ones, most recent on top.
const DISPLAY_ORDER = sql`
  case when due.section <> 'overdue' then due.due_on end nulls last, due.due_on desc, due.name, due.id`;

/** Loads one page in three statements. With `filter`, only customers who have a phone number match. */
export async function getReminderPage(
  database: Database,
  page: Page,
  filter?: ReminderFilter,
): Promise<ReminderPage> {
  const bounds = getReminderBounds(database.getNow());
  const condition = filter ? buildFilterCondition(filter, bounds) : sql`true`;

  // The inner query applies the limit, so that the subqueries of the outer one run for this page alone.
  const rows = await database.orm
    .select({
      customer: { id: sql<string>`due.id`, name: sql<string>`due.name`, phone: sql<string>`due.phone` },
      lastVisitOn: sql<string>`due.last_visit_on`,
      dueOn: sql<string>`due.due_on`,
      section: sql<ReminderSection>`due.section`,
      lastJobId: sql<string | null>`${selectLastCompletedJob(sql`jobs.id`, sql`due.id`)}`,
      bookedAt: selectBookedAt(bounds),
      textedAt: selectTextedAt(bounds),
      totalCount: sql<number>`due.total_count`,
    })
    .from(
      sql`(
        with matches as materialized (select * from ${selectDueCustomers(bounds)} where ${condition})
        select *, (select count(*) from matches) as total_count from matches as due
        order by ${DISPLAY_ORDER} limit ${page.limit} offset ${page.offset}
      ) as due`,
    )
    .orderBy(DISPLAY_ORDER);

  const customerIds = rows.map((row) => row.customer.id);
  const lastJobIds = rows.flatMap((row) => row.lastJobId ?? []);
  const activeVehicles = await database.orm
    .select()
    .from(vehicles)
    .where(and(inArray(vehicles.customerId, customerIds), isActive(vehicles)))
    .orderBy(vehicles.createdAt, vehicles.id);
  const lastJobs = await database.orm
    .select({ id: jobs.id, vehicleId: jobs.vehicleId })
    .from(jobs)
    .where(inArray(jobs.id, lastJobIds));

  const reminders = rows.map(({ lastJobId, totalCount, ...row }) => {
    const lastVehicleId = lastJobs.find((job) => job.id === lastJobId)?.vehicleId;
    const customerVehicles = activeVehicles.filter((vehicle) => vehicle.customerId === row.customer.id);
    const lastVehicle = customerVehicles.find((vehicle) => vehicle.id === lastVehicleId);

    return {
      ...row,
      vehicle: lastVehicle ?? customerVehicles[0] ?? null,
      sourceJobId: lastVehicle ? lastJobId : null,
    };
  });

  return { reminders, totalCount: rows[0]?.totalCount ?? 0 };
}

/** Returns the new record's ID. */
export async function insertReminderText(database: Database, customerId: string): Promise<string> {
  return (await insertRecord(database, reminderTexts, { customerId, textedAt: database.getNow() })).id;
}

export function deleteReminderText(database: Database, reminderTextId: string): Promise<void> {
  return deleteRecord(database, reminderTexts, reminderTextId);
}
