import IconPhoto from '@tabler/icons-react-native/IconPhoto';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { ThumbnailRow } from '@/components/customers/thumbnail-row';
import { ListLayout } from '@/components/layouts/list-layout';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import type { GalleryJob } from '@/db/repositories/gallery-repository';
import { useGalleryQuery } from '@/hooks/use-job-owner';
import type { RootScreenProps } from '@/navigation/route-types';
import { MAX_CONTENT_WIDTH } from '@/theme/tokens';
import { formatDate } from '@/utils/format-date';
import { formatCount, formatVehicleName, joinDetails } from '@/utils/format-text';

interface GalleryRow {
  type: 'heading' | 'thumbnails';
  job: GalleryJob;
  startIndex: number;
}

const PHONE_COLUMN_COUNT = 3;
const TABLET_COLUMN_COUNT = 4;

function buildGalleryRows(job: GalleryJob, columnCount: number): GalleryRow[] {
  const rows: GalleryRow[] = [{ type: 'heading', job, startIndex: 0 }];

  for (let startIndex = 0; startIndex < job.photos.length; startIndex += columnCount) {
    rows.push({ type: 'thumbnails', job, startIndex });
  }

  return rows;
}

export function GalleryScreen({ navigation, route }: RootScreenProps<'Gallery'>): ReactElement {
  const { owner, ownerName } = route.params;
  const galleryQuery = useGalleryQuery(owner);
  const columnCount =
    useWindowDimensions().width < MAX_CONTENT_WIDTH ? PHONE_COLUMN_COUNT : TABLET_COLUMN_COUNT;
  const rows = galleryQuery.data?.flatMap((job) => buildGalleryRows(job, columnCount));

  function renderRow({ type, job, startIndex }: GalleryRow): ReactElement {
    if (type === 'thumbnails')
      return <ThumbnailRow job={job} startIndex={startIndex} columnCount={columnCount} />;

    return (
      <Card variant="row">
        <ListRow
          title={formatVehicleName(job.vehicle)}
          subtitle={joinDetails([formatDate(job.startAt), formatCount(job.photos.length, 'photo')])}
          onPress={() => navigation.navigate('Job', { jobId: job.id })}
        />
      </Card>
    );
  }

  return (
    <ListLayout
      title="Photos"
      subtitle={ownerName}
      query={{ ...galleryQuery, data: rows }}
      getKey={({ type, job, startIndex }) => `${job.id}/${type}/${startIndex}`}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      emptyState={{ icon: IconPhoto, title: 'No photos yet' }}
    />
  );
}
