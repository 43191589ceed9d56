import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { MainButton } from "./buttons";
import { layout } from "./layout";
import { useLook } from "./look";
import { chosenLabel, OptionPicker, type PickerRowProps } from "./OptionPicker";
import { Sheet } from "./Sheet";
import { ValueRow } from "./ValueRow";

/** On iOS the picker is a tall wheel, so the row opens it in a sheet. */
export function PickerRow<T extends string>({ testID, ...choice }: PickerRowProps<T>): ReactNode {
  const { t } = useTranslation();
  const { palette, fontFamily } = useLook();
  const [isOpen, setOpen] = useState(false);
  return (
    <View>
      <ValueRow
        icon="expand-more"
        testID={testID}
        label={choice.label}
        value={chosenLabel(choice)}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet label={choice.label} onClose={() => setOpen(false)}>
          <View style={layout.gutters}>
            <OptionPicker {...choice} itemStyle={{ color: palette.ink, fontFamily }} />
            <MainButton label={t("action.done")} onPress={() => setOpen(false)} />
          </View>
        </Sheet>
      )}
    </View>
  );
}
