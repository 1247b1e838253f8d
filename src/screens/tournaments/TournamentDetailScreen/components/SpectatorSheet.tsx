import Monitor from 'iconsax-react-nativejs/dist/esm/Monitor';
import Printer from 'iconsax-react-nativejs/dist/esm/Printer';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {LinkQrCode} from '../../../../components/LinkQrCode';
import {Sheet} from '../../../../components/sheets/Sheet';
import {OfflineBanner} from '../../../../components/states/OfflineBanner';
import {Typography} from '../../../../components/Typography';
import {getDevice} from '../../../../device/device';
import {useSpectatorLink} from '../../../../hooks/tournaments/useSpectatorLink';
import type {SheetState} from '../../../../hooks/useSheet';
import {useBoard} from '../useBoard';

/** Every viewer can share the link. The organiser also switches it on and off. */
export function SpectatorSheet(sheet: SheetState): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'spectators',
  });
  const {tournament, inCharge} = useBoard();
  const {id, name, spectatorUrl: url} = tournament;
  const link = useSpectatorLink(id);
  const revoking = {...t('revoke', {returnObjects: true}), destructive: true};

  return (
    <Sheet
      {...sheet}
      title={t('title')}
      message={t(url || inCharge ? 'message' : 'closed')}>
      {url && (
        <>
          <LinkQrCode url={url} label={t('qrCode')} />
          <Typography
            selectable
            variant="caption"
            tone="soft"
            className="text-center">
            {url}
          </Typography>
          <ActionButton
            icon={Share}
            label={t('shareLink')}
            onPress={() => void getDevice().share({message: name, url})}
          />
          <View className="flex-row gap-3">
            <ActionButton
              compact
              variant="tonal"
              className="flex-1"
              icon={Monitor}
              label={t('bigScreen')}
              onPress={() => void Linking.openURL(`${url}/screen`)}
            />
            <ActionButton
              compact
              variant="tonal"
              className="flex-1"
              icon={Printer}
              label={t('print')}
              onPress={() => void Linking.openURL(`${url}#print`)}
            />
          </View>
        </>
      )}
      {inCharge && (
        <>
          <OfflineBanner />
          <ActionButton
            needsNetwork
            variant={url ? 'outline' : 'fill'}
            label={url ? revoking.action : t('open')}
            pending={link.pending}
            onPress={() =>
              url ? link.confirmThenRun(revoking, false) : link.run(true)
            }
          />
        </>
      )}
    </Sheet>
  );
}
