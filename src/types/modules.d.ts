// The package's own per-icon declarations do not resolve.
declare module '@tabler/icons-react-native/Icon*' {
  import type { ComponentType } from 'react';

  const Icon: ComponentType<{ size?: number; color?: string; strokeWidth?: number }>;
  export default Icon;
}

declare module '*.sql' {
  const sqlText: string;
  export default sqlText;
}

declare module '*.jpg' {
  const assetId: number;
  export default assetId;
}

declare module '*.png' {
  const assetId: number;
  export default assetId;
}
