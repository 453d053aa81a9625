import { useState } from "react";

import Touchable from "../ui/Touchable.js";
import WheelSheet from "./WheelSheet.js";

export default function PickerButton({ label, spokenValue, style, children, ...picker }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={spokenValue}
        style={style}
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      {isOpen && <WheelSheet title={label} {...picker} onClose={() => setIsOpen(false)} />}
    </>
  );
}
