import UserSearch from 'iconsax-react-nativejs/dist/esm/UserSearch';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../../components/states/EmptyState';
import {Loaded} from '../../../../components/states/Loaded';
import {RowsSkeleton} from '../../../../components/states/Skeleton';
import {useCandidates} from '../../../../hooks/teams/useSentInvites';
import {Candidates} from './Candidates';

interface Props {
  teamId: string;
  typed: string;
  /** Offered when nobody matches. */
  children: ReactNode;
}

export function SearchResults({teamId, typed, children}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'invites'});
  const query = useCandidates(teamId, typed);
  return (
    <Loaded query={query} skeleton={<RowsSkeleton rows={3} />}>
      {people =>
        people.length > 0 ? (
          <Candidates teamId={teamId} people={people} />
        ) : (
          <>
            <EmptyState
              compact
              icon={UserSearch}
              title={t('noMatch')}
              message={t('noMatchMessage')}
            />
            {children}
          </>
        )
      }
    </Loaded>
  );
}
