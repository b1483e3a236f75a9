import IconAlertTriangle from '@tabler/icons-react-native/IconAlertTriangle';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement } from 'react';

import { Column, Row } from './flex';
import { Icon } from './icon';
import { Text, type TextColor } from './text';

type NoticeTone = 'info' | 'warning' | 'danger';

interface NoticeProps {
  message: string;
  tone?: NoticeTone;
}

const TONE_COLORS: Record<NoticeTone, TextColor> = {
  info: 'secondaryText',
  warning: 'warningText',
  danger: 'destructiveText',
};

/** An inline hint, warning or error. */
export function Notice({ message, tone = 'info' }: NoticeProps): ReactElement {
  const color = TONE_COLORS[tone];

  return (
    <Row align="flex-start">
      <Icon icon={tone === 'info' ? IconInfoCircle : IconAlertTriangle} color={color} />
      <Column fill>
        <Text size="sm" color={color} aria-live="polite">
          {message}
        </Text>
      </Column>
    </Row>
  );
}
