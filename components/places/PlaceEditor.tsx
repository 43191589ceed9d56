import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useForm, useWatch } from "react-hook-form";

import { shortened, tidy } from "@/input/text";
import type { LocationFault } from "@/services/services";
import { useApp, useMode, usePlaces, usePlans } from "@/stores/hooks";
import { blankPlace, MAX_LABEL_LENGTH, type Place, placeName } from "@/stores/place";
import { addPlace, deletePlace, editPlace } from "@/stores/placeActions";

import { LanguagePicker } from "../settings/LanguagePicker";
import { Editor } from "../ui/Editor";
import { useWords } from "../ui/useWords";
import { ValueRow } from "../ui/ValueRow";
import { SpeakButton } from "../weather/SpeakButton";
import { PlaceFields, type PlaceValues } from "./PlaceFields";
import { positionText, type Spot } from "./SearchOutcome";
import { SpotFinder } from "./SpotFinder";

type Props = { saved?: Place; locationFault?: LocationFault };

export function PlaceEditor({ saved, locationFault }: Props): ReactNode {
  const app = useApp();
  const { t } = useWords(null).words;
  const hasPlaces = usePlaces().length > 0;
  const [original] = useState(() => saved ?? blankPlace(app.services.now()));
  const planCount = usePlans().value.filter((plan) => plan.placeId === original.id).length;

  const [picked, setPicked] = useState<Spot>();
  const [isFinding, setFinding] = useState(!saved);
  const spot: Spot | undefined = picked ?? saved;

  const { type, modeOverride, isCurrentLocation, sortOrder } = original;
  const { control, trigger, getValues, setValue, formState } = useForm<PlaceValues>({
    mode: "onChange",
    defaultValues: {
      label: placeName(t, original),
      type,
      modeOverride,
      isCurrentLocation,
      sortOrder,
    },
  });
  const { isDirty, dirtyFields } = formState;
  const mode = useMode({ modeOverride: useWatch({ control, name: "modeOverride" }) });

  function pick(next: Spot): void {
    if (!next.isFromPhone) setValue("isCurrentLocation", false);
    // A name that the user gave stays theirs.
    if (!dirtyFields.label && original.label === "") {
      const label = shortened(next.name ?? "", MAX_LABEL_LENGTH);
      setValue("label", placeName(t, { ...getValues(), label }));
    }
    setPicked(next);
    setFinding(false);
  }

  function save(): Promise<void> {
    const values = getValues();
    const label = tidy(values.label);
    const isDefaultName = label === t("places.current") || label === t("places.pinned");
    const position = picked && {
      latitude: picked.latitude,
      longitude: picked.longitude,
      timezone: picked.timezone,
    };
    const changes = { ...values, ...position, label: isDefaultName ? "" : label };
    return saved ? editPlace(app, saved.id, changes) : addPlace(app, { ...original, ...changes });
  }

  return (
    <Editor
      title={t(saved ? "places.edit" : "places.add")}
      hasChanges={isDirty || (!!saved && !!picked)}
      canLeave={hasPlaces}
      stepBack={isFinding === !saved ? undefined : () => setFinding(!saved)}
      action={
        isFinding && (
          <SpeakButton
            iconOnly
            passages={() => [
              { text: t(locationFault ? `location.${locationFault}` : "search.spoken") },
            ]}
          />
        )
      }
      validate={() => trigger(undefined, { shouldFocus: true })}
      save={isFinding ? undefined : save}
      deletion={
        saved && {
          question: t("places.deleteQuestion", { name: placeName(t, saved) }),
          hint: t(planCount > 0 ? "places.deletePlans" : "places.deleteNoPlans", {
            count: planCount,
          }),
          run: () => deletePlace(app, saved.id),
        }
      }
    >
      {isFinding || !spot ? (
        <>
          <SpotFinder onPick={pick} earlierFault={spot ? undefined : locationFault} />
          {/* With no place there is no Settings tab, and a wrong language would be a dead end. */}
          {!hasPlaces && <LanguagePicker />}
        </>
      ) : (
        <>
          <ValueRow
            icon="search"
            label={t("places.where")}
            value={spot.name ?? positionText(spot)}
            onPress={() => setFinding(true)}
          />
          <PlaceFields
            control={control}
            canFollow={picked ? !!picked.isFromPhone : isCurrentLocation}
            canReorder={!!saved}
          />
          {saved && mode === "farmer" && (
            <ValueRow
              label={t("crops.title")}
              value={
                saved.crops.map((crop) => t(`crops.kinds.${crop.kind}`)).join(", ") ||
                t("crops.add")
              }
              onPress={() => router.navigate(`/places/${saved.id}/crops`)}
            />
          )}
        </>
      )}
    </Editor>
  );
}
