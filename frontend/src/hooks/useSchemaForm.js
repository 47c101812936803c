import { zodResolver } from "@hookform/resolvers/zod";
import { useRef, useState } from "react";
import { useForm } from "react-hook-form";

/**
 * A form checked by the schema that the server uses too. When `onSubmit` throws, the server's
 * objections go beside their fields, and any other failure to `FormError`.
 */
export default function useSchemaForm(schema, { onSubmit, ...options }) {
  const form = useForm({ resolver: zodResolver(schema), ...options });
  const [failure, setFailure] = useState(null);
  const sending = useRef(false);

  function showFailure(error) {
    const values = form.getValues();
    const refused = Object.entries(error.fields ?? {}).filter(
      ([path]) => path.split(".")[0] in values,
    );
    refused.forEach(([path, message], index) =>
      form.setError(path, { message }, { shouldFocus: index === 0 }),
    );
    if (refused.length === 0) setFailure(error);
  }

  async function submit() {
    // The keyboard's Enter key still works while the button shows its spinner.
    if (sending.current) return;
    sending.current = true;
    setFailure(null);
    try {
      await form.handleSubmit((values) => onSubmit(values))();
    } catch (error) {
      showFailure(error);
    } finally {
      sending.current = false;
    }
  }

  return { ...form, submit, failure, busy: form.formState.isSubmitting };
}
