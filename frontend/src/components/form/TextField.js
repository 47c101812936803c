import { useId } from "react";
import { useController } from "react-hook-form";

import InputBox from "../ui/InputBox";
import Field from "./Field";

/** Enter sends the form, except where it starts a new line. */
export default function TextField({ form, name, label, hint, onChangeText, style, ...input }) {
  const noteId = useId();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name });

  function type(text) {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <InputBox
        ref={ref}
        aria-label={label}
        aria-describedby={invalid || hint ? noteId : undefined}
        invalid={invalid}
        value={String(value ?? "")}
        onChangeText={type}
        onBlur={onBlur}
        onSubmitEditing={input.multiline ? undefined : form.submit}
        inputStyle={style}
        {...input}
      />
    </Field>
  );
}
