import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { LocationFault } from "@/services/services";

import { LabelledButton } from "../ui/buttons";
import { Field } from "../ui/Field";
import { Caption } from "../ui/Text";
import { LocationHelp } from "./LocationHelp";
import { SearchOutcome, type Spot } from "./SearchOutcome";
import { useLocating } from "./useLocating";
import { MAX_SEARCH_LENGTH, useTownSearch } from "./useTownSearch";

type Props = { onPick: (spot: Spot) => void; earlierFault?: LocationFault };

/** Finds somewhere by name, by coordinates or from the phone. */
export function SpotFinder({ onPick, earlierFault }: Props): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const [fault, setFault] = useState(earlierFault);
  const search = useTownSearch(typed);
  const { isLocating, locate } = useLocating((answer) =>
    typeof answer === "string"
      ? setFault(answer)
      : onPick({ ...answer, timezone: "", isFromPhone: true }),
  );

  return (
    <View style={styles.finder}>
      <Field
        testID="place-search"
        label={t("search.label")}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          setFault(undefined);
        }}
        autoCorrect={false}
        enterKeyHint="search"
        error={
          search.state === "refused"
            ? t(`search.${search.fault}`, { limit: MAX_SEARCH_LENGTH })
            : undefined
        }
      />
      {search.state === "idle" && <Caption>{t("search.hint")}</Caption>}
      <LabelledButton
        testID="use-location"
        icon="my-location"
        label={t(isLocating ? "location.finding" : "location.use")}
        aria-busy={isLocating}
        onPress={locate}
      />
      {fault && !isLocating && <LocationHelp fault={fault} />}
      <SearchOutcome search={search} onPick={onPick} />
    </View>
  );
}

const styles = StyleSheet.create({
  finder: { gap: 10 },
});
