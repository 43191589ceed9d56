import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { layout } from "./layout";
import { Caption, Text } from "./Text";
import { Touch } from "./Touch";
import { Underline } from "./Underline";

type Option<T> = { value: T; label: string; picture?: ReactNode; testID?: string };

export type ChoiceProps<T> = {
  label: string;
  options: Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
};

export function optionsOf<T>(values: readonly T[], labelOf: (value: T) => string): Option<T>[] {
  return values.map((value) => ({ value, label: labelOf(value) }));
}

type Props<T> = ChoiceProps<T> & { stacked?: boolean; hint?: string };

/** Every option in sight, with the chosen one underlined. */
export function Choices<T>({
  label,
  options,
  value,
  onChange,
  stacked,
  hint,
}: Props<T>): ReactNode {
  return (
    <View>
      <Caption>{label}</Caption>
      <View role="radiogroup" aria-label={label} style={!stacked && layout.wrap}>
        {options.map((option) => {
          const isChosen = option.value === value;
          return (
            <Touch
              key={String(option.value)}
              role="radio"
              aria-checked={isChosen}
              testID={option.testID}
              label={option.label}
              onPress={() => onChange(option.value)}
              style={layout.row}
            >
              {option.picture && <View style={styles.picture}>{option.picture}</View>}
              <View style={layout.shrink}>
                <Underline shown={isChosen}>
                  <Text size="choice" tone={isChosen || stacked ? "ink" : "muted"}>
                    {option.label}
                  </Text>
                </Underline>
              </View>
            </Touch>
          );
        })}
      </View>
      {hint && <Caption>{hint}</Caption>}
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { paddingVertical: 8 },
});
