import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { MarkNumber } from '@/components/diagram/mark-number';
import { VehicleDiagram } from '@/components/diagram/vehicle-diagram';
import type { PhotoSelection } from '@/components/photos/photo-viewer';
import { Column, Row } from '@/components/ui/flex';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SignedMark } from '@/schemas/report-snapshot';
import { listCloseups } from '@/services/evidence/report-photos';
import type { UnsignedCheckIn } from '@/services/evidence/unsigned-report';
import { findFailureReason, type VerificationFailure } from '@/services/evidence/verify-report';
import { TARGET_SIZE } from '@/theme/tokens';
import { describeMark } from '@/utils/describe-mark';

import { EvidencePhoto } from './evidence-photo';
import { selectPhoto } from './select-photo';

interface MarkRowProps {
  mark: SignedMark;
  failures: readonly VerificationFailure[];
  onOpenCloseup(photoId: string): void;
}

interface MarkListProps {
  checkIn: UnsignedCheckIn;
  failures?: readonly VerificationFailure[];
  onOpenPhoto(selection: PhotoSelection): void;
}

/** Unlike `ListRow`, it never truncates: the signer must be able to read every word. */
function MarkRow({ mark, failures, onOpenCloseup }: MarkRowProps): ReactElement {
  const { closeup } = mark;
  const failureReason = closeup && findFailureReason(failures, closeup.id);

  const content = (
    <Row gap="md">
      <MarkNumber number={mark.number} type={mark.type} />
      <Column fill>
        <Text weight="semibold">{describeMark(mark)}</Text>
        {mark.note ? (
          <Text size="sm" color="secondaryText">
            {mark.note}
          </Text>
        ) : null}
      </Column>
      {closeup && <EvidencePhoto photoId={closeup.id} failureReason={failureReason} style={styles.closeup} />}
    </Row>
  );

  if (!closeup || failureReason) return content;

  return (
    <Touchable
      accessibilityLabel={`Mark ${mark.number}, ${describeMark(mark)}`}
      accessibilityHint={mark.note}
      size="large"
      onPress={() => onOpenCloseup(closeup.id)}
    >
      {content}
    </Touchable>
  );
}

/** The diagram, then each mark in plain language with its note and close-up. */
export function MarkList({ checkIn, failures = [], onOpenPhoto }: MarkListProps): ReactElement {
  return (
    <>
      <VehicleDiagram body={checkIn.diagramBody} marks={checkIn.marks} />
      {checkIn.marks.map((mark) => (
        <MarkRow
          key={mark.number}
          mark={mark}
          failures={failures}
          onOpenCloseup={(photoId) => onOpenPhoto(selectPhoto(listCloseups(checkIn), photoId, failures))}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ closeup: { width: TARGET_SIZE.large, height: TARGET_SIZE.large } });
