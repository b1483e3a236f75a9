import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column, Row } from '@/components/ui/flex';
import { StoredImage } from '@/components/ui/stored-image';
import { Text } from '@/components/ui/text';
import { darkenUntilLegible } from '@/domain/color-contrast';
import { getLogoPath } from '@/domain/file-paths';
import type { Settings } from '@/schemas/settings';
import { ColorSchemeContext } from '@/theme/use-theme';

/** The top of a PDF. It is light in both color schemes, as paper is. */
export function LetterheadPreview({ settings }: { settings: Settings }): ReactElement {
  const { businessName, businessPhone, brandColor, logoFileId } = settings;

  return (
    <ColorSchemeContext value="light">
      <Card accessible accessibilityLabel="Preview of your PDF header">
        <Row gap="md">
          {logoFileId !== null && (
            <StoredImage path={getLogoPath(logoFileId)} contentFit="contain" style={styles.logo} />
          )}
          <Column fill>
            <Text size="lg" weight="bold" style={{ color: darkenUntilLegible(brandColor) }}>
              {businessName || 'Your business'}
            </Text>
            <Text size="sm" color="secondaryText">
              {businessPhone || 'Quotes, reports and invoices'}
            </Text>
          </Column>
        </Row>
        <View style={[styles.rule, { backgroundColor: brandColor }]} />
      </Card>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({ logo: { width: 56, height: 56 }, rule: { height: 4 } });
