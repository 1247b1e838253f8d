import type {EventDetail} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sportGlyphs} from '../../../../components/art/sportGlyphs';
import {LevelTags} from '../../../../components/events/LevelTags';
import {Tag} from '../../../../components/Tag';

export function EventTags({event}: {event: EventDetail}): ReactNode {
  const {t} = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Tag
        tone="accent-text"
        icon={sportGlyphs[event.sport]}
        label={t(`sports.${event.sport}`)}
      />
      <Tag label={t(`genderConditions.${event.genderCondition}`)} />
      <LevelTags event={event} />
      {event.ageNote ? <Tag label={event.ageNote} /> : null}
    </View>
  );
}
