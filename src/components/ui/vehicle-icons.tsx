import type { ComponentProps, ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import type { IconComponent } from './icon';

type IconProps = ComponentProps<IconComponent>;

/** Drawn on Tabler's grid, because Tabler has no pickup and its SUV is an off-road buggy. */
function VehicleIcon({ size, color, strokeWidth, bodyPath }: IconProps & { bodyPath: string }): ReactElement {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 24 24"
      fill="none"
      stroke={color}
      strokeWidth={strokeWidth}
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <Path d={bodyPath} />
      <Circle cx={6.5} cy={17} r={2} />
      <Circle cx={17.5} cy={17} r={2} />
    </Svg>
  );
}

export function IconPickup(props: IconProps): ReactElement {
  return <VehicleIcon {...props} bodyPath="M4.5 17H2v-6h18a2 2 0 0 1 2 2v4h-2.5M15.5 17h-7M10 11V6h5l3 5" />;
}

export function IconSuv(props: IconProps): ReactElement {
  return (
    <VehicleIcon
      {...props}
      bodyPath="M4.5 17H2v-6h18a2 2 0 0 1 2 2v4h-2.5M15.5 17h-7M2 11V5.5h13l3 5.5M7 5.5V11M12 5.5V11"
    />
  );
}
