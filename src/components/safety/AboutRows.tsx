import {aboutPages, type AboutPage} from '@hitoase/contract/about';
import Book1 from 'iconsax-react-nativejs/dist/esm/Book1';
import Copyright from 'iconsax-react-nativejs/dist/esm/Copyright';
import SecurityUser from 'iconsax-react-nativejs/dist/esm/SecurityUser';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import Sms from 'iconsax-react-nativejs/dist/esm/Sms';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {openAboutPage} from '../../device/openAboutPage';
import type {Glyph} from '../Icon';
import {LinkRow} from '../LinkRow';

const icons: Record<AboutPage, Glyph> = {
  rules: Book1,
  'child-safety': SecurityUser,
  privacy: ShieldTick,
  contact: Sms,
  credits: Copyright,
};

export function AboutRows(): ReactNode {
  const {t} = useTranslation();
  return aboutPages.map(page => (
    <LinkRow
      key={page}
      icon={icons[page]}
      title={t(`about.${page}.title`)}
      onPress={() => openAboutPage(page)}
    />
  ));
}
