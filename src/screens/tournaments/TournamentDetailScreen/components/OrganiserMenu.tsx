import {sharePath} from '@hitoase/contract/links';
import {hasTable} from '@hitoase/contract/competition/formats';
import {waitingMatches} from '@hitoase/contract/liveScores';
import {useNavigation} from '@react-navigation/native';
import ClipboardText from 'iconsax-react-nativejs/dist/esm/ClipboardText';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import Flag from 'iconsax-react-nativejs/dist/esm/Flag';
import Monitor from 'iconsax-react-nativejs/dist/esm/Monitor';
import Play from 'iconsax-react-nativejs/dist/esm/Play';
import Ranking from 'iconsax-react-nativejs/dist/esm/Ranking';
import RotateLeft from 'iconsax-react-nativejs/dist/esm/RotateLeft';
import Share from 'iconsax-react-nativejs/dist/esm/Share';
import Timer1 from 'iconsax-react-nativejs/dist/esm/Timer1';
import VolumeHigh from 'iconsax-react-nativejs/dist/esm/VolumeHigh';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Glyph} from '../../../../components/Icon';
import {MenuButton} from '../../../../components/sheets/MenuButton';
import type {MenuItem} from '../../../../components/sheets/MenuSheet';
import {shareLink} from '../../../../device/shareLink';
import {useTournamentWrite} from '../../../../hooks/tournaments/useTournamentWrite';
import {useSheet} from '../../../../hooks/useSheet';
import {DelayForm} from '../timetable/DelayForm';
import {TimetableForm} from '../timetable/TimetableForm';
import {useBoard} from '../useBoard';
import {BoardSheet} from './BoardSheet';
import {SpectatorSheet} from './SpectatorSheet';

export function OrganiserMenu(): ReactNode {
  const {t, i18n} = useTranslation('translation', {keyPrefix: 'tournament'});
  const navigation = useNavigation();
  const {tournament} = useBoard();
  const {id, name, status, hidden, matches, finishedEarly} = tournament;
  const [spectators, openSpectators] = useSheet();
  const [timetable, openTimetable] = useSheet();
  const [delay, openDelay] = useSheet();
  const undoDraw = useTournamentWrite('undoDraw');
  const cancel = useTournamentWrite('cancel');
  const finish = useTournamentWrite('finishEarly');
  const resume = useTournamentWrite('resume');
  const hasResults = matches.some(({enteredAt}) => enteredAt);

  const confirmed = (
    key: 'undoDraw' | 'finish' | 'cancel',
    icon: Glyph,
    write: typeof cancel,
  ): MenuItem => ({
    icon,
    label: t(`${key}.action`),
    destructive: true,
    onPress: () =>
      write.confirmThenRun(
        {...t(key, {returnObjects: true}), destructive: true},
        {id},
      ),
  });

  const items = [
    !hidden && {
      icon: VolumeHigh,
      label: i18n.t('announcements.write'),
      onPress: () => navigation.navigate('Announce', {id: tournament.eventId}),
    },
    status === 'running' && {
      icon: Clock,
      label: i18n.t('timetable.title'),
      onPress: openTimetable,
    },
    waitingMatches(matches, Date.now()).some(({startsAt}) => startsAt) && {
      icon: Timer1,
      label: i18n.t('timetable.delay.title'),
      onPress: openDelay,
    },
    !hidden && {
      icon: Monitor,
      label: i18n.t('spectators.title'),
      caption: i18n.t('spectators.caption'),
      onPress: openSpectators,
    },
    !hidden && {
      icon: ClipboardText,
      label: i18n.t('scorekeepers.title'),
      caption: i18n.t('scorekeepers.caption'),
      onPress: () => navigation.navigate('Scorekeepers', {id}),
    },
    !hidden && {
      icon: Share,
      label: t('share'),
      onPress: () => shareLink(sharePath('tournaments', tournament), name),
    },
    {
      icon: Edit2,
      label: t('edit'),
      onPress: () => navigation.navigate('EditTournament', {id}),
    },
    status === 'running' &&
      hasTable(tournament, 0) &&
      !tournament.playoffsStarted && {
        icon: Ranking,
        label: i18n.t('plan.rankingTitle'),
        onPress: () => navigation.navigate('TournamentPlan', {id}),
      },
    finishedEarly && {
      icon: Play,
      label: t('resume'),
      onPress: () => resume.run({id}),
    },
    status === 'running' && hasResults && confirmed('finish', Flag, finish),
    status !== 'entry' &&
      !hasResults &&
      confirmed('undoDraw', RotateLeft, undoDraw),
    status !== 'finished' && confirmed('cancel', CloseCircle, cancel),
  ];

  return (
    <>
      <MenuButton label={t('manage')} title={t('manage')} items={items} />
      <SpectatorSheet {...spectators} />
      <BoardSheet {...timetable}>
        <TimetableForm onClose={timetable.onClose} />
      </BoardSheet>
      <BoardSheet {...delay}>
        <DelayForm onClose={delay.onClose} />
      </BoardSheet>
    </>
  );
}
