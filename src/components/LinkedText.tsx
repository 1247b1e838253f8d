import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking, Text} from 'react-native';
import {popToast} from '../utils/toast';
import {splitAtLinks, toUrl} from '../utils/webLinks';

interface Props {
  text: string;
  /** A link takes the touch from its parent, so it has to handle the long press itself. */
  onLongPress?: () => void;
}

/** For the inside of a `Typography`: someone's text, with its web addresses tappable. */
export function LinkedText({text, onLongPress}: Props): ReactNode {
  const {t} = useTranslation();
  const open = (link: string): void =>
    void Linking.openURL(toUrl(link)).catch(() =>
      popToast(t('states.failed'), 'error'),
    );
  return splitAtLinks(text).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text
        key={index}
        role="link"
        className="underline"
        onPress={() => open(part)}
        onLongPress={onLongPress}>
        {part}
      </Text>
    ),
  );
}
