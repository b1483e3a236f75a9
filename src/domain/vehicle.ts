export const VEHICLE_SIZES = ['coupe', 'sedan', 'smallSUV', 'largeSUV', 'truck', 'oversize'] as const;
export type VehicleSize = (typeof VEHICLE_SIZES)[number];

export const MIN_VEHICLE_YEAR = 1900;
export const MAX_VEHICLE_YEAR = 2099;
