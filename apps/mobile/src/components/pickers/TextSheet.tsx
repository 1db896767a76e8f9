import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../Button';
import { explain } from '../feedback';
import { Field } from '../Field';
import { Sheet } from '../Sheet';

interface TextSheetProps {
  title: string;
  label: string;
  hint: string;
  initial: string;
  /** If it fails, the sheet stays open with the text and the reason. */
  onSave: (text: string) => void | Promise<void>;
  onClose: () => void;
}

export function TextSheet({
  title,
  initial,
  onSave,
  onClose,
  ...field
}: TextSheetProps): ReactElement {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  // Focusing it while the sheet is still off screen makes a browser scroll the sheet out of place.
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const saveAndClose = async (): Promise<void> => {
    // A draft takes the text at once. Not waiting for it closes the sheet in the same render.
    const writing = onSave(text);
    if (writing) await writing;
    onClose();
  };
  const save = (): void => void saveAndClose().catch((cause) => setError(explain(cause)));

  return (
    <Sheet
      title={title}
      onClose={onClose}
      dirty={text !== initial}
      onOpened={() => input.current?.focus()}
    >
      <Field
        {...field}
        ref={input}
        selectTextOnFocus
        value={text}
        error={error}
        returnKeyType="done"
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
        onSubmitEditing={save}
      />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
