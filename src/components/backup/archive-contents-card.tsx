import IconArchive from '@tabler/icons-react-native/IconArchive';
import type { ReactElement } from 'react';

import { SectionCard } from '@/components/ui/section-card';
import { Text } from '@/components/ui/text';
import { ValueRow } from '@/components/ui/value-row';
import type { ArchiveContents } from '@/schemas/archive-manifest';
import { formatBytes } from '@/utils/format-bytes';

interface ArchiveContentsCardProps {
  contents: ArchiveContents;
  byteSize: number;
}

const COUNT_LABELS: readonly [keyof ArchiveContents, string][] = [
  ['customerCount', 'Customers'],
  ['jobCount', 'Jobs'],
  ['signedReportCount', 'Signed reports'],
  ['photoCount', 'Photos'],
  ['paymentCount', 'Payments'],
];

export function ArchiveContentsCard({ contents, byteSize }: ArchiveContentsCardProps): ReactElement {
  return (
    <SectionCard
      icon={IconArchive}
      title="In this file"
      trailing={<Text weight="semibold">{formatBytes(byteSize)}</Text>}
    >
      {COUNT_LABELS.map(([name, label]) => (
        <ValueRow key={name} label={label} value={contents[name].toLocaleString('en-US')} />
      ))}
    </SectionCard>
  );
}
