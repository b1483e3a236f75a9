import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MarkNumber } from '@/components/diagram/mark-number';
import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/flex';
import { ListRow } from '@/components/ui/list-row';
import { StoredImage } from '@/components/ui/stored-image';
import type { DraftMark } from '@/db/repositories/report-draft-repository';
import type { DiagramBody } from '@/domain/diagram/diagram-body';
import { getThumbnailPath } from '@/domain/file-paths';
import { RADIUS } from '@/theme/tokens';
import { describeDraftMark } from '@/utils/describe-mark';
import { joinDetails } from '@/utils/format-text';

interface MarkListProps {
  body: DiagramBody;
  marks: readonly DraftMark[];
  onOpenMark(markId: string): void;
}

export function MarkList({ body, marks, onOpenMark }: MarkListProps): ReactElement {
  return (
    <Column>
      {marks.map((mark, index) => (
        <Fragment key={mark.id}>
          {index > 0 && <Divider />}
          <ListRow
            title={describeDraftMark(body, mark)}
            subtitle={joinDetails([mark.closeupPhoto ? null : 'No close-up yet', mark.note])}
            leading={<MarkNumber number={index + 1} type={mark.type} />}
            trailing={
              mark.closeupPhoto && (
                <StoredImage path={getThumbnailPath(mark.closeupPhoto.id)} style={styles.thumbnail} />
              )
            }
            size="large"
            onPress={() => onOpenMark(mark.id)}
          />
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56, borderRadius: RADIUS.control } });
