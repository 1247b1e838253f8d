import {tileOf} from '@hitoase/contract/colours';
import type {Image} from '@hitoase/contract/images';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {splitGraphemes} from 'unicode-segmenter/grapheme';
import {Photo} from './images/Photo';
import {Typography} from './Typography';

type Subject =
  | {id: string; nickname: string; avatar: Image | null}
  | {id: string; name: string; photo?: Image | null};

interface Props {
  of: Subject;
  size?: number;
}

export function Avatar({of: subject, size = 40}: Props): ReactNode {
  const [name, image] =
    'nickname' in subject
      ? [subject.nickname, subject.avatar]
      : [subject.name, subject.photo];
  const [initial = ''] = splitGraphemes(name);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{width: size, height: size, backgroundColor: tileOf(subject.id)}}>
      <Typography
        variant="label"
        tone="on-tile"
        allowFontScaling={false}
        style={{fontSize: size * 0.4, lineHeight: size * 0.6}}>
        {initial.toUpperCase()}
      </Typography>
      {image && (
        <Photo image={image} badge="icon" className="absolute inset-0" />
      )}
    </View>
  );
}
