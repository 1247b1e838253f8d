import type {Attendance} from '@hitoase/contract/attendance';
import type {EventDetail} from '@hitoase/contract/events';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatYen} from '../../../../../translations/formats';
import {Card} from '../../../../components/Card';
import {Loaded, type QueryState} from '../../../../components/states/Loaded';
import {RowsSkeleton} from '../../../../components/states/Skeleton';
import {Typography} from '../../../../components/Typography';
import {ticksOf} from './AttendanceTicks';

interface Props {
  event: EventDetail;
  query: QueryState<Attendance>;
}

export function AttendanceTotals({event, query}: Props): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'attendance'});
  return (
    <View className="gap-2 px-5 pb-1 pt-1">
      <Loaded compact query={query} skeleton={<RowsSkeleton rows={1} />}>
        {attendance => (
          <Card className="flex-row gap-3">
            {ticksOf(event).map(tick => (
              <View key={tick} className="flex-1">
                <View className="flex-row flex-wrap gap-x-2">
                  <Typography variant="caption" tone="soft">
                    {t(tick)}
                  </Typography>
                  {tick === 'paid' && (
                    <Typography variant="tag" tone="price">
                      {formatYen(attendance.paid.length * (event.feeYen ?? 0))}
                    </Typography>
                  )}
                </View>
                <Typography variant="heading">
                  {t('total', {
                    ticked: attendance[tick].length,
                    people: event.joinedCount,
                  })}
                </Typography>
              </View>
            ))}
          </Card>
        )}
      </Loaded>
      <Typography variant="caption" tone="soft" className="px-4">
        {t('private')}
      </Typography>
    </View>
  );
}
