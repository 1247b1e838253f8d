import type {EventDetail} from '@hitoase/contract/events';
import Repeat from 'iconsax-react-nativejs/dist/esm/Repeat';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {sportGlyphs} from '../../../../components/art/sportGlyphs';
import {LevelTags} from '../../../../components/events/LevelTags';
import {MembersOnlyTag} from '../../../../components/events/MembersOnlyTag';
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
      <MembersOnlyTag event={event} />
      {event.laterWeeks > 0 && (
        <Tag icon={Repeat} label={t('series.tag', {count: event.laterWeeks})} />
      )}
      <Tag label={t(`genderConditions.${event.genderCondition}`)} />
      <LevelTags event={event} />
      {event.ageNote ? <Tag label={event.ageNote} /> : null}
    </View>
  );
}
