import type {Team} from '@hitoase/contract/teams';
import Location from 'iconsax-react-nativejs/dist/esm/Location';
import People from 'iconsax-react-nativejs/dist/esm/People';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {sportGlyphs} from '../../../components/art/sportGlyphs';
import {Tag} from '../../../components/Tag';

export function TeamTags({team}: {team: Team}): ReactNode {
  const {t} = useTranslation();
  const {sport, region, recruiting, memberCount: count} = team;
  return (
    <>
      <Tag icon={sportGlyphs[sport]} label={t(`sports.${sport}`)} />
      {recruiting && region && (
        <Tag icon={Location} label={t(`regions.${region}`)} />
      )}
      <Tag icon={People} label={t('teams.members', {count})} />
    </>
  );
}
