import IconMicrophone from '@tabler/icons-react-native/IconMicrophone';
import IconPlayerStopFilled from '@tabler/icons-react-native/IconPlayerStopFilled';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/flex';
import { Notice } from '@/components/ui/notice';
import { TextField } from '@/components/ui/text-field';
import { type DictationResult, useDictation } from '@/hooks/use-dictation';
import { MAX_NOTE_LENGTH } from '@/schemas/fields';

interface NoteFieldProps {
  label: string;
  placeholder: string;
  value: string;
  onChange(value: string): void;
  /** Shares the row of the Dictate button. */
  leadingButton?: ReactNode;
}

const RESULT_MESSAGES: Record<DictationResult, string | null> = {
  finished: null,
  retryable: 'Dictation stopped. Tap Dictate to try again, or type the note.',
  denied: 'Microphone access is off, so type the note instead.',
  unavailable: 'Offline dictation isn’t available on this device, so type the note instead.',
  downloading: 'Dictation will work once your phone has downloaded it. Type the note for now.',
};

/** A note that is dictated or typed. Dictation appends to the text that is there. */
export function NoteField({
  label,
  placeholder,
  value,
  onChange,
  leadingButton,
}: NoteFieldProps): ReactElement {
  const { isListening, startDictation, stopDictation } = useDictation();
  const [result, setResult] = useState<DictationResult>('finished');
  const inputRef = useRef<TextInput>(null);
  const message =
    value.length >= MAX_NOTE_LENGTH
      ? `This note is full at ${MAX_NOTE_LENGTH} characters.`
      : RESULT_MESSAGES[result];

  async function dictateNote(): Promise<void> {
    Keyboard.dismiss();
    setResult('finished');

    const dictationResult = await startDictation((transcript) =>
      onChange(`${value.trimEnd()} ${transcript}`.trimStart().slice(0, MAX_NOTE_LENGTH)),
    );

    setResult(dictationResult);
    if (dictationResult === 'denied' || dictationResult === 'unavailable') inputRef.current?.focus();
  }

  return (
    <Column gap="md">
      <Row align="stretch">
        {leadingButton}
        {isListening ? (
          <Button
            label="Stop"
            accessibilityLabel="Stop dictating"
            icon={IconPlayerStopFilled}
            variant="destructive"
            size="large"
            fill
            onPress={stopDictation}
          />
        ) : (
          <Button
            label="Dictate"
            icon={IconMicrophone}
            variant="outline"
            size="large"
            fill
            onPress={() => void dictateNote()}
          />
        )}
      </Row>
      {message && <Notice tone="warning" message={message} />}
      <TextField
        ref={inputRef}
        label={label}
        kind="note"
        size="large"
        placeholder={isListening ? 'Listening…' : placeholder}
        maxLength={MAX_NOTE_LENGTH}
        value={value}
        onChangeText={onChange}
        // The next transcript would replace what is typed.
        onFocus={stopDictation}
      />
    </Column>
  );
}
