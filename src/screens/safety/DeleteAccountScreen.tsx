import Archive from 'iconsax-react-nativejs/dist/esm/Archive';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import Trash from 'iconsax-react-nativejs/dist/esm/Trash';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '../../components/ActionButton';
import {BottomBar} from '../../components/BottomBar';
import {Card} from '../../components/Card';
import {IconDisc} from '../../components/IconDisc';
import {ListRow} from '../../components/ListRow';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScrollBody} from '../../components/ScrollBody';
import {Banner} from '../../components/states/Banner';
import {Loaded} from '../../components/states/Loaded';
import {RowsSkeleton} from '../../components/states/Skeleton';
import {StaleBanner} from '../../components/states/StaleBanner';
import {useConsequences} from '../../hooks/safety/useDeleteAccount';
import {useSheet} from '../../hooks/useSheet';
import {ConsequenceList} from './components/ConsequenceList';
import {PasswordSheet} from './components/PasswordSheet';

export function DeleteAccountScreen(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'leaving'});
  const consequences = useConsequences();
  const [passwordSheet, askForPassword] = useSheet();
  return (
    <Screen>
      <ScreenHeader title={t('action')} />
      <StaleBanner query={consequences} />
      <ScrollBody onRefresh={consequences.refetch}>
        <Banner icon={Danger} tone="error" text={t('heading')} />
        <Card rows>
          <ListRow
            leading={<IconDisc icon={Trash} />}
            title={t('erased')}
            caption={t('erasedCaption')}
          />
          <ListRow
            leading={<IconDisc icon={Archive} />}
            title={t('kept')}
            caption={t('keptCaption')}
          />
        </Card>
        <Loaded compact query={consequences} skeleton={<RowsSkeleton />}>
          {({items}) =>
            items.map(item => <ConsequenceList key={item.kind} {...item} />)
          }
        </Loaded>
      </ScrollBody>
      <BottomBar>
        <ActionButton
          needsNetwork
          variant="danger"
          label={t('continue')}
          disabled={!consequences.data}
          onPress={askForPassword}
        />
      </BottomBar>
      <PasswordSheet {...passwordSheet} />
    </Screen>
  );
}
