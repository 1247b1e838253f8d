import More from 'iconsax-react-nativejs/dist/esm/More';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheet} from '../../hooks/useSheet';
import {IconButton} from '../IconButton';
import {MenuSheet, type MenuItem} from './MenuSheet';

interface Props extends Partial<ComponentProps<typeof IconButton>> {
  title: string;
  items: Array<MenuItem | false>;
}

/** A button that opens a menu. Unless told otherwise, it is the More button. */
export function MenuButton({title, items, ...button}: Props): ReactNode {
  const {t} = useTranslation();
  const [menu, openMenu] = useSheet();
  return (
    <>
      <IconButton
        icon={More}
        label={t('actions.more')}
        {...button}
        onPress={openMenu}
      />
      <MenuSheet
        {...menu}
        title={title}
        items={items.filter(item => item !== false)}
      />
    </>
  );
}
