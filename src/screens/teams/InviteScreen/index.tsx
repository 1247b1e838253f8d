import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SearchBox} from '../../../components/form/SearchBox';
import {Screen} from '../../../components/Screen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {ScrollBody} from '../../../components/ScrollBody';
import {SectionHeader} from '../../../components/SectionHeader';
import {Loaded} from '../../../components/states/Loaded';
import {OfflineBanner} from '../../../components/states/OfflineBanner';
import {RowsSkeleton} from '../../../components/states/Skeleton';
import {StaleBanner} from '../../../components/states/StaleBanner';
import {useOpenInvites} from '../../../hooks/teams/useSentInvites';
import {Candidates} from './components/Candidates';
import {LinkCard} from './components/LinkCard';
import {SearchResults} from './components/SearchResults';

export function InviteScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {id} = route.params;
  const {t} = useTranslation('translation', {keyPrefix: 'invites'});
  const [typed, setTyped] = useState('');
  const query = useOpenInvites(id);
  const linkCard = (
    <LinkCard teamId={id} linksExpireAt={query.data?.linksExpireAt ?? null} />
  );

  return (
    <Screen>
      <ScreenHeader title={t('title')} />
      <StaleBanner query={query} />
      <ScrollBody onRefresh={query.refetch}>
        <SearchBox label={t('search')} onSearch={setTyped} />
        {query.data && <OfflineBanner />}
        {typed ? (
          <SearchResults teamId={id} typed={typed}>
            {linkCard}
          </SearchResults>
        ) : (
          <Loaded query={query} skeleton={<RowsSkeleton rows={2} />}>
            {({people}) => (
              <>
                {linkCard}
                {people.length > 0 && (
                  <View>
                    <SectionHeader title={t('waiting')} />
                    <Candidates teamId={id} people={people} />
                  </View>
                )}
              </>
            )}
          </Loaded>
        )}
      </ScrollBody>
    </Screen>
  );
}
