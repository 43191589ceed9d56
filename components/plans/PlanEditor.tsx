import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { PLAN_KINDS, type PlanKind, type Slot } from "@/advice/plans/planFit";
import { shortened, tidy } from "@/input/text";
import { useApp, usePlace, usePlaceClock } from "@/stores/hooks";
import type { Place } from "@/stores/place";
import { MAX_TITLE_LENGTH, type Plan, planName, slotOf, timesOf } from "@/stores/plan";
import { newRecord } from "@/stores/record";

import { Choices } from "../ui/Choices";
import { Editor } from "../ui/Editor";
import { NameField } from "../ui/NameField";
import { useWords } from "../ui/useWords";
import { LiveFit } from "./LiveFit";
import { type PlanValues, suggestedTimes } from "./planValues";
import { useFreshForecasts } from "./useFreshForecasts";
import { WhenFields } from "./WhenFields";

/** `firstPlace` is the saved plan's place, or the one that a new plan starts with. */
export function PlanEditor({ saved, firstPlace }: { saved?: Plan; firstPlace: Place }): ReactNode {
  const { plans, services } = useApp();
  const { t } = useWords(null).words;
  const firstClock = usePlaceClock(firstPlace);
  const [original] = useState(
    (): Plan =>
      saved ?? {
        ...newRecord(services.now()),
        title: "",
        kind: "outing",
        placeId: firstPlace.id,
        ...suggestedTimes(firstClock),
      },
  );

  const { control, trigger, setValue, formState } = useForm<PlanValues>({
    mode: "onChange",
    defaultValues: { ...original, title: planName(t, original) },
  });
  const plan = { ...original, ...useWatch({ control }) };
  const title = tidy(plan.title);
  const hasDefaultTitle = title === t(`plans.kinds.${plan.kind}`);
  const place = usePlace(plan.placeId) ?? firstPlace;
  const clock = usePlaceClock(place);
  useFreshForecasts([place.id]);

  function changeKind(kind: PlanKind): void {
    setValue("kind", kind, { shouldDirty: true });
    if (hasDefaultTitle) setValue("title", t(`plans.kinds.${kind}`));
  }

  async function move(to: Slot): Promise<void> {
    const times = timesOf(to);
    const names = ["date", "startTime", "endTime"] as const;
    for (const name of names) setValue(name, times[name], { shouldDirty: true });
    await trigger(names);
  }

  return (
    <Editor
      title={t(saved ? "plans.edit" : "plans.add")}
      hasChanges={formState.isDirty}
      validate={() => trigger(undefined, { shouldFocus: true })}
      save={() => plans.put({ ...plan, title: hasDefaultTitle ? "" : title })}
      deletion={
        saved && {
          question: t("plans.deleteQuestion", { name: planName(t, saved) }),
          hint: t("plans.deleteHint"),
          run: () => plans.removeWhere(({ id }) => id === saved.id),
        }
      }
    >
      <NameField
        control={control}
        name="title"
        testID="plan-title"
        label={t("plans.title")}
        whenEmpty={t("plans.titleRequired")}
        limit={MAX_TITLE_LENGTH}
      />
      <Choices
        label={t("plans.kind")}
        options={PLAN_KINDS.map((value) => ({
          value,
          label: t(`plans.kinds.${value}`),
          testID: `kind-${value}`,
        }))}
        value={plan.kind}
        onChange={changeKind}
      />
      <WhenFields control={control} clock={clock} />
      {plan.endTime > plan.startTime && (
        <LiveFit
          title={shortened(title, MAX_TITLE_LENGTH)}
          slot={slotOf(plan)}
          place={place}
          move={move}
        />
      )}
    </Editor>
  );
}
