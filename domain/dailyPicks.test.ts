import * as fc from 'fast-check';
import difference from 'lodash/difference';
import range from 'lodash/range';

import type { DailyPlan } from '@/types/records';

import { createDailyPlan, fillDailyPlan, hasPickCandidate, replaceDailyPick } from './dailyPicks';

fc.configureGlobal({ seed: 20270109 });

const PARAMETERS = { date: '2026-03-10', level: 'B1', dailyCount: 3, seed: 'seed' } as const;

const createIds = (count: number) => range(count).map((index) => `d-${index}`);
const listPickIds = (plan: DailyPlan) => plan.picks.map((pick) => pick.dialogueId);
const createPool = (dialogueIds: string[], completedIds: string[] = []) => ({
  dialogueIds,
  isCompleted: (dialogueId: string) => completedIds.includes(dialogueId),
});

const scenarioArbitrary = fc
  .record({
    dialogueIds: fc.shuffledSubarray(createIds(25), { minLength: 1 }),
    completedIds: fc.subarray(createIds(25)),
    dailyCount: fc.integer({ min: 1, max: 10 }),
    seed: fc.string(),
    slotOffset: fc.nat(),
  })
  .map(({ dialogueIds, completedIds, dailyCount, seed, slotOffset }) => {
    const pool = createPool(dialogueIds, completedIds);
    const plan = createDailyPlan({ ...PARAMETERS, dailyCount, seed }, pool);
    return { pool, plan, slot: slotOffset % plan.picks.length };
  });

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function assertProperty(checkScenario: (scenario: Scenario) => void) {
  fc.assert(fc.property(scenarioArbitrary, checkScenario));
}

describe('createDailyPlan', () => {
  test('picks dailyCount distinct dialogues, or the whole pool when it is smaller', () => {
    assertProperty(({ plan, pool }) => {
      expect(new Set(listPickIds(plan)).size).toBe(
        Math.min(plan.dailyCount, pool.dialogueIds.length),
      );
    });
  });

  test('does not depend on the order of the catalogue', () => {
    assertProperty(({ plan, pool }) => {
      expect(
        createDailyPlan(plan, { ...pool, dialogueIds: [...pool.dialogueIds].reverse() }),
      ).toEqual(plan);
    });
  });

  test('picks a completed dialogue only when no uncompleted one remains', () => {
    assertProperty(({ plan, pool }) => {
      fc.pre(listPickIds(plan).some(pool.isCompleted));

      expect(difference(pool.dialogueIds, listPickIds(plan)).every(pool.isCompleted)).toBe(true);
    });
  });

  test('can produce every order of the pool', () => {
    const orders = range(100).map((seed) =>
      listPickIds(
        createDailyPlan({ ...PARAMETERS, seed: String(seed) }, createPool(createIds(3))),
      ).join(),
    );

    expect(new Set(orders).size).toBe(6);
  });

  test('has no picks for an empty pool', () => {
    expect(createDailyPlan(PARAMETERS, createPool([])).picks).toEqual([]);
  });

  test.each([0, 11])('rejects dailyCount %d', (dailyCount) => {
    expect(() => createDailyPlan({ ...PARAMETERS, dailyCount }, createPool([]))).toThrow(
      `dailyCount must be between 1 and 10, received ${dailyCount}`,
    );
  });
});

describe('replaceDailyPick', () => {
  test('takes the next dialogue in the seeded order and changes no other slot', () => {
    assertProperty(({ plan, pool, slot }) => {
      fc.pre(plan.dailyCount < 10 && pool.dialogueIds.length > plan.dailyCount);
      const longerPlan = createDailyPlan({ ...plan, dailyCount: plan.dailyCount + 1 }, pool);
      const expectedPicks = [...plan.picks];
      expectedPicks[slot] = { dialogueId: listPickIds(longerPlan).at(-1)!, replaced: true };

      expect(replaceDailyPick(plan, slot, pool).picks).toEqual(expectedPicks);
    });
  });

  test('works once per slot', () => {
    assertProperty(({ plan, pool, slot }) => {
      const replacedPlan = replaceDailyPick(plan, slot, pool);

      expect(replaceDailyPick(replacedPlan, slot, pool)).toBe(replacedPlan);
    });
  });

  test('never returns a dialogue that was shown earlier that day', () => {
    assertProperty(({ plan, pool }) => {
      const finalPlan = range(plan.picks.length).reduce(
        (currentPlan, slot) => replaceDailyPick(currentPlan, slot, pool),
        plan,
      );
      const shownIds = [...listPickIds(finalPlan), ...finalPlan.swappedOutIds];

      expect(new Set(shownIds).size).toBe(shownIds.length);
    });
  });

  test('changes the plan exactly when hasPickCandidate is true', () => {
    assertProperty(({ plan, pool, slot }) => {
      expect(replaceDailyPick(plan, slot, pool) !== plan).toBe(
        hasPickCandidate(plan, pool.dialogueIds),
      );
    });
  });
});

describe('fillDailyPlan', () => {
  test('keeps picks that were completed after they were generated', () => {
    assertProperty(({ plan, pool }) => {
      expect(fillDailyPlan(plan, createPool(pool.dialogueIds, listPickIds(plan)))).toEqual(plan);
    });
  });

  test('refills only the slot whose dialogue left the pool', () => {
    assertProperty(({ plan, pool, slot }) => {
      fc.pre(pool.dialogueIds.length > plan.dailyCount);
      const oldIds = listPickIds(plan);
      const newIds = listPickIds(
        fillDailyPlan(plan, createPool(difference(pool.dialogueIds, [oldIds[slot]!]))),
      );

      expect(range(plan.dailyCount).filter((index) => newIds[index] !== oldIds[index])).toEqual([
        slot,
      ]);
      expect(newIds).toHaveLength(plan.dailyCount);
    });
  });
});
