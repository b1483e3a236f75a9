import type { ReactElement } from 'react';

export type CustomerParamList = {
  Customer: { customerId: string };
  CustomerEditor: { customerId?: string } | undefined;
  Vehicle: { vehicleId: string };
  VehicleEditor: { customerId: string; vehicleId?: string };
  CustomerImport: undefined;
};

export function renderCustomerRoutes(): ReactElement {
  return <></>;
}
