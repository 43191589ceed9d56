import { Picker, type PickerProps } from "@react-native-picker/picker";
import type { ReactNode } from "react";

import type { ChoiceProps } from "./Choices";

export type PickerRowProps<T> = ChoiceProps<T> & { testID?: string };

export function chosenLabel<T>({ options, value }: ChoiceProps<T>): string {
  return options.find((option) => option.value === value)?.label ?? "";
}

type Props<T> = PickerRowProps<T> & Pick<PickerProps, "style" | "itemStyle" | "onFocus" | "onBlur">;

/** The platform's own picker. Each PickerRow shows it in its platform's way. */
export function OptionPicker<T extends string>({
  label,
  options,
  value,
  onChange,
  ...props
}: Props<T>): ReactNode {
  return (
    <Picker
      {...props}
      accessibilityLabel={label}
      selectedValue={value}
      onValueChange={(chosen) => onChange(chosen)}
    >
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
}
