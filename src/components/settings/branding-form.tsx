import { zodResolver } from '@hookform/resolvers/zod';
import IconPalette from '@tabler/icons-react-native/IconPalette';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import ColorPicker, { HueSlider, Panel1 } from 'reanimated-color-picker';

import { EditorLayout } from '@/components/layouts/editor-layout';
import { FormTextField } from '@/components/ui/form-text-field';
import { SectionCard } from '@/components/ui/section-card';
import { useSaveSettings } from '@/hooks/use-save-settings';
import type { Settings } from '@/schemas/settings';
import { brandingSchema, colorField } from '@/schemas/settings-forms';
import { RADIUS, SPACING, TARGET_SIZE } from '@/theme/tokens';

import { LetterheadPreview } from './letterhead-preview';
import { LogoCard } from './logo-card';

export function BrandingForm({ settings }: { settings: Settings }): ReactElement {
  const saveSettings = useSaveSettings();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(brandingSchema),
    defaultValues: { brandColor: settings.brandColor },
  });
  const typedColor = useWatch({ control, name: 'brandColor' });
  const brandColor = colorField.safeParse(typedColor).data ?? settings.brandColor;

  return (
    <EditorLayout title="Logo and color" isDirty={formState.isDirty} onSubmit={handleSubmit(saveSettings)}>
      <LetterheadPreview settings={{ ...settings, brandColor }} />
      <LogoCard hasLogo={settings.logoFileId !== null} />
      <SectionCard icon={IconPalette} title="Color">
        <ColorPicker
          value={brandColor}
          boundedThumb
          sliderThickness={TARGET_SIZE.regular}
          style={styles.picker}
          onCompleteJS={({ hex }) => setValue('brandColor', hex, { shouldDirty: true, shouldValidate: true })}
        >
          <Panel1 accessibilityLabel="Shade" style={styles.panel} />
          <HueSlider accessibilityLabel="Hue" style={styles.slider} />
        </ColorPicker>
        <FormTextField
          control={control}
          name="brandColor"
          label="Color code"
          kind="code"
          autoCapitalize="none"
        />
      </SectionCard>
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  picker: { gap: SPACING.md },
  panel: { height: 140, borderRadius: RADIUS.control },
  slider: { borderRadius: RADIUS.control },
});
