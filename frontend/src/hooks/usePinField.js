import { useState } from "react";
import { useController } from "react-hook-form";

/** A form's `position`. While it is `placing`, its screen shows a PinPicker in place of the form. */
export default function usePinField(form) {
  const { field } = useController({ control: form.control, name: "position" });
  const [moving, setMoving] = useState(false);
  const [justPlaced, setJustPlaced] = useState(false);

  return {
    position: field.value,
    placing: moving || !field.value,
    /** False for a position that came with the form or from its draft. */
    justPlaced,
    move: () => setMoving(true),
    cancel: () => setMoving(false),
    place(position) {
      field.onChange(position);
      setJustPlaced(true);
      setMoving(false);
    },
  };
}
