import IconCircleCheck from '@tabler/icons-react-native/IconCircleCheck';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionCard } from '@/components/ui/section-card';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import type { QuoteSummary } from '@/db/repositories/quote-repository';
import { getSignaturePath } from '@/domain/file-paths';
import { SIGNATURE_BACKGROUND_COLOR } from '@/domain/signature';
import { RADIUS, SPACING } from '@/theme/tokens';
import { formatDateTime } from '@/utils/format-date';

export function QuoteApprovalCard({ quote }: { quote: QuoteSummary }): ReactElement | null {
  const { approvedAt, approvalSignatureFileId } = quote;
  if (approvedAt === null) return null;

  return (
    <SectionCard icon={IconCircleCheck} title="Approval">
      {approvalSignatureFileId ? (
        <View style={styles.background}>
          <StoredImage
            accessible
            accessibilityLabel="Customer’s signature"
            path={getSignaturePath(approvalSignatureFileId)}
            contentFit="contain"
            style={styles.signature}
          />
        </View>
      ) : null}
      <Text color="secondaryText">
        {`${approvalSignatureFileId ? 'Signed' : 'Marked approved'} ${formatDateTime(approvedAt)}`}
      </Text>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  background: {
    padding: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: SIGNATURE_BACKGROUND_COLOR,
  },
  signature: { height: 88 },
});
