import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ContactButtons } from '@/components/customers/contact-buttons';
import { VEHICLE_SIZE_ICONS } from '@/components/customers/vehicle-row';
import { AdaptiveRow } from '@/components/ui/adaptive-row';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/flex';
import { Icon } from '@/components/ui/icon';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getThumbnailPath } from '@/domain/file-paths';
import { useNow } from '@/hooks/use-now';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { JobWithReports } from '@/services/jobs/job-overview';
import { RADIUS } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';
import { formatJobTime } from '@/utils/format-job-time';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

import { JobTextButton } from './job-text-button';

const COVER_SIZE = 64;

export function JobHeaderCard({ job }: { job: JobWithReports }): ReactElement {
  const styles = useStyles();
  const navigation = useRootNavigation();
  const now = useNow();

  const { customer, vehicle, address } = job;
  const coverPhotoId = job.reports.findLast((report) => report.coverPhotoId !== null)?.coverPhotoId;
  const vehicleText = joinDetails([formatVehicleName(vehicle), vehicle.color]);
  const timeText = formatJobTime(job, now);

  return (
    <Card>
      <Touchable
        accessibilityLabel={customer.name}
        accessibilityHint={joinDetails([vehicleText, timeText])}
        onPress={() => navigation.navigate('Customer', { customerId: customer.id })}
      >
        <AdaptiveRow>
          {coverPhotoId ? (
            <StoredImage path={getThumbnailPath(coverPhotoId)} style={styles.cover} />
          ) : (
            <View style={[styles.cover, styles.coverPlaceholder]}>
              <Icon icon={VEHICLE_SIZE_ICONS[vehicle.size]} size={32} color="primaryText" />
            </View>
          )}
          <Column fill>
            <Text size="lg" weight="bold">
              {customer.name}
            </Text>
            <Text size="sm" color="secondaryText">
              {vehicleText}
            </Text>
            <Text size="sm" weight="medium">
              {timeText}
            </Text>
          </Column>
        </AdaptiveRow>
      </Touchable>
      {address !== '' && (
        <Text size="sm" color="secondaryText" selectable>
          {address}
        </Text>
      )}
      <ContactButtons phone={customer.phone} address={address} />
      <JobTextButton job={job} now={now} />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  cover: { width: COVER_SIZE, height: COVER_SIZE, borderRadius: RADIUS.control },
  coverPlaceholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.primaryTint },
}));
