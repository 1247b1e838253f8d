import Share from 'iconsax-react-nativejs/dist/esm/Share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {ActionButton} from '../../../../components/ActionButton';
import {Sheet} from '../../../../components/sheets/Sheet';
import {OfflineBanner} from '../../../../components/states/OfflineBanner';
import {Typography} from '../../../../components/Typography';
import {getDevice} from '../../../../device/device';
import {useSpectatorLink} from '../../../../hooks/tournaments/useSpectatorLink';
import type {SheetState} from '../../../../hooks/useSheet';
import {useBoard} from '../useBoard';

export function SpectatorSheet(sheet: SheetState): ReactNode {
  const {t} = useTranslation('translation', {
    keyPrefix: 'tournament.spectators',
  });
  const {id, name, spectatorUrl: url} = useBoard().tournament;
  const link = useSpectatorLink(id);
  const revoking = {...t('revoke', {returnObjects: true}), destructive: true};

  return (
    <Sheet {...sheet} title={t('title')} message={t('message')}>
      {url && (
        <>
          <View
            accessible
            role="img"
            aria-label={t('qrCode')}
            className="self-center overflow-hidden rounded-3xl border border-line">
            <QRCode value={url} size={216} quietZone={24} />
          </View>
          <Typography
            selectable
            variant="caption"
            tone="soft"
            className="text-center">
            {url}
          </Typography>
          <ActionButton
            icon={Share}
            label={t('share')}
            onPress={() => void getDevice().share({message: name, url})}
          />
        </>
      )}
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
    </Sheet>
  );
}
