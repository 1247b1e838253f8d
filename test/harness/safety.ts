import {blockRoutes} from '@hitoase/contract/blocks';
import {leavingRoutes} from '@hitoase/contract/leaving';
import {PASSWORD} from '../../dev/seed/people';

export const block = (actor, {id}) =>
  actor.call(blockRoutes.block, {userId: id});

export const unblock = (actor, {id}) =>
  actor.call(blockRoutes.unblock, {userId: id});

export const deleteAccount = (actor, password = PASSWORD) =>
  actor.call(leavingRoutes.deleteAccount, {password});
