import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { useSelector } from "react-redux";

import Touchable from "../ui/Touchable.js";
import { nativePickerProps } from "./pickerValues.js";

export default function PickerButton({ label, spokenValue, style, children, ...picker }) {
  const is24Hour = useSelector((state) => state.device.locale.uses24HourClock);
  const open = () =>
    DateTimePickerAndroid.open({
      ...nativePickerProps(picker),
      is24Hour,
      startOnYearSelection: true,
    });

  return (
    <Touchable aria-label={label} aria-valuetext={spokenValue} style={style} onPress={open}>
      {children}
    </Touchable>
  );
}
