import { useState } from "react";

import MenuRow from "./MenuRow";
import PickerSheet from "./PickerSheet";

/** A menu row that shows a choice, and opens a PickerSheet to change it. */
export default function PickerRow({ icon, title, options, value, onChange, trailing }) {
  const [picking, setPicking] = useState(false);
  return (
    <>
      <MenuRow
        icon={icon}
        title={title}
        value={options.find((option) => option.value === value)?.label}
        trailing={trailing}
        aria-haspopup="dialog"
        onPress={() => setPicking(true)}
      />
      <PickerSheet
        visible={picking}
        onClose={() => setPicking(false)}
        title={title}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
