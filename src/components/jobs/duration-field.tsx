import IconMinus from '@tabler/icons-react-native/IconMinus';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { FieldFrame, useInputBoxStyles } from '@/components/ui/field-frame';
import { Column } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { decrementDuration, incrementDuration } from '@/domain/job-time';
import { formatDuration } from '@/utils/format-date';

interface DurationFieldProps {
  durationMinutes: number;
  error?: string;
  onChange(durationMinutes: number): void;
}

export function DurationField({ durationMinutes, error, onChange }: DurationFieldProps): ReactElement {
  const boxStyles = useInputBoxStyles();
  const durationText = formatDuration(durationMinutes);

  return (
    <FieldFrame label="Duration" error={error}>
      <View style={boxStyles.box}>
        <Column fill>
          <Text accessibilityLabel={`Duration, ${durationText}`} aria-live="polite">
            {durationText}
          </Text>
        </Column>
        <IconButton
          icon={IconMinus}
          label="Shorter"
          color="primaryText"
          onPress={() => onChange(decrementDuration(durationMinutes))}
        />
        <IconButton
          icon={IconPlus}
          label="Longer"
          color="primaryText"
          onPress={() => onChange(incrementDuration(durationMinutes))}
        />
      </View>
    </FieldFrame>
  );
}
