import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import type { JobSummary } from '@/db/repositories/job-summary-repository';
import { SPACING } from '@/theme/tokens';
import { getFirstName, joinDetails } from '@/utils/format-text';

/** The grid has fixed dimensions, so its text scales less than other text. The day list has no such limit. */
export const MAX_GRID_FONT_SCALE = 1.2;
/** From this width, a block has room for full names and the address. */
export const WIDE_BLOCK_WIDTH = 88;

const MIN_NAME_WIDTH = 32;

interface JobBlockLabelProps {
  job: JobSummary;
  width: number;
  hasTime: boolean;
}

function abbreviateName(name: string, width: number): string {
  if (width >= WIDE_BLOCK_WIDTH) return name;
  if (width >= MIN_NAME_WIDTH) return getFirstName(name);

  const [initial = ''] = name;
  return initial;
}

export function JobBlockLabel({ job, width, hasTime }: JobBlockLabelProps): ReactElement {
  const hasDetailLine = hasTime && width >= MIN_NAME_WIDTH;
  const timeText = format(job.startAt, 'h:mm');

  return (
    <View style={styles.label}>
      <Text
        size="xs"
        weight="bold"
        color="onFill"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
      >
        {abbreviateName(job.customer.name, width)}
      </Text>
      {hasDetailLine && (
        <Text size="xs" color="onFill" numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
          {width >= WIDE_BLOCK_WIDTH ? joinDetails([timeText, job.vehicle.model]) : timeText}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACING.xs, paddingLeft: SPACING.xs } });
