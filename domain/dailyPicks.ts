import map from 'lodash/map';
import union from 'lodash/union';
import { alea as createSeededRandom } from 'seedrandom';

import { DAILY_COUNT_RANGE, type DailyPick, type DailyPlan } from '@/types/records';

/** The dialogues of the plan's level. */
export interface PickPool {
  dialogueIds: readonly string[];
  isCompleted: (dialogueId: string) => boolean;
}

type PlanParameters = Pick<DailyPlan, 'date' | 'level' | 'dailyCount' | 'seed'>;

/** A lazy Fisher–Yates over the sorted ids, so the catalogue's order has no effect. */
function* shuffleIds(ids: readonly string[], seed: string): Generator<string> {
  const getRandom = createSeededRandom(seed);
  const remainingIds = [...ids].sort();
  for (let remainingCount = ids.length; remainingCount > 0; remainingCount -= 1) {
    const index = Math.floor(getRandom() * remainingCount);
    yield remainingIds[index]!;
    remainingIds[index] = remainingIds[remainingCount - 1]!;
  }
}

function listShownIds(plan: DailyPlan): string[] {
  return union(map(plan.picks, 'dialogueId'), plan.swappedOutIds);
}

/** Yields the ids not shown today, in seeded order with uncompleted dialogues first. */
function* generateCandidateIds(plan: DailyPlan, pool: PickPool): Generator<string, undefined> {
  const shownIds = listShownIds(plan);
  const completedIds: string[] = [];
  for (const dialogueId of shuffleIds(pool.dialogueIds, plan.seed)) {
    if (shownIds.includes(dialogueId)) continue;
    if (pool.isCompleted(dialogueId)) completedIds.push(dialogueId);
    else yield dialogueId;
  }
  yield* completedIds;
}

export function hasPickCandidate(plan: DailyPlan, dialogueIds: readonly string[]): boolean {
  const shownIds = listShownIds(plan);
  return dialogueIds.some((dialogueId) => !shownIds.includes(dialogueId));
}

/** Fills each slot that is empty or whose dialogue left the pool. Other picks are unchanged. */
export function fillDailyPlan(plan: DailyPlan, pool: PickPool): DailyPlan {
  const validPicks = plan.picks.filter((pick) => pool.dialogueIds.includes(pick.dialogueId));
  if (validPicks.length === plan.dailyCount) return plan;

  const candidateIds = generateCandidateIds(plan, pool);
  const picks: DailyPick[] = [];
  for (let slot = 0; slot < plan.dailyCount; slot += 1) {
    const pick = plan.picks[slot];
    if (pick && validPicks.includes(pick)) {
      picks.push(pick);
      continue;
    }
    const dialogueId = candidateIds.next().value;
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
  const [dialogueId] = generateCandidateIds(plan, pool);
  if (!oldPick || oldPick.replaced || dialogueId === undefined) return plan;
  return {
    ...plan,
    picks: plan.picks.map((pick) => (pick === oldPick ? { dialogueId, replaced: true } : pick)),
    swappedOutIds: [...plan.swappedOutIds, oldPick.dialogueId],
  };
}
