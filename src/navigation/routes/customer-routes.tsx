import type { ReactElement } from 'react';

import type { JobOwner } from '@/domain/job-owner';
import { RootStack } from '@/navigation/root-stack';
import { ArchivedCustomersScreen } from '@/screens/customers/archived-customers-screen';
import { CustomerEditorScreen } from '@/screens/customers/customer-editor-screen';
import { CustomerImportScreen } from '@/screens/customers/customer-import-screen';
import { CustomerScreen } from '@/screens/customers/customer-screen';
import { GalleryScreen } from '@/screens/customers/gallery-screen';
import { JobHistoryScreen } from '@/screens/customers/job-history-screen';
import { QuickAddCustomerScreen } from '@/screens/customers/quick-add-customer-screen';
import { VehicleEditorScreen } from '@/screens/customers/vehicle-editor-screen';
import { VehiclePickerScreen } from '@/screens/customers/vehicle-picker-screen';
import { VehicleScreen } from '@/screens/customers/vehicle-screen';
import { VinScannerScreen } from '@/screens/customers/vin-scanner-screen';

/** A `requestId` comes from `useScreenResult` on the screen that awaits the result. */
export type CustomerParamList = {
  Customer: { customerId: string };
  CustomerEditor: { customerId?: string; searchText?: string } | undefined;
  Vehicle: { vehicleId: string };
  VehicleEditor: { customerId: string; vehicleId?: string; requestId?: string };
  CustomerImport: undefined;
  ArchivedCustomers: { searchText: string };
  JobHistory: { owner: JobOwner; ownerName: string };
  Gallery: { owner: JobOwner; ownerName: string };
  VinScanner: { requestId: string };
  /** `firstCustomerId` is listed above the other customers. */
  VehiclePicker: { requestId: string; firstCustomerId?: string };
  QuickAddCustomer: { requestId: string; searchText?: string };
};

export function renderCustomerRoutes(): ReactElement {
  return (
    <>
      <RootStack.Screen name="ArchivedCustomers" component={ArchivedCustomersScreen} />
      <RootStack.Screen name="CustomerEditor" component={CustomerEditorScreen} />
      <RootStack.Screen name="CustomerImport" component={CustomerImportScreen} />
      <RootStack.Screen name="Customer" component={CustomerScreen} />
      <RootStack.Screen name="Gallery" component={GalleryScreen} />
      <RootStack.Screen name="JobHistory" component={JobHistoryScreen} />
      <RootStack.Screen name="QuickAddCustomer" component={QuickAddCustomerScreen} />
      <RootStack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
      <RootStack.Screen name="VehiclePicker" component={VehiclePickerScreen} />
      <RootStack.Screen name="Vehicle" component={VehicleScreen} />
      <RootStack.Screen name="VinScanner" component={VinScannerScreen} />
    </>
  );
}
