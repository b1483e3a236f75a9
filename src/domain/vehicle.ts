export const VEHICLE_SIZES = ['coupe', 'sedan', 'smallSUV', 'largeSUV', 'truck', 'oversize'] as const;
export type VehicleSize = (typeof VEHICLE_SIZES)[number];
