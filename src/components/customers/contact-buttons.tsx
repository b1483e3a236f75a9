import IconMail from '@tabler/icons-react-native/IconMail';
import IconMapPin from '@tabler/icons-react-native/IconMapPin';
import IconMessage from '@tabler/icons-react-native/IconMessage';
import IconPhone from '@tabler/icons-react-native/IconPhone';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Row } from '@/components/ui/flex';
import { useCallPhone, useOpenMap, useOpenTextComposer } from '@/hooks/use-contact-actions';
import { useOpenMailComposer } from '@/hooks/use-customers';
import { SPACING } from '@/theme/tokens';

interface ContactButtonsProps {
  phone: string;
  email?: string;
  address: string;
}

const MAX_BUTTONS_PER_ROW = 3;

/** One button for each way to reach a customer. An empty value has no button. */
export function ContactButtons({ phone, email = '', address }: ContactButtonsProps): ReactElement | null {
  const actions = [
    { label: 'Call', icon: IconPhone, target: phone, mutation: useCallPhone() },
    { label: 'Text', icon: IconMessage, target: phone, mutation: useOpenTextComposer() },
    { label: 'Mail', icon: IconMail, target: email, mutation: useOpenMailComposer() },
    { label: 'Map', icon: IconMapPin, target: address, mutation: useOpenMap() },
  ].filter(({ target }) => target !== '');

  if (actions.length === 0) return null;

  return (
    <Row align="stretch" wrap>
      {actions.map(({ label, icon, target, mutation }) => (
        <Button
          key={label}
          variant="outline"
          icon={icon}
          label={label}
          onPress={() => mutation.run(target)}
          style={[styles.button, actions.length > MAX_BUTTONS_PER_ROW && styles.twoPerRow]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  twoPerRow: { flexBasis: '40%' },
});
