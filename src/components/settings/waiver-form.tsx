import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { DEFAULT_WAIVER_TEXT } from '@/constants/legal-text';
import { useSaveSettings } from '@/hooks/use-save-settings';
import { waiverSchema } from '@/schemas/settings-forms';

export function WaiverForm({ customWaiverText }: { customWaiverText: string | null }): ReactElement {
  const saveSettings = useSaveSettings();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(waiverSchema),
    defaultValues: { waiverText: customWaiverText ?? DEFAULT_WAIVER_TEXT },
  });

  const saveWaiver = handleSubmit(({ waiverText }) =>
    saveSettings({ customWaiverText: waiverText === DEFAULT_WAIVER_TEXT ? null : waiverText }),
  );

  return (
    <EditorLayout title="Waiver" isDirty={formState.isDirty} onSubmit={saveWaiver}>
      <Card>
        <FormTextField
          control={control}
          name="waiverText"
          label="What the customer agrees to"
          kind="note"
          numberOfLines={12}
        />
        <Button
          label="Use the standard wording"
          variant="outline"
          onPress={() =>
            setValue('waiverText', DEFAULT_WAIVER_TEXT, { shouldDirty: true, shouldValidate: true })
          }
        />
      </Card>
      <Notice message="A signed report keeps the wording that was signed. This isn’t legal advice; ask a lawyer what holds in your state." />
    </EditorLayout>
  );
}
