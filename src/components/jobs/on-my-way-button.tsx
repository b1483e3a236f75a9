import IconMessage from '@tabler/icons-react-native/IconMessage';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/button';
import { useSendJobText } from '@/hooks/use-send-job-text';

export function OnMyWayButton({
  jobId,
  style,
}: {
  jobId: string;
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const sendOnMyWay = useSendJobText('onMyWay');

  return (
    <Button
      label="On my way"
      icon={IconMessage}
      variant="outline"
      style={style}
      onPress={() => sendOnMyWay.run(jobId)}
    />
  );
}
