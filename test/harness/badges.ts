import {badgeRoutes} from '@hitoase/contract/badges';

export const badgesOf = async actor =>
  (await actor.call(badgeRoutes.list)).items;

export const earnedBy = async actor =>
  (await badgesOf(actor))
    .filter(({earnedAt}) => earnedAt)
    .map(({code}) => code);

/** Takes the steps in turn, and tells at which one, from 1, each badge came. */
export async function badgesAlong(actor, steps) {
  const known = new Set(await earnedBy(actor));
  const earnedAtStep = {};
  for (const [index, step] of steps.entries()) {
    await step(index);
    for (const code of await earnedBy(actor)) {
      if (!known.has(code)) {
        earnedAtStep[code] ??= index + 1;
      }
    }
  }
  return earnedAtStep;
}
