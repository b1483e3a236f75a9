import { useNavigation } from '@react-navigation/native';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column, Row } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/theme/tokens';
import { createStylesHook } from '@/theme/use-theme';

import { useIsTabScreen } from './use-bottom-inset';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Replaces the back button. */
  headerLeading?: ReactNode;
  /** Static content after the title, such as a status badge. */
  headerStatus?: ReactNode;
  /** Icon buttons at the end of the header. */
  headerActions?: ReactNode;
}

const MAX_HEADER_FONT_SCALE = 1.4;

export function ScreenHeader({
  title,
  subtitle,
  headerLeading,
  headerStatus,
  headerActions,
}: ScreenHeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isTabScreen = useIsTabScreen();
  const backButton = !isTabScreen && (
    <IconButton icon={IconChevronLeft} label="Back" onPress={() => navigation.goBack()} />
  );

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={[styles.row, isTabScreen && styles.tabRow]}>
        {headerLeading ?? backButton}
        <Column fill style={styles.titles}>
          <Text
            role="heading"
            size={isTabScreen ? 'xl' : 'lg'}
            weight={isTabScreen ? 'bold' : 'semibold'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              size="sm"
              color="secondaryText"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {subtitle}
            </Text>
          ) : null}
        </Column>
        {headerStatus ? (
          <Row style={[styles.status, !headerActions && styles.lastStatus]}>{headerStatus}</Row>
        ) : null}
        {headerActions}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  header: { borderBottomWidth: 1, borderBottomColor: colors.border, backgroundColor: colors.card },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: SPACING.xs },
  tabRow: { minHeight: 72, paddingLeft: SPACING.lg },
  titles: { paddingVertical: SPACING.xs },
  status: { marginLeft: SPACING.sm },
  lastStatus: { marginRight: SPACING.md },
}));
