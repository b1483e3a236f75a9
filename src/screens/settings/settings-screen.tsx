import IconBuildingStore from '@tabler/icons-react-native/IconBuildingStore';
import IconCash from '@tabler/icons-react-native/IconCash';
import IconClipboardCheck from '@tabler/icons-react-native/IconClipboardCheck';
import IconDatabase from '@tabler/icons-react-native/IconDatabase';
import IconInfoCircle from '@tabler/icons-react-native/IconInfoCircle';
import type { ReactElement } from 'react';

import { BackupSettingsRows } from '@/components/backup/backup-settings-rows';
import { DetailLayout } from '@/components/layouts/detail-layout';
import { SubscriptionCard } from '@/components/tier/subscription-card';
import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { CalendarMirrorSwitch } from '@/components/week/calendar-mirror-switch';
import { formatMoney, formatTaxRate } from '@/domain/money';
import { useSettingsQuery } from '@/hooks/use-settings';
import { useHasFeature } from '@/hooks/use-tier';
import type { RootScreenProps } from '@/navigation/route-types';

const PRO_BADGE = <Badge label="Pro" tone="success" />;

export function SettingsScreen({ navigation: { navigate } }: RootScreenProps<'Settings'>): ReactElement {
  const settingsQuery = useSettingsQuery();
  const brandingBadge = useHasFeature('branding') ? undefined : PRO_BADGE;
  const waiverBadge = useHasFeature('customWaiver') ? undefined : PRO_BADGE;

  return (
    <DetailLayout title="Settings" query={settingsQuery}>
      {({ businessName, taxRateMilliPercent, defaultTravelFeeCents }) => (
        <>
          <SubscriptionCard />
          <SectionCard icon={IconBuildingStore} title="Business">
            <ListRow
              title="Business profile"
              subtitle={businessName || 'Name and contact details'}
              onPress={() => navigate('BusinessProfile')}
            />
            <ListRow
              title="Logo and color"
              subtitle="On quotes, reports and invoices"
              trailing={brandingBadge}
              onPress={() => navigate('Branding')}
            />
          </SectionCard>
          <SectionCard icon={IconCash} title="Prices and payments">
            <ListRow
              title="Packages"
              subtitle="Prices by vehicle size"
              onPress={() => navigate('Packages')}
            />
            <ListRow title="Add-ons" subtitle="Extras at a flat price" onPress={() => navigate('AddOns')} />
            <ListRow
              title="Tax and invoices"
              subtitle={`${formatTaxRate(taxRateMilliPercent)} sales tax · ${formatMoney(defaultTravelFeeCents)} travel fee`}
              onPress={() => navigate('Invoicing')}
            />
            <ListRow
              title="Payment links"
              subtitle="QR codes on your invoices"
              onPress={() => navigate('PaymentLinks')}
            />
          </SectionCard>
          <SectionCard icon={IconClipboardCheck} title="Condition reports">
            <ListRow
              title="Waiver"
              subtitle="What customers sign at check-in"
              trailing={waiverBadge}
              onPress={() => navigate('Waiver')}
            />
            <ListRow
              title="Hand-over PIN"
              subtitle="Unlocks the app after a customer signs"
              onPress={() => navigate('PinSettings')}
            />
            <ListRow
              title="Find a report"
              subtitle="By the code on a customer’s PDF"
              onPress={() => navigate('FindReport')}
            />
          </SectionCard>
          <SectionCard icon={IconDatabase} title="Your data">
            <BackupSettingsRows />
            <CalendarMirrorSwitch />
          </SectionCard>
          <Card variant="row">
            <ListRow icon={IconInfoCircle} title="About Curbshine" onPress={() => navigate('About')} />
          </Card>
        </>
      )}
    </DetailLayout>
  );
}
