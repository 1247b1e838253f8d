import type {ReactNode} from 'react';
import {View} from 'react-native';
import QRCode from 'react-native-qrcode-svg';

export const LinkQrCode = ({
  url,
  label,
}: {
  url: string;
  label: string;
}): ReactNode => (
  <View
    accessible
    role="img"
    aria-label={label}
    className="self-center overflow-hidden rounded-3xl border border-line">
    <QRCode value={url} size={216} quietZone={24} />
  </View>
);
