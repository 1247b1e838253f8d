import type {Person} from '@hitoase/contract/people';
import {useNavigation} from '@react-navigation/native';
import More from 'iconsax-react-nativejs/dist/esm/More';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSheet} from '../../hooks/useSheet';
import type {Reportable} from '../../store/safety';
import {IconButton} from '../IconButton';
import {MenuSheet, type MenuItem} from '../sheets/MenuSheet';
import {useSafetyItems} from './useSafetyItems';

interface Props extends Reportable {
  title: string;
  host: Person | null;
  /** Offered before Report and Block. */
  first?: MenuItem[];
}

/** The More button of someone else's event or tournament. */
export function VisitorMenu({
  title,
  host,
  first = [],
  ...reported
}: Props): ReactNode {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [menu, openMenu] = useSheet();
  const {report, block} = useSafetyItems();
  const leave = (): void =>
    void (navigation.canGoBack() && navigation.goBack());
  const items = [
    ...first,
    report(reported),
    ...(host ? [block(host, leave)] : []),
  ];
  return (
    <>
      <IconButton icon={More} label={t('actions.more')} onPress={openMenu} />
      <MenuSheet {...menu} title={title} items={items} />
    </>
  );
}
