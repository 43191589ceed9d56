import type { ReactNode } from "react";
import { type Control, useController } from "react-hook-form";

import { MODES } from "@/advice/advice";
import { usePlaces } from "@/stores/hooks";
import { MAX_LABEL_LENGTH, type Place, PLACE_TYPES } from "@/stores/place";

import { Choices, optionsOf } from "../ui/Choices";
import { NameField } from "../ui/NameField";
import { PickerRow } from "../ui/PickerRow";
import { useWords } from "../ui/useWords";

export type PlaceValues = Pick<
  Place,
  "label" | "type" | "modeOverride" | "isCurrentLocation" | "sortOrder"
>;

type Props = { control: Control<PlaceValues>; canFollow: boolean; canReorder: boolean };

export function PlaceFields({ control, canFollow, canReorder }: Props): ReactNode {
  const { t } = useWords(null).words;
  const places = usePlaces();
  const type = useController({ control, name: "type" }).field;
  const mode = useController({ control, name: "modeOverride" }).field;
  const follows = useController({ control, name: "isCurrentLocation" }).field;
  const order = useController({ control, name: "sortOrder" }).field;

  return (
    <>
      <NameField
        control={control}
        name="label"
        testID="place-label"
        label={t("places.label")}
        whenEmpty={t("places.labelRequired")}
        limit={MAX_LABEL_LENGTH}
      />
      <PickerRow
        label={t("places.type")}
        options={optionsOf(PLACE_TYPES, (each) => t(`places.types.${each}`))}
        value={type.value}
        onChange={(next) => {
          type.onChange(next);
          if (next === "farm" && mode.value === null) mode.onChange("farmer");
        }}
      />
      <Choices
        label={t("mode.label")}
        options={optionsOf([...MODES, null], (each) => t(`mode.${each ?? "default"}`))}
        value={mode.value}
        onChange={mode.onChange}
      />
      {canFollow && (
        <Choices
          label={t("places.movement")}
          options={optionsOf([false, true], (each) => t(each ? "places.follow" : "places.stay"))}
          value={follows.value}
          onChange={follows.onChange}
        />
      )}
      {canReorder && places.length > 1 && (
        <PickerRow
          label={t("places.order")}
          options={places.map((_, index) => ({
            value: String(index),
            label: t("places.orderValue", { number: index + 1, total: places.length }),
          }))}
          value={String(order.value)}
          onChange={(position) => order.onChange(Number(position))}
        />
      )}
    </>
  );
}
