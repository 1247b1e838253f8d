import Share from 'iconsax-react-nativejs/dist/esm/Share';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Touchable} from '../../../components/Touchable';
import {Typography} from '../../../components/Typography';
import {shareLink} from '../../../device/shareLink';

export function InviteTile({code}: {code: string}): ReactNode {
  const {t} = useTranslation();
  return (
    <Touchable
      className="grow gap-1 rounded-3xl border border-accent bg-accent p-4"
      onPress={() =>
        shareLink(`sign-up/${code}`, t('profile.invitation', {code}))
      }>
      <Typography variant="tag" tone="on-tile">
        {t('account.inviteCode')}
      </Typography>
      <Typography
        variant="heading"
        tone="on-tile"
        maxFontSizeMultiplier={1.2}
        className="tracking-[1px]">
        {code}
      </Typography>
      <View className="min-h-[30px] flex-row items-center gap-1.5">
        <Icon glyph={Share} tone="on-tile" size={18} />
        <Typography variant="label" tone="on-tile">
          {t('actions.share')}
        </Typography>
      </View>
    </Touchable>
  );
}
