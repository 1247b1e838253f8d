import type {Person} from '@hitoase/contract/people';
import type {StaticScreenProps} from '@react-navigation/native';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../components/ActionButton';
import {Card} from '../../components/Card';
import {LinkQrCode} from '../../components/LinkQrCode';
import {ListRow} from '../../components/ListRow';
import {PersonRow} from '../../components/PersonRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {SectionHeader} from '../../components/SectionHeader';
import {Loaded} from '../../components/states/Loaded';
import {OfflineBanner} from '../../components/states/OfflineBanner';
import {RowsSkeleton} from '../../components/states/Skeleton';
import {Typography} from '../../components/Typography';
import {getDevice} from '../../device/device';
import {
  useRemoveScorekeeper,
  useScorekeeperLink,
  useScorekeepers,
} from '../../hooks/tournaments/useScorekeepers';
import {WithTournament} from './components/WithTournament';

interface Props {
  id: string;
  name: string;
}

function LinkCard({id, name, url}: Props & {url: string | null}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'scorekeepers'});
  const link = useScorekeeperLink(id);
  const revoking = {...t('revoke', {returnObjects: true}), destructive: true};
  return (
    <Card className="gap-3">
      <Typography tone="soft">{t('explained')}</Typography>
      {url && (
        <>
          <LinkQrCode url={url} label={t('qrCode')} />
          <ActionButton
            icon={Share}
            label={t('share')}
            onPress={() =>
              void getDevice().share({message: t('message', {name}), url})
            }
          />
        </>
      )}
      <ActionButton
        needsNetwork
        variant={url ? 'outline' : 'fill'}
        label={url ? revoking.action : t('open')}
        pending={link.pending}
        onPress={() =>
          url ? link.confirmThenRun(revoking, false) : link.run(true)
        }
      />
    </Card>
  );
}

function ScorekeeperRow({id, person}: {id: string; person: Person}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'scorekeepers.remove'});
  const remove = useRemoveScorekeeper();
  const question = {
    title: t('title', {name: person.nickname}),
    message: t('message'),
    action: t('action'),
    destructive: true,
  };
  return (
    <PersonRow
      person={person}
      control={
        <ActionButton
          compact
          needsNetwork
          variant="tonal"
          label={question.action}
          pending={remove.pending}
          onPress={() =>
            remove.confirmThenRun(question, {id, userId: person.id})
          }
        />
      }
    />
  );
}

function Scorekeepers({id, name}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'scorekeepers'});
  const query = useScorekeepers(id);
  return (
    <Screen>
      <ScreenHeader title={t('title')} subtitle={name} />
      <ScrollBody onRefresh={query.refetch}>
        <Loaded query={query} skeleton={<RowsSkeleton />}>
          {({url, items}) => (
            <>
              <OfflineBanner />
              <LinkCard id={id} name={name} url={url} />
              <View>
                <SectionHeader title={t('current')} />
                <Card rows>
                  {items.map(person => (
                    <ScorekeeperRow key={person.id} id={id} person={person} />
                  ))}
                  {items.length === 0 && (
                    <ListRow title={t('none')} caption={t('noneMessage')} />
                  )}
                </Card>
              </View>
            </>
          )}
        </Loaded>
      </ScrollBody>
    </Screen>
  );
}

export function ScorekeepersScreen({
  route,
}: StaticScreenProps<{id: string}>): ReactNode {
  const {t} = useTranslation();
  return (
    <WithTournament id={route.params.id} title={t('scorekeepers.title')}>
      {({id, name}) => <Scorekeepers id={id} name={name} />}
    </WithTournament>
  );
}
