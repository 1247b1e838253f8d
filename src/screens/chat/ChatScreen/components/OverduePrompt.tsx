import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ActionButton} from '../../../../components/ActionButton';
import {Card} from '../../../../components/Card';
import {Typography} from '../../../../components/Typography';
import {isQueued, requeue, type Unsent} from '../../../../store/outbox';
import {askToDiscard} from '../askToDiscard';

/** Asks whether messages that have waited long should still go. */
export function OverduePrompt({unsent}: {unsent: Unsent[]}): ReactNode {
  const {t} = useTranslation('translation', {keyPrefix: 'chat'});
  const overdue = unsent.filter(message => message.overdue);
  const [first] = overdue;
  const words = {count: overdue.length, createdAt: first?.createdAt};
  return (
    first && (
      <Card role="alert" className="mx-5 mb-3 gap-1">
        <Typography variant="label">{t('overdue.title', words)}</Typography>
        <Typography variant="caption" tone="soft">
          {t('overdue.message', words)}
        </Typography>
        <View className="flex-row gap-2 pt-2">
          <ActionButton
            variant="outline"
            compact
            label={t('discard')}
            onPress={() => askToDiscard(overdue)}
            className="flex-1"
          />
          <ActionButton
            compact
            needsNetwork
            label={t('overdue.send')}
            // The later messages are queued again too, which keeps the order.
            onPress={() =>
              requeue(one => unsent.includes(one) && isQueued(one))
            }
            className="flex-1"
          />
        </View>
      </Card>
    )
  );
}
