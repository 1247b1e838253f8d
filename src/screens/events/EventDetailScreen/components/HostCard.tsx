import type {Person} from '@hitoase/contract/people';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Avatar} from '../../../../components/Avatar';
import {Card} from '../../../../components/Card';
import {ListRow} from '../../../../components/ListRow';

export function HostCard({host}: {host: Person}): ReactNode {
  const {t} = useTranslation();
  return (
    <Card rows>
      <ListRow
        leading={<Avatar of={host} />}
        title={host.nickname}
        caption={t('event.host')}
      />
    </Card>
  );
}
