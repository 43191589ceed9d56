import { useFocusEffect } from "expo-router";
import { type ReactNode, useCallback, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Keyboard, Platform, View } from "react-native";

import { LimitReached } from "@/stores/record";

import { IconButton, MainButton } from "./buttons";
import { Confirm } from "./Confirm";
import { FieldError } from "./Field";
import { layout } from "./layout";
import { Column, goBack, Screen } from "./Screen";

export type Deletion = { question: string; hint: string; run: () => Promise<void> };

type Props = {
  title: string;
  /** In a form of several pages, each starts scrolled to its top. */
  page?: string;
  hasChanges: boolean;
  /** Shows the form's errors, and says whether there were none. */
  validate: () => Promise<boolean>;
  /** Missing while there is nothing to save yet. */
  save?: () => Promise<void>;
  deletion?: Deletion;
  /** False where there is no screen to go back to. */
  canLeave?: boolean;
  children: ReactNode;
};

/** The frame of every form: saving once, reporting failure, and asking before anything is lost. */
export function Editor({
  title,
  page,
  hasChanges,
  validate,
  save,
  deletion,
  canLeave = true,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [question, setQuestion] = useState<"delete" | "discard" | null>(null);
  const [failure, setFailure] = useState<string>();
  const isBusy = useRef(false);

  async function finish(work: () => Promise<void>, isAllowed = async () => true): Promise<void> {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      if (await isAllowed()) {
        await work();
        // It stays busy, so that a late tap cannot save again or go back twice.
        return goBack();
      }
    } catch (error) {
      setFailure(
        error instanceof LimitReached
          ? t(error.textKey, { limit: error.limit })
          : t("form.saveFailed"),
      );
      setQuestion(null);
    }
    isBusy.current = false;
  }

  /** True if going back was held up by a question, or closed one. */
  const holdBack = useCallback(() => {
    if (!question && !(hasChanges && canLeave)) return false;
    Keyboard.dismiss();
    setQuestion(question ? null : "discard");
    return true;
  }, [question, hasChanges, canLeave]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== "android") return undefined;
      return BackHandler.addEventListener("hardwareBackPress", holdBack).remove;
    }, [holdBack]),
  );

  return (
    <>
      <View style={question ? layout.hidden : layout.fill}>
        <Screen
          title={title}
          onBack={canLeave ? () => holdBack() || goBack() : undefined}
          action={
            deletion && (
              <IconButton
                icon="delete-outline"
                testID="delete"
                label={t("action.delete")}
                onPress={() => setQuestion("delete")}
              />
            )
          }
          footer={
            save && (
              <>
                <FieldError message={failure} />
                <MainButton
                  testID="save"
                  label={t("action.save")}
                  onPress={() => finish(save, validate)}
                />
              </>
            )
          }
        >
          <Column key={page}>{children}</Column>
        </Screen>
      </View>
      {question === "delete" && deletion && (
        <Confirm
          title={title}
          question={deletion.question}
          hint={deletion.hint}
          action={t("action.delete")}
          onConfirm={() => finish(deletion.run)}
          onCancel={holdBack}
        />
      )}
      {question === "discard" && (
        <Confirm
          title={title}
          icon="edit-off"
          question={t("form.discardQuestion")}
          hint={t("form.discardHint")}
          action={t("form.discard")}
          onConfirm={goBack}
          onCancel={holdBack}
        />
      )}
    </>
  );
}
