import {languages} from '@hitoase/contract/languages';
import Global from 'iconsax-react-nativejs/dist/esm/Global';
import Moon from 'iconsax-react-nativejs/dist/esm/Moon';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {ListRow} from '../../../components/ListRow';
import {Toggle} from '../../../components/Toggle';
import {usePreferences} from '../../../store/preferences';
import {ChoiceRow} from './ChoiceRow';

const languageChoices = ['system', ...languages] as const;
const themeChoices = ['system', 'light', 'dark'] as const;

export function PhonePreferences(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'settings'});
  const chosen = usePreferences();
  return (
    <Card rows>
      <ChoiceRow
        icon={Global}
        title={t('language')}
        options={languageChoices.map(value => ({
          value,
          label: t(`choices.${value}`),
        }))}
        value={chosen.language}
        onPick={language => usePreferences.setState({language})}
      />
      <ChoiceRow
        icon={Moon}
        title={t('theme')}
        options={themeChoices.map(value => ({
          value,
          label: t(`choices.${value}`),
        }))}
        value={chosen.theme}
        onPick={theme => usePreferences.setState({theme})}
      />
      <ListRow
        leading={<Icon glyph={ShieldTick} size={22} />}
        title={t('tracking')}
        caption={t('trackingHint')}
        control={
          <Toggle
            label={t('tracking')}
            on={chosen.tracking === 'allowed'}
            onChange={on =>
              usePreferences.setState({tracking: on ? 'allowed' : 'declined'})
            }
          />
        }
      />
    </Card>
  );
}
