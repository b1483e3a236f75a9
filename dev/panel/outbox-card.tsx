import IconSend from '@tabler/icons-react-native/IconSend';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { SectionCard } from '@/components/ui/section-card';
import { openOutgoingFile } from '@dev/browser/open-outgoing-file';
import type { FakeServices } from '@dev/fakes/create-fake-services';

export function OutboxCard({
  fakes: { files, linking, messaging, sharing },
}: {
  fakes: FakeServices;
}): ReactElement {
  const messages = [
    ...messaging.texts.map((text) => ({ title: `Text to ${text.phone}`, subtitle: text.body })),
    ...messaging.mails.map((mail) => ({ title: `Mail to ${mail.email}`, subtitle: mail.body })),
    ...sharing.sharedTexts.map((text) => ({ title: 'Shared text', subtitle: text })),
    ...[...linking.openedUrls, ...linking.openedAddresses].map((target) => ({
      title: 'Opened',
      subtitle: target,
    })),
  ];
  const attachments = [...messaging.texts, ...messaging.mails].flatMap((message) => message.attachment ?? []);

  return (
    <SectionCard icon={IconSend} title="Sent since launch">
      {messages.map((message, index) => (
        <ListRow key={index} {...message} />
      ))}
      {[...sharing.sharedFiles, ...attachments].map((file, index) => (
        <ListRow key={index} title={file.fileName} onPress={() => openOutgoingFile(files, file)} />
      ))}
    </SectionCard>
  );
}
