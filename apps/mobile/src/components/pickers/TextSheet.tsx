import { useState, type ReactElement } from 'react';
import { Button } from '../Button';
import { explain } from '../feedback';
import { Field } from '../Field';
import { Sheet } from '../Sheet';

interface TextSheetProps {
  title: string;
  label: string;
  hint: string;
  initial: string;
  /** If it rejects, the sheet stays open with the text and the reason. */
  onSave: (text: string) => Promise<void>;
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
  const save = (): void => void onSave(text).then(onClose, (cause) => setError(explain(cause)));

  return (
    <Sheet title={title} onClose={onClose} dirty={text !== initial}>
      <Field
        {...field}
        autoFocus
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
