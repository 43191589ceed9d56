import type { ReactNode } from "react";
import { type Control, Controller, type FieldPathByValue, type FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { lengthOf, tidy } from "@/input/text";

import { Field } from "./Field";

type Props<T extends FieldValues> = {
  control: Control<T>;
  name: FieldPathByValue<T, string>;
  label: string;
  whenEmpty: string;
  limit: number;
  testID: string;
};

/** A form's field for a name: more than spaces, and no longer than `limit`. */
export function NameField<T extends FieldValues>({
  control,
  name,
  whenEmpty,
  limit,
  ...shown
}: Props<T>): ReactNode {
  const { t } = useTranslation();

  function validate(typed: string): string | true {
    const length = lengthOf(tidy(typed));
    if (length === 0) return whenEmpty;
    return length <= limit || t("form.tooLong", { limit });
  }

  return (
    <Controller
      control={control}
      name={name}
      rules={{ validate }}
      render={({ field: { ref, value, onChange }, fieldState: { error } }) => (
        <Field {...shown} ref={ref} value={value} onChangeText={onChange} error={error?.message} />
      )}
    />
  );
}
