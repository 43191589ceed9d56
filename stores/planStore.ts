import type { Services } from "@/services/services";

import type { NoticeStore } from "./noticeStore";
import type { PlaceStore } from "./placeStore";
import { MAX_PLANS, type Plan, PlanSchema } from "./plan";
import { LimitReached } from "./record";
import { decodeList, KEYS } from "./storage/format";
import { createSavedStore, type SavedStore } from "./storage/savedStore";

export type PlanStore = SavedStore<Plan[]> & {
  /** Adds the plan, or replaces the one with its id. */
  put: (plan: Plan) => Promise<void>;
  removeWhere: (isDoomed: (plan: Plan) => boolean) => Promise<void>;
};

/** Load it after the places: a plan whose place is gone is dropped. */
export function createPlanStore(
  services: Services,
  places: PlaceStore,
  notices: NoticeStore,
): PlanStore {
  const store = createSavedStore<Plan[]>(services, {
    key: KEYS.plans,
    initial: [],
    read(text) {
      const { value: all, isDamaged } = decodeList(PlanSchema, text);
      const placeIds = new Set(places.getState().value.map((place) => place.id));
      const value = all.filter((plan) => placeIds.has(plan.placeId));
      // An orphan's place may have been damaged rather than deleted, so a copy is kept.
      return { value, isDamaged, isPartial: value.length < all.length };
    },
    onDamage: notices.reportDamage,
  });

  return {
    ...store,
    put: (plan) =>
      store.save((plans) => {
        const others = plans.filter(({ id }) => id !== plan.id);
        if (others.length >= MAX_PLANS) throw new LimitReached("plans.limit", MAX_PLANS);
        return [...others, plan];
      }),
    removeWhere: (isDoomed) => store.save((plans) => plans.filter((plan) => !isDoomed(plan))),
  };
}
