import type { ReactElement } from 'react';

import { RootStack } from '@/navigation/root-stack';
import { QuickAddCustomerScreen } from '@/screens/customers/quick-add-customer-screen';
import { VehicleEditorScreen } from '@/screens/customers/vehicle-editor-screen';
import { VehiclePickerScreen } from '@/screens/customers/vehicle-picker-screen';

/** A `requestId` comes from `useScreenResult` on the screen that awaits the result. */
export type CustomerParamList = {
  Customer: { customerId: string };
  CustomerEditor: { customerId?: string; searchText?: string } | undefined;
  Vehicle: { vehicleId: string };
  VehicleEditor: { customerId: string; vehicleId?: string; requestId?: string };
  CustomerImport: undefined;
  /** `firstCustomerId` is listed above the other customers. */
  VehiclePicker: { requestId: string; firstCustomerId?: string };
  QuickAddCustomer: { requestId: string; searchText?: string };
};

export function renderCustomerRoutes(): ReactElement {
  return (
    <>
      <RootStack.Screen name="VehicleEditor" component={VehicleEditorScreen} />
      <RootStack.Screen name="VehiclePicker" component={VehiclePickerScreen} />
      <RootStack.Screen name="QuickAddCustomer" component={QuickAddCustomerScreen} />
    </>
  );
}
