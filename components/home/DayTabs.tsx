import type { ReactNode } from "react";
import { View } from "react-native";

import { addDays, type IsoDate } from "@/forecast/calendar";
import { capitalised } from "@/language/words";

import { layout } from "../ui/layout";
import { Text } from "../ui/Text";
import { Touch } from "../ui/Touch";
import { Underline } from "../ui/Underline";
import { useWords } from "../ui/useWords";
import type { PagerProps } from "./paging";

type Props = Omit<PagerProps, "pages"> & { today: IsoDate };

export function DayTabs({ today, page, onPage }: Props): ReactNode {
  const { words } = useWords(today);
  return (
    <View role="tablist" style={layout.centredWrap}>
      {["day-today", "day-tomorrow"].map((testID, index) => {
        const label = capitalised(words.day(addDays(today, index)));
        return (
          <Touch
            key={testID}
            role="tab"
            aria-selected={index === page}
            testID={testID}
            label={label}
            onPress={() => onPage(index)}
          >
            <Underline shown={index === page}>
              <Text>{label}</Text>
            </Underline>
          </Touch>
        );
      })}
    </View>
  );
}
