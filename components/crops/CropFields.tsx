import type { ReactNode } from "react";
import { type Control, Controller, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { AREA_UNITS, type Crop, METHODS } from "@/advice/farm/crops";
import { MAX_HECTARES, readArea } from "@/input/area";

import { Choices, optionsOf } from "../ui/Choices";
import { Field } from "../ui/Field";
import { PickerRow } from "../ui/PickerRow";

export type PlotValues = Pick<Crop, "areaUnit" | "method"> & { area: string };

/** How large the plot is, and how it is watered. */
export function CropFields({ control }: { control: Control<PlotValues> }): ReactNode {
  const { t } = useTranslation();
  const unit = useController({ control, name: "areaUnit", rules: { deps: "area" } }).field;
  const method = useController({ control, name: "method" }).field;

  function validate(typed: string, { areaUnit }: PlotValues): string | true {
    const reading = readArea(typed, areaUnit);
    return !reading.fault || t(`crops.${reading.fault}`, { ...reading, limit: MAX_HECTARES });
  }

  return (
    <>
      <Controller
        control={control}
        name="area"
        rules={{ validate }}
        render={({ field: { ref, value, onChange, onBlur }, fieldState: { error } }) => (
          <Field
            ref={ref}
            label={t("crops.area")}
            inputMode="decimal"
            value={value}
            onChangeText={onChange}
            onBlur={onBlur}
            error={error?.message}
          />
        )}
      />
      <PickerRow
        label={t("crops.areaUnit")}
        options={optionsOf(AREA_UNITS, (each) => t(`crops.units.${each}`))}
        value={unit.value}
        onChange={unit.onChange}
      />
      <Choices
        label={t("crops.method")}
        options={optionsOf(METHODS, (each) => t(`crops.methods.${each}`))}
        value={method.value}
        onChange={method.onChange}
      />
    </>
  );
}
