import { useNavigation } from "expo-router";
import { type ReactNode, useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { LimitReached } from "@/stores/record";

import { IconButton, MainButton } from "./buttons";
import { Confirm } from "./Confirm";
import { FieldError } from "./Field";
import { layout } from "./layout";
import { Column, goBack, Screen } from "./Screen";

type Deletion = { question: string; hint: string; run: () => Promise<void> };

type Props = {
  title: string;
  /** In a form of several pages, each starts scrolled to its top. */
  page?: string;
  /** What Back does on a page that is not the form's first. */
  stepBack?: () => void;
  /** For the header, where there is no deletion. */
  action?: ReactNode;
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
  stepBack,
  action,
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

  // The header, Android's Back and links all pass here. A browser's own Back does not.
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener("beforeRemove", (leaving) => {
        if (isBusy.current || !(hasChanges || question || stepBack)) return;
        leaving.preventDefault();
        Keyboard.dismiss();
        if (stepBack && !question) stepBack();
        else setQuestion(question ? null : "discard");
      }),
    [navigation, hasChanges, question, stepBack],
  );
  const dismiss = (): void => setQuestion(null);

  return (
    <>
      <View style={question ? layout.hidden : layout.fill}>
        <Screen
          title={title}
          onBack={stepBack ?? (canLeave ? goBack : undefined)}
          action={
            deletion ? (
              <IconButton
                icon="delete-outline"
                testID="delete"
                label={t("action.delete")}
                onPress={() => setQuestion("delete")}
              />
            ) : (
              action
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
          onCancel={dismiss}
        />
      )}
      {question === "discard" && (
        <Confirm
          title={title}
          icon="edit-off"
          question={t("form.discardQuestion")}
          hint={t("form.discardHint")}
          action={t("form.discard")}
          onConfirm={() => finish(async () => undefined)}
          onCancel={dismiss}
        />
      )}
    </>
  );
}
