import IconHistory from '@tabler/icons-react-native/IconHistory';
import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import type { ReactElement } from 'react';

import { JobHistoryRow } from '@/components/jobs/job-history-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import type { JobOwner } from '@/domain/job-owner';
import { useRootNavigation } from '@/navigation/use-root-navigation';
import type { OwnerHistory } from '@/services/customers/overviews';
import { formatDate } from '@/utils/format-date';
import { formatVehicleName, joinDetails } from '@/utils/format-text';

import { ThumbnailRow } from './thumbnail-row';

interface HistoryCardsProps {
  owner: JobOwner;
  ownerName: string;
  history: OwnerHistory;
}

const PREVIEW_PHOTO_COUNT = 4;

/** The latest jobs and photos of a customer or a vehicle, with links to all of them. */
export function HistoryCards({ owner, ownerName, history }: HistoryCardsProps): ReactElement {
  const navigation = useRootNavigation();
  const { recentJobs, hasOlderJobs, latestGalleryJob } = history;

  function openAllJobs(): void {
    navigation.navigate('JobHistory', { owner, ownerName });
  }

  function openAllPhotos(): void {
    navigation.navigate('Gallery', { owner, ownerName });
  }

  return (
    <>
      <SectionCard
        icon={IconHistory}
        title="Jobs"
        action={hasOlderJobs ? { label: 'All jobs', onPress: openAllJobs } : undefined}
      >
        {recentJobs.map((job) => (
          <JobHistoryRow key={job.id} job={job} />
        ))}
        {recentJobs.length === 0 && <Text color="secondaryText">No jobs yet</Text>}
      </SectionCard>
      {latestGalleryJob && (
        <SectionCard icon={IconPhoto} title="Photos" action={{ label: 'All photos', onPress: openAllPhotos }}>
          <ThumbnailRow job={latestGalleryJob} startIndex={0} columnCount={PREVIEW_PHOTO_COUNT} />
          <Text size="sm" color="secondaryText">
            {joinDetails([formatVehicleName(latestGalleryJob.vehicle), formatDate(latestGalleryJob.startAt)])}
          </Text>
        </SectionCard>
      )}
    </>
  );
}
