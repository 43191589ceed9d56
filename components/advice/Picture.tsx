import type { FC, ReactNode } from "react";
import type { SvgProps } from "react-native-svg";

import type { CardKind } from "@/advice/advice";
import type { Stage } from "@/advice/farm/crops";
import type { PlanKind } from "@/advice/plans/planFit";
import Bolt from "@/assets/pictures/bolt.svg";
import Broom from "@/assets/pictures/broom.svg";
import Drop from "@/assets/pictures/drop.svg";
import DryGround from "@/assets/pictures/dry-ground.svg";
import Hat from "@/assets/pictures/hat.svg";
import Sack from "@/assets/pictures/sack.svg";
import Shirt from "@/assets/pictures/shirt.svg";
import Snowflake from "@/assets/pictures/snowflake.svg";
import Sprayer from "@/assets/pictures/sprayer.svg";
import Sprout from "@/assets/pictures/sprout.svg";
import FullGrown from "@/assets/pictures/stage-full.svg";
import Growing from "@/assets/pictures/stage-growing.svg";
import Ripening from "@/assets/pictures/stage-ripening.svg";
import Young from "@/assets/pictures/stage-young.svg";
import Thermometer from "@/assets/pictures/thermometer.svg";
import Tree from "@/assets/pictures/tree.svg";
import Umbrella from "@/assets/pictures/umbrella.svg";
import Walker from "@/assets/pictures/walker.svg";
import Wheat from "@/assets/pictures/wheat.svg";

import { usePalette } from "../ui/look";

type Subject = CardKind | PlanKind | Stage;

const DRAWINGS: Record<Subject, FC<SvgProps>> = {
  umbrella: Umbrella,
  laundry: Shirt,
  outdoor: Walker,
  temperature: Thermometer,
  spray: Sprayer,
  irrigation: Drop,
  frost: Snowflake,
  storm: Bolt,
  fieldHeat: Hat,
  fertiliser: Sack,
  drying: Wheat,
  drySpell: DryGround,
  outing: Walker,
  picnic: Tree,
  chore: Broom,
  fieldwork: Sprout,
  young: Young,
  growing: Growing,
  full: FullGrown,
  ripening: Ripening,
};

export function Picture({ of, size = 28 }: { of: Subject; size?: number }): ReactNode {
  const Drawing = DRAWINGS[of];
  return (
    <Drawing
      aria-hidden
      width={size}
      height={size}
      color={usePalette().ink}
      style={{ flexShrink: 0 }}
    />
  );
}
