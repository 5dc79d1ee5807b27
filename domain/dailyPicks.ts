import difference from 'lodash/difference';
import partition from 'lodash/partition';
import { alea as createSeededRandom } from 'seedrandom';

import { DAILY_COUNT_RANGE, type DailyPick, type DailyPlan } from '@/types/records';

/** The dialogues of the plan's level. */
export interface PickPool {
  dialogueIds: readonly string[];
  isCompleted: (dialogueId: string) => boolean;
}

type PlanParameters = Pick<DailyPlan, 'date' | 'level' | 'dailyCount' | 'seed'>;

/** Fisher–Yates over the sorted ids, so the order does not depend on the catalogue's order. */
function shuffleIds(ids: readonly string[], seed: string): string[] {
  const getRandom = createSeededRandom(seed);
  const shuffledIds = [...ids].sort();
  for (let index = shuffledIds.length - 1; index > 0; index -= 1) {
    const swapIndex = Math.floor(getRandom() * (index + 1));
    const swappedId = shuffledIds[swapIndex]!;
    shuffledIds[swapIndex] = shuffledIds[index]!;
    shuffledIds[index] = swappedId;
  }
  return shuffledIds;
}

function listShownIds(plan: DailyPlan): string[] {
  return [...plan.picks.map((pick) => pick.dialogueId), ...plan.swappedOutIds];
}

/** Lists the ids not shown today, in seeded order with uncompleted dialogues first. */
function listCandidateIds(plan: DailyPlan, pool: PickPool): string[] {
  const unseenIds = difference(shuffleIds(pool.dialogueIds, plan.seed), listShownIds(plan));
  const [completedIds, uncompletedIds] = partition(unseenIds, pool.isCompleted);
  return [...uncompletedIds, ...completedIds];
}

export function hasPickCandidate(plan: DailyPlan, dialogueIds: readonly string[]): boolean {
  const shownIds = listShownIds(plan);
  return dialogueIds.some((dialogueId) => !shownIds.includes(dialogueId));
}

/** Fills each slot that is empty or whose dialogue left the pool. Other picks are unchanged. */
export function fillDailyPlan(plan: DailyPlan, pool: PickPool): DailyPlan {
  const validPicks = plan.picks.filter((pick) => pool.dialogueIds.includes(pick.dialogueId));
  if (validPicks.length === plan.dailyCount) return plan;

  const candidateIds = listCandidateIds(plan, pool);
  const picks: DailyPick[] = [];
  for (let slot = 0; slot < plan.dailyCount; slot += 1) {
    const pick = plan.picks[slot];
    if (pick && validPicks.includes(pick)) {
      picks.push(pick);
      continue;
    }
    const dialogueId = candidateIds.shift();
    if (dialogueId !== undefined) picks.push({ dialogueId, replaced: false });
  }
  return { ...plan, picks };
}

export function createDailyPlan(parameters: PlanParameters, pool: PickPool): DailyPlan {
  const { min, max } = DAILY_COUNT_RANGE;
  if (parameters.dailyCount < min || parameters.dailyCount > max) {
    throw new RangeError(
      `dailyCount must be between ${min} and ${max}, received ${parameters.dailyCount}`,
    );
  }
  return fillDailyPlan({ ...parameters, picks: [], swappedOutIds: [] }, pool);
}

/** Applies Select New. Returns `plan` itself when the slot is used or no candidate is left. */
export function replaceDailyPick(plan: DailyPlan, slot: number, pool: PickPool): DailyPlan {
  const oldPick = plan.picks[slot];
  const [dialogueId] = listCandidateIds(plan, pool);
  if (!oldPick || oldPick.replaced || dialogueId === undefined) return plan;
  return {
    ...plan,
    picks: plan.picks.map((pick) => (pick === oldPick ? { dialogueId, replaced: true } : pick)),
    swappedOutIds: [...plan.swappedOutIds, oldPick.dialogueId],
  };
}
