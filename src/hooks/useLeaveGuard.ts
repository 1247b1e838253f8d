import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {askToConfirm} from '../store/confirmation';

/** While something typed is unsaved, leaving the screen asks first. */
export function useLeaveGuard(unsaved: boolean, unanswered: boolean): void {
  const {t} = useTranslation('translation', {keyPrefix: 'leaveForm'});
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({data}) => {
    void askToConfirm({
      title: t('title'),
      message: t(unanswered ? 'unanswered' : 'message'),
      action: t('discard'),
      dismissal: t('stay'),
      destructive: true,
    }).then(leave => leave && navigation.dispatch(data.action));
  });
}
