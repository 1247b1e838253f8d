import type {CommunityRule} from '@hitoase/contract/reports';
import type {Transaction} from '../../platform/database/database';
import {notify} from '../notifications/service';
import type {SanctionTarget, NewAuditEntry} from './audit.queries';
import type {Case, Sanction} from './cases';
import type {Content, Enforcer} from './enforcer';
import type {Outcome} from './outcomes';

/** The result of a sanction. It has an audit entry only if it changed something. */
export interface Result {
  outcome: Outcome;
  entry?: Pick<NewAuditEntry, 'action' | 'targetId' | 'userId' | 'inForce'>;
}

async function hide(
  tx: Transaction,
  enforcer: Enforcer,
  content: Content,
): Promise<Result> {
  const changed = await enforcer.hide(tx, content);
  if (!changed) {
    return {outcome: 'hide-late'};
  }
  const entry = {targetId: content.id, userId: changed.authorId};
  return changed.replaced
    ? {outcome: 'hide-replaced', entry: {...entry, action: 'image.block'}}
    : {
        outcome: 'hide',
        entry: {...entry, action: `${content.type}.hide`, inForce: true},
      };
}

export async function takeSanctions(
  tx: Transaction,
  enforcer: Enforcer,
  {userId, contents, profile, about}: Case,
  sanctions: Sanction[],
  rule: CommunityRule,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const content of sanctions.includes('hide') ? contents : []) {
    results.push(await hide(tx, enforcer, content));
  }
  if (profile && sanctions.includes('reset-name')) {
    const changed = await enforcer.resetName(tx, profile, rule);
    const action = `${profile.type}.reset-name` as const;
    results.push(
      changed
        ? {
            outcome: 'reset-name',
            entry: {action, targetId: profile.id, userId: changed.authorId},
          }
        : {outcome: 'reset-name-late'},
    );
  }
  if (userId && sanctions.includes('warn')) {
    await notify(tx, [userId], {
      kind: 'account-warned',
      words: {...about, rule},
    });
    results.push({
      outcome: 'warn',
      entry: {action: 'user.warn', targetId: userId, userId},
    });
  }
  if (userId && sanctions.includes('suspend')) {
    const entry = {targetId: userId, userId, inForce: true};
    results.push(
      (await enforcer.suspend(tx, userId, rule))
        ? {outcome: 'suspend', entry: {...entry, action: 'user.suspend'}}
        : {outcome: 'suspend-late'},
    );
  }
  return results;
}

export async function undoSanction(
  tx: Transaction,
  enforcer: Enforcer,
  {type, id, userId}: SanctionTarget,
): Promise<Result> {
  const entry = {targetId: id, userId};
  if (type === 'user') {
    return (await enforcer.lift(tx, id))
      ? {outcome: 'lifted', entry: {...entry, action: 'user.lift'}}
      : {outcome: 'not-in-force'};
  }
  const restored = await enforcer.restore(tx, {type, id});
  return restored
    ? {
        outcome: restored.shown ? 'undone' : 'undone-unseen',
        entry: {...entry, action: `${type}.restore`},
      }
    : {outcome: 'not-in-force'};
}
