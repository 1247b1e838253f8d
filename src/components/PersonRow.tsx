import type {Person} from '@hitoase/contract/people';
import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {showPerson} from '../store/safety';
import {Avatar} from './Avatar';
import {ListRow} from './ListRow';

interface Props extends Pick<
  ComponentProps<typeof ListRow>,
  'caption' | 'note' | 'control'
> {
  person: Person;
  /** Gives the photo's room to the name. */
  compact?: boolean;
}

/** A person in a list. A tap opens their profile card. */
export function PersonRow({person, compact, ...row}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <ListRow
      leading={!compact && <Avatar of={person} />}
      title={person.nickname}
      caption={t(`regions.${person.region}`)}
      arrow={false}
      onPress={() => showPerson(person)}
      {...row}
    />
  );
}
