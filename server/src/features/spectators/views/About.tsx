/** @jsxRuntime automatic */
/** @jsxImportSource preact */
import {entrantsOf} from '@hitoase/contract/tournamentState';
import type {VNode} from 'preact';
import {dotted} from '../../../../../translations/formats';
import {useBoard} from './board';

/** The date, the venue and the rules. */
export function About(): VNode {
  const {state, view, t, days} = useBoard();
  const entrants = state.matches[0] ? entrantsOf(state).length : state.maxTeams;
  const facts = [
    {
      topic: 'date',
      title: t('spectators.date'),
      text: dotted(days, t('spectators.start', {startsAt: state.startsAt})),
    },
    {topic: 'venue', title: t('spectators.venue'), text: state.venue},
    ...view
      .rules(entrants)
      .map(rule => ({...rule, title: t(`rules.topics.${rule.topic}`)})),
  ];
  return (
    <>
      <h2>{t('spectators.about')}</h2>
      <dl>
        {facts.map(({topic, title, text}) => (
          <div class={topic}>
            <dt class="soft">{title}</dt>
            <dd>{text}</dd>
          </div>
        ))}
      </dl>
    </>
  );
}

/** Who has entered, while there are no fixtures. Given a width, names are cut to it. */
export function BeforeDraw({width}: {width?: number}): VNode {
  const {state, view, t} = useBoard();
  const absence = state.status === 'cancelled' ? 'never' : 'none';
  return (
    <>
      <h2>{t(`fixtures.${absence}`)}</h2>
      <p class="soft">{t(`fixtures.${absence}Message`)}</p>
      <ul class="entrants">
        {entrantsOf(state).map(({teamId}) => (
          <li class="tag">{view.name(teamId, width)}</li>
        ))}
      </ul>
    </>
  );
}
