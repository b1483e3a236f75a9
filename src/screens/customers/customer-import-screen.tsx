import type { ReactElement } from 'react';

import { ImportInstructions } from '@/components/customer-import/import-instructions';
import { ImportPreviewList } from '@/components/customer-import/import-preview-list';
import { ImportProgressBar } from '@/components/customer-import/import-progress-bar';
import { Screen } from '@/components/layouts/screen';
import { ScrollBody } from '@/components/layouts/scroll-body';
import { Card } from '@/components/ui/card';
import { useCustomerImport } from '@/hooks/use-customer-import';
import type { RootScreenProps } from '@/navigation/route-types';
import type { ImportRequest } from '@/services/customer-import/import-customers';
import { showToast } from '@/stores/toast';
import { formatCount } from '@/utils/format-text';

export function CustomerImportScreen({ navigation }: RootScreenProps<'CustomerImport'>): ReactElement {
  const { preview, refusalMessage, progress, chooseFile, saveCustomers } = useCustomerImport();

  async function finishImport(request: ImportRequest): Promise<void> {
    const outcome = await saveCustomers(request);
    if (!outcome.isSuccess) return;

    showToast(`Imported ${formatCount(outcome.result, 'customer')}`);
    // The user can leave this screen while a long import runs.
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Customers' });
  }

  function renderBody(): ReactElement {
    if (progress?.stage === 'reading') {
      return (
        <ScrollBody>
          <Card>
            <ImportProgressBar {...progress} />
          </Card>
        </ScrollBody>
      );
    }
    if (!preview) return <ImportInstructions refusalMessage={refusalMessage} onChooseFile={chooseFile} />;

    return (
      <ImportPreviewList
        preview={preview}
        progress={progress}
        onImport={finishImport}
        onChooseFile={chooseFile}
      />
    );
  }

  return (
    <Screen title="Import customers" subtitle={preview?.fileName}>
      {renderBody()}
    </Screen>
  );
}
