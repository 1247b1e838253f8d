import type {User} from '@hitoase/contract/accounts';
import {discoveryApi} from '../../services/discoveryApi';
import {currentSession} from '../../services/session';
import {setFilters} from '../../store/filters';

/** Filters by the user's prefecture if it has events. Otherwise all Japan stays. */
export async function startInOwnRegion({id, region}: User): Promise<void> {
  const page = await discoveryApi.list({region}).catch(() => null);
  if (page?.items.length && currentSession()?.userId === id) {
    setFilters({region});
  }
}
