import type { Database } from '@/db/database';
import { type Catalog, getCatalog } from '@/db/repositories/catalog-repository';
import { getCustomer } from '@/db/repositories/customer-repository';
import { getJobSummary, type JobSummary } from '@/db/repositories/job-summary-repository';
import { getSettings } from '@/db/repositories/settings-repository';
import {
  type CustomerVehicle,
  getCustomerVehicle,
  listCustomerVehicles,
} from '@/db/repositories/vehicle-repository';
import { getDurationMinutes } from '@/domain/job-time';
import type { Line } from '@/domain/pricing';
import {
  createDefaultLines,
  DEFAULT_DURATION_MINUTES,
  getPackagePriceCents,
} from '@/domain/service-selection';
import type { VehicleSize } from '@/domain/vehicle';

import { suggestRepeatStartTime, suggestStartTime } from './suggest-start-time';

export interface NewJobOrigin {
  customerId?: string;
  vehicleId?: string;
  startAt?: number;
  /** Books that job's vehicle and services again. */
  sourceJobId?: string;
  /** Books another of that job's customer's vehicles, in the same visit. */
  precedingJobId?: string;
}

interface PrefilledOrder {
  customerId?: string;
  customerVehicle: CustomerVehicle | null;
  lines: Line[];
  durationMinutes: number;
  address: string;
  startAt: number;
}

export interface NewJobDefaults extends PrefilledOrder {
  catalog: Catalog;
  taxRateMilliPercent: number;
  /** True when nothing is prefilled. The form then offers to start at once. */
  isWalkUp: boolean;
}

/** A line that is no longer in the catalog keeps its label and price. */
function repriceLine(line: Line, catalog: Catalog, size: VehicleSize | null): Line {
  const { kind, catalogItemId } = line;
  const servicePackage = catalog.packages.find(({ id }) => id === catalogItemId);
  const addOn = catalog.addOns.find(({ id }) => id === catalogItemId);

  if (servicePackage) {
    return {
      kind,
      catalogItemId,
      label: servicePackage.name,
      cents: getPackagePriceCents(servicePackage, size),
    };
  }

  return { kind, catalogItemId, label: addOn?.name ?? line.label, cents: addOn?.priceCents ?? line.cents };
}

/** A cancelled job is booked where it was planned. After any other, the customer may have moved. */
function getRepeatAddress({ status, address, customer }: JobSummary): string {
  return status === 'cancelled' ? address || customer.address : customer.address || address;
}

async function prefillRepeatOrder(
  database: Database,
  sourceJobId: string,
  catalog: Catalog,
): Promise<PrefilledOrder> {
  const job = await getJobSummary(database, sourceJobId);
  const activeVehicles = await listCustomerVehicles(database, job.customerId);
  const vehicle = activeVehicles.find(({ id }) => id === job.vehicleId);
  const charges = job.lines.filter(({ kind }) => kind !== 'discount' && kind !== 'credit');

  return {
    customerId: job.customerId,
    customerVehicle: vehicle ? { customer: job.customer, vehicle } : null,
    lines: charges.map((line) => repriceLine(line, catalog, vehicle?.size ?? null)),
    durationMinutes: getDurationMinutes(job),
    address: getRepeatAddress(job),
    startAt: await suggestRepeatStartTime(database, job),
  };
}

/** The preceding job already charges the visit's travel fee. */
async function prefillSameVisitOrder(database: Database, precedingJobId: string): Promise<PrefilledOrder> {
  const job = await getJobSummary(database, precedingJobId);
  const activeVehicles = await listCustomerVehicles(database, job.customerId);
  const [firstVehicle, secondVehicle] = activeVehicles.filter(({ id }) => id !== job.vehicleId);

  return {
    customerId: job.customerId,
    customerVehicle:
      firstVehicle && !secondVehicle ? { customer: job.customer, vehicle: firstVehicle } : null,
    lines: [],
    durationMinutes: DEFAULT_DURATION_MINUTES,
    address: job.address,
    startAt: job.endAt,
  };
}

async function findOriginVehicle(database: Database, origin: NewJobOrigin): Promise<CustomerVehicle | null> {
  if (origin.vehicleId) return getCustomerVehicle(database, origin.vehicleId);
  if (!origin.customerId) return null;

  const [firstVehicle, secondVehicle] = await listCustomerVehicles(database, origin.customerId);
  return firstVehicle && !secondVehicle ? getCustomerVehicle(database, firstVehicle.id) : null;
}

async function prefillNewOrder(
  database: Database,
  origin: NewJobOrigin,
  catalog: Catalog,
): Promise<PrefilledOrder> {
  const { defaultTravelFeeCents } = await getSettings(database);
  const customerVehicle = await findOriginVehicle(database, origin);
  const customer = origin.customerId
    ? await getCustomer(database, origin.customerId)
    : customerVehicle?.customer;
  // The package is not picked yet, so the suggested time must fit the longest one.
  const longestMinutes = Math.max(
    DEFAULT_DURATION_MINUTES,
    ...catalog.packages.map(({ durationMinutes }) => durationMinutes),
  );

  return {
    customerId: origin.customerId,
    customerVehicle,
    lines: createDefaultLines(defaultTravelFeeCents),
    durationMinutes: DEFAULT_DURATION_MINUTES,
    address: customer?.address ?? '',
    startAt: await suggestStartTime(database, longestMinutes),
  };
}

function prefillOrder(database: Database, origin: NewJobOrigin, catalog: Catalog): Promise<PrefilledOrder> {
  if (origin.sourceJobId) return prefillRepeatOrder(database, origin.sourceJobId, catalog);
  if (origin.precedingJobId) return prefillSameVisitOrder(database, origin.precedingJobId);

  return prefillNewOrder(database, origin, catalog);
}

export async function loadNewJobDefaults(database: Database, origin: NewJobOrigin): Promise<NewJobDefaults> {
  const catalog = await getCatalog(database);
  const { taxRateMilliPercent } = await getSettings(database);
  const order = await prefillOrder(database, origin, catalog);

  return {
    ...order,
    catalog,
    taxRateMilliPercent,
    startAt: origin.startAt ?? order.startAt,
    isWalkUp: Object.values(origin).every((value) => value === undefined),
  };
}
