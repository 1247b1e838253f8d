import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import {useTranslation} from 'react-i18next';
import {useAskToBlock} from '../../hooks/safety/useBlocks';
import {
  askToReport,
  type Reportable,
  type PartialPerson,
} from '../../store/safety';
import type {MenuItem} from '../sheets/MenuSheet';

interface SafetyItems {
  report: (reported: Reportable) => MenuItem;
  block: (person: PartialPerson, onBlocked?: () => void) => MenuItem;
}

/** Report and Block, as every menu offers them. */
export function useSafetyItems(): SafetyItems {
  const {t} = useTranslation();
  const askToBlock = useAskToBlock();
  return {
    report: reported => ({
      label: t(`reporting.${reported.kind}`),
      icon: Flag,
      onPress: () => askToReport(reported),
    }),
    block: (person, onBlocked) => ({
      label: t('blocking.item', {name: person.nickname}),
      icon: Slash,
      destructive: true,
      onPress: () => askToBlock(person, onBlocked),
    }),
  };
}
