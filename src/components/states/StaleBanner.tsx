import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnline} from '../../store/connection';
import {ActionButton} from '../ActionButton';
import {Banner} from './Banner';
import type {QueryState} from './Loaded';

/** Says that what is shown is an older copy, because a refresh failed. */
export function StaleBanner({query}: {query: QueryState<unknown>}): ReactNode {
  const {t} = useTranslation();
  const online = useOnline();
  return (
    online &&
    query.error &&
    query.data !== undefined && (
      <Banner
        icon={Danger}
        tone="warning"
        text={t('states.stale')}
        className="mx-5 my-2">
        <ActionButton
          variant="text"
          compact
          label={t('actions.retry')}
          pending={query.fetchStatus === 'fetching'}
          onPress={() => void query.refetch()}
        />
      </Banner>
    )
  );
}
