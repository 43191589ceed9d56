import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";

import {
  type Crop,
  CROP_KINDS,
  type CropKind,
  type Planting,
  plantingDate,
  SEASONS,
  type Stage,
  stageOn,
  STAGES,
} from "@/advice/farm/crops";
import { areaText, readArea } from "@/input/area";
import { useApp, usePlaceClock } from "@/stores/hooks";
import type { Place } from "@/stores/place";

import { Picture } from "../advice/Picture";
import { Choices, optionsOf } from "../ui/Choices";
import { Editor } from "../ui/Editor";
import { useStyle, useWords } from "../ui/useWords";
import { ValueRow } from "../ui/ValueRow";
import { CropFields, type PlotValues } from "./CropFields";

type Page = "crop" | "stage" | "plot";

const BACK_WHEN_ADDING: Partial<Record<Page, Page>> = { stage: "crop" };
const BACK_WHEN_EDITING: Partial<Record<Page, Page>> = { crop: "plot", stage: "plot" };

/** One choice to a page: the crop, then its stage, then the plot. */
export function CropEditor({ place, slot }: { place: Place; slot: number }): ReactNode {
  const { places } = useApp();
  const today = usePlaceClock(place).date;
  const { t } = useWords(today).words;
  const { decimalMark = t("grammar.decimalMark") } = useStyle();

  const [saved] = useState(place.crops[slot]);
  const [planting, setPlanting] = useState<Planting | undefined>(saved);
  const [page, setPage] = useState<Page>(saved ? "plot" : "crop");
  const { control, trigger, getValues, formState } = useForm<PlotValues>({
    mode: "onTouched",
    defaultValues: {
      area: saved?.area ? areaText(saved.area, decimalMark) : "",
      areaUnit: saved?.areaUnit ?? "m2",
      method: saved?.method ?? "can",
    },
  });
  const stage = planting && stageOn(planting, today);
  const previous = (saved ? BACK_WHEN_EDITING : BACK_WHEN_ADDING)[page];

  function plant(kind: CropKind, seen: Stage, next: Page): void {
    // Confirming what is already set must not move the crop's calendar.
    if (kind !== planting?.kind || seen !== stage)
      setPlanting({ kind, plantedOn: plantingDate(kind, seen, today) });
    setPage(next);
  }

  function store(...crops: Crop[]): Promise<void> {
    return places.update(place.id, ({ crops: all }) => ({
      crops: [...all.slice(0, slot), ...crops, ...all.slice(slot + 1)],
    }));
  }

  function save({ kind, plantedOn }: Planting): Promise<void> {
    const { area, areaUnit, method } = getValues();
    const reading = readArea(area, areaUnit);
    return store({ kind, plantedOn, areaUnit, method, area: reading.fault ? null : reading.area });
  }

  return (
    <Editor
      title={t(saved ? "crops.crop" : "crops.add")}
      page={page}
      stepBack={previous && (() => setPage(previous))}
      hasChanges={formState.isDirty || planting !== saved}
      validate={() => trigger(undefined, { shouldFocus: true })}
      save={planting && page === "plot" ? () => save(planting) : undefined}
      deletion={
        saved && {
          question: t("crops.deleteQuestion", { name: t(`crops.kinds.${saved.kind}`) }),
          hint: t("crops.deleteHint"),
          run: () => store(),
        }
      }
    >
      {page === "crop" && (
        <Choices
          stacked
          label={t("crops.which")}
          options={optionsOf(CROP_KINDS, (kind) => t(`crops.kinds.${kind}`))}
          value={planting?.kind}
          onChange={(kind) => plant(kind, stage ?? "young", SEASONS[kind].days ? "stage" : "plot")}
        />
      )}
      {page === "stage" && planting && (
        <Choices
          stacked
          label={t("crops.whichStage")}
          hint={t("crops.stageHint")}
          options={STAGES.map((value) => ({
            value,
            label: t(`crops.stages.${value}`),
            picture: <Picture of={value} size={88} />,
          }))}
          value={(saved && stage) ?? undefined}
          onChange={(seen) => plant(planting.kind, seen, "plot")}
        />
      )}
      {page === "plot" && planting && (
        <>
          <ValueRow
            label={t("crops.crop")}
            value={t(`crops.kinds.${planting.kind}`)}
            onPress={() => setPage("crop")}
          />
          {SEASONS[planting.kind].days && (
            <ValueRow
              label={t("crops.stage")}
              value={t(stage ? `crops.stages.${stage}` : "crops.over")}
              onPress={() => setPage("stage")}
            />
          )}
          <CropFields control={control} />
        </>
      )}
    </Editor>
  );
}
