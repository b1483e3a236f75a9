import IconTrash from '@tabler/icons-react-native/IconTrash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { AdaptiveRow } from '@/components/ui/adaptive-row';
import { Column } from '@/components/ui/flex';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { LineKind } from '@/domain/pricing';
import { type LineDraft, removeDraft, updateDraft } from '@/domain/service-selection';
import type { ServiceForm } from '@/hooks/use-service-selection';
import { useIsLargeText } from '@/theme/use-is-large-text';

interface LineEditorProps {
  form: ServiceForm;
  draft: LineDraft;
  /** Shows the label as text, leaving only the amount to edit. */
  isLabelFixed?: boolean;
}

const LINE_KIND_LABELS: Record<LineKind, string> = {
  package: 'Package',
  addOn: 'Add-on',
  surcharge: 'Surcharge',
  travel: 'Travel fee',
  discount: 'Discount',
  credit: 'Credit',
};

/** The label and amount fields of one line. */
export function LineEditor({ form, draft, isLabelFixed = false }: LineEditorProps): ReactElement {
  const isLargeText = useIsLargeText();
  const errors = form.getLineErrors(draft.key);
  const kindLabel = LINE_KIND_LABELS[draft.kind];
  const isTravelFee = draft.kind === 'travel';
  const isDiscount = draft.kind === 'discount';

  function applyChanges(changes: Partial<LineDraft>): void {
    form.setSelection((selection) => updateDraft(selection, draft.key, changes));
  }

  return (
    <Column gap="xs">
      <AdaptiveRow gap="sm" align="center">
        <Column fill>
          {isLabelFixed ? (
            <Text>{draft.label}</Text>
          ) : (
            <Input
              accessibilityLabel={`${kindLabel} name`}
              placeholder="What for?"
              autoCapitalize="sentences"
              autoFocus={draft.label === ''}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => KeyboardController.setFocusTo('next')}
              isInvalid={Boolean(errors?.label)}
              value={draft.label}
              onChangeText={(label) => applyChanges({ label })}
              trailing={
                !isTravelFee && (
                  <IconButton
                    icon={IconTrash}
                    label={`Remove ${draft.label || kindLabel}`}
                    color="secondaryText"
                    onPress={() => form.setSelection((selection) => removeDraft(selection, draft.key))}
                  />
                )
              }
            />
          )}
        </Column>
        <Column fill={isLargeText} style={!isLargeText && styles.amount}>
          <Input
            accessibilityLabel={isTravelFee ? kindLabel : `${kindLabel} amount`}
            placeholder="0.00"
            inputMode="decimal"
            selectTextOnFocus
            autoFocus={isDiscount && draft.amountText === ''}
            leading={<Text color="secondaryText">{isDiscount ? '−$' : '$'}</Text>}
            isInvalid={Boolean(errors?.amount)}
            value={draft.amountText}
            onChangeText={(amountText) => applyChanges({ amountText })}
          />
        </Column>
      </AdaptiveRow>
      {errors?.label ? <Notice tone="danger" message={errors.label} /> : null}
      {errors?.amount ? <Notice tone="danger" message={errors.amount} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ amount: { width: '40%', maxWidth: 180 } });
