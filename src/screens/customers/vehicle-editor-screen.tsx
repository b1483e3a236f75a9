import type { ReactElement } from 'react';

import { VehicleForm } from '@/components/customers/vehicle-form';
import { QueryScreen } from '@/components/layouts/query-content';
import type { CustomerVehicle } from '@/db/repositories/vehicle-repository';
import { useFinishVehiclePick } from '@/hooks/use-finish-vehicle-pick';
import { useCustomerVehicleQuery } from '@/hooks/use-vehicles';
import type { RootScreenProps } from '@/navigation/route-types';

export function VehicleEditorScreen({ navigation, route }: RootScreenProps<'VehicleEditor'>): ReactElement {
  const { customerId, vehicleId = null, requestId } = route.params;
  const vehicleQuery = useCustomerVehicleQuery(vehicleId);
  const finishVehiclePick = useFinishVehiclePick();
  const title = vehicleId ? 'Edit vehicle' : 'New vehicle';

  function closeEditor(saved: CustomerVehicle): void {
    if (requestId) finishVehiclePick(requestId, saved);
    else navigation.goBack();
  }

  return (
    <QueryScreen title={title} query={vehicleQuery}>
      {(existing) => (
        <VehicleForm
          title={title}
          customerId={customerId}
          vehicle={existing?.vehicle}
          onSaved={closeEditor}
        />
      )}
    </QueryScreen>
  );
}
