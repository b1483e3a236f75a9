import { updateSettings } from '@/db/repositories/settings-repository';
import type { ServiceContext } from '@/services/service-context';
import { storeEntitlement } from '@/services/tier/entitlement';

import { insertDemoCustomers } from './insert-demo-customers';
import { insertDemoJobs } from './insert-demo-jobs';
import { insertDemoQuotes } from './insert-demo-quotes';
import { insertDemoReports } from './insert-demo-reports';

export async function insertDemoData(context: ServiceContext): Promise<void> {
  await context.database.runTransaction(async (transaction) => {
    await storeEntitlement(transaction, { tier: 'pro' });
    await updateSettings(transaction, {
      businessName: 'Bluebonnet Mobile Detailing',
      ownerName: 'Alex Moreno',
      businessPhone: '(512) 555-0100',
      businessEmail: 'alex@bluebonnet.example',
      businessAddress: 'Austin, TX',
      defaultTravelFeeCents: 1500,
      venmoLink: '@curbshine-demo',
      cashAppLink: '$curbshinedemo',
      zelleLink: 'alex@bluebonnet.example',
    });

    await insertDemoCustomers(transaction);
    await insertDemoQuotes(transaction);
    await insertDemoJobs(transaction);
    await insertDemoReports({ ...context, database: transaction });
  });
}
