import IconSignature from '@tabler/icons-react-native/IconSignature';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { SectionCard } from '@/components/ui/section-card';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { CUSTOMER_ABSENT_TEXT, REPORT_PHASE_LABELS } from '@/constants/report-text';
import { getSignaturePath } from '@/domain/file-paths';
import type { SnapshotContent } from '@/schemas/report-snapshot';
import { findFailureReason, type VerificationFailure } from '@/services/evidence/verify-report';
import { RADIUS, SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';
import { formatDateTimeAtOffset } from '@/utils/format-signed-time';

interface SignatureCardProps {
  content: SnapshotContent;
  failures: readonly VerificationFailure[];
}

/** One signature, below the waiver or statement that it confirms. */
export function SignatureCard({ content, failures }: SignatureCardProps): ReactElement {
  const styles = useStyles();
  const { phase, signer, signature, signedAt, utcOffsetMinutes } = content;
  const failureReason = findFailureReason(failures, signature.id);

  return (
    <SectionCard icon={IconSignature} title={`${REPORT_PHASE_LABELS[phase]} signature`}>
      <Text size="sm">{content.phase === 'checkIn' ? content.waiverText : content.statementText}</Text>
      {failureReason ? (
        <Notice tone="danger" message={`The signature isn’t shown because its file is ${failureReason}.`} />
      ) : (
        <View style={styles.paper}>
          <StoredImage
            accessible
            accessibilityLabel={`Signature of ${signer.name}`}
            path={getSignaturePath(signature.id)}
            contentFit="contain"
            style={styles.signature}
          />
        </View>
      )}
      <Column>
        <Text weight="semibold">{signer.name}</Text>
        <Text size="sm" color="secondaryText">
          {formatDateTimeAtOffset(signedAt, utcOffsetMinutes)}
        </Text>
      </Column>
      {signer.role === 'detailer' && <Notice tone="warning" message={CUSTOMER_ABSENT_TEXT} />}
    </SectionCard>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The ink is dark in both color schemes.
  paper: {
    padding: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.control,
    backgroundColor: 'white',
  },
  signature: { height: 96 },
}));
