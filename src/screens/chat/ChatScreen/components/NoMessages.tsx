import type {Conversation} from '@hitoase/contract/chat';
import Messages2 from 'iconsax-react-nativejs/dist/esm/Messages2';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../../components/states/EmptyState';

export function NoMessages({
  type = 'team',
}: {
  type?: Conversation['type'];
}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'chat.empty'});
  return <EmptyState icon={Messages2} title={t('title')} message={t(type)} />;
}
