import IconScale from '@tabler/icons-react-native/IconScale';
import IconShieldLock from '@tabler/icons-react-native/IconShieldLock';
import Constants from 'expo-constants';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/layouts/screen';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/theme/tokens';

import appIcon from '../../../assets/icon.png';

export function AboutScreen(): ReactElement {
  return (
    <Screen title="About">
      <ScrollBody>
        <Card>
          <ListRow
            leading={<Image source={appIcon} style={styles.icon} />}
            title="Curbshine"
            subtitle={`Version ${Constants.expoConfig?.version ?? ''}`}
          />
        </Card>
        <SectionCard icon={IconShieldLock} title="Privacy">
          <Text>
            Curbshine collects no data. There’s no account, no server, no analytics and no advertising.
          </Text>
          <Text>
            Your customers, photos and payments are stored on this device. Curbshine passes them on only when
            you send a PDF, export a file, or turn on sync or the calendar. Dictation and VIN scanning run on
            the device.
          </Text>
          <Text>We hold no copy of your records, so keep a backup.</Text>
        </SectionCard>
        <SectionCard icon={IconScale} title="Not legal advice">
          <Text>
            A condition report records a vehicle’s condition as the customer confirms it. Neither the report
            nor the standard waiver is legal advice.
          </Text>
        </SectionCard>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ icon: { width: 56, height: 56, borderRadius: RADIUS.card } });
