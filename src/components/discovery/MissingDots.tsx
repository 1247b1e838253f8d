import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../ActionButton';
import {Banner} from '../states/Banner';
import type {QueryState} from '../states/Loaded';

/** Says that the dots didn't load, so that the month isn't taken for one without events. */
export function MissingDots({
  query: {data, error, fetchStatus, refetch},
}: {
  query: QueryState<unknown>;
}): ReactNode {
  const {t} = useTranslation();
  const offline = fetchStatus === 'paused';
  return (
    data === undefined &&
    (error || offline) && (
      <Banner
        icon={offline ? CloudCross : Danger}
        tone="warning"
        text={t('calendar.dotsMissing')}>
        {!offline && (
          <ActionButton
            variant="text"
            compact
            label={t('actions.retry')}
            onPress={() => void refetch()}
          />
        )}
      </Banner>
    )
  );
}
