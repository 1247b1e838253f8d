import {latestResults} from '@hitoase/contract/tournamentState';
import {useDeferredValue, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../../../components/Card';
import {SectionHeader} from '../../../../components/SectionHeader';
import {Touchable} from '../../../../components/Touchable';
import {Scoreline} from '../../../../components/tournaments/Scoreline';
import {useBoard} from '../useBoard';

const SHOWN = 5;

export function LatestResults(): ReactNode {
  const {t} = useTranslation();
  const {tournament, view, openMatch} = useBoard();
  const latest = latestResults(tournament).slice(0, SHOWN);
  // Deferred, so that the standings above it are drawn first.
  return useDeferredValue(
    latest.length > 0 && (
      <View>
        <SectionHeader title={t('fixtures.latest')} />
        <Card rows>
          {latest.map(match => (
            <Touchable
              key={match.id}
              className="min-h-11 justify-center"
              onPress={() => openMatch(match)}>
              <Scoreline
                match={match}
                home={view.side(match, 'home')}
                away={view.side(match, 'away')}
              />
            </Touchable>
          ))}
        </Card>
      </View>
    ),
  );
}
