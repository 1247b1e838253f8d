import EyeSlash from 'iconsax-react-nativejs/dist/esm/EyeSlash';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import ShieldTick from 'iconsax-react-nativejs/dist/esm/ShieldTick';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconButton} from '../../../../components/IconButton';
import {IconDisc} from '../../../../components/IconDisc';
import {ListRow} from '../../../../components/ListRow';
import {Sheet} from '../../../../components/sheets/Sheet';
import {Loaded} from '../../../../components/states/Loaded';
import {RowsSkeleton} from '../../../../components/states/Skeleton';
import {useVanishedMessages} from '../../../../hooks/safety/useReport';
import {useSheet} from '../../../../hooks/useSheet';
import {askToReport} from '../../../../store/safety';

function VanishedList({onChosen}: {onChosen: () => void}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'vanished'});
  return (
    <Loaded
      compact
      query={useVanishedMessages()}
      skeleton={<RowsSkeleton rows={1} />}>
      {vanished => (
        <View className="gap-1">
          {vanished.map(({id, teamName, count, lastAt}) => (
            <ListRow
              key={id}
              leading={<IconDisc icon={EyeSlash} />}
              title={teamName ?? t('direct')}
              caption={t('sent', {count, lastAt})}
              onPress={() => {
                onChosen();
                askToReport({kind: 'vanished', id});
              }}
            />
          ))}
          {vanished.length === 0 && (
            <ListRow
              leading={<IconDisc icon={ShieldTick} accent />}
              title={t('empty')}
              caption={t('emptyMessage')}
            />
          )}
        </View>
      )}
    </Loaded>
  );
}

/** The way to report someone who wrote and then blocked. */
export function VanishedButton(): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'vanished'});
  const [sheet, open] = useSheet();
  return (
    <>
      <IconButton icon={Flag} label={t('title')} onPress={open} />
      <Sheet {...sheet} title={t('title')} message={t('intro')}>
        <VanishedList onChosen={sheet.onClose} />
      </Sheet>
    </>
  );
}
