import {toLanguage} from '@hitoase/contract/languages';
import {useMutation} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {accountsApi} from '../../services/accountsApi';
import {queryClient} from '../../services/queryClient';
import {meKey, useMe} from './useMe';

/** Tells the server which language this user's pushes and mail should be in. */
export function useLanguageSync(): void {
  const language = toLanguage(useTranslation().i18n.language);
  const {data: me, dataUpdatedAt} = useMe();
  const {mutate} = useMutation({
    mutationFn: accountsApi.update,
    onSuccess: user => queryClient.setQueryData(meKey, user),
  });
  const differs = Boolean(me) && me?.language !== language;

  // `dataUpdatedAt` makes a failed update run again whenever the user is refetched.
  useEffect(() => {
    if (differs) {
      mutate({language});
    }
  }, [differs, language, dataUpdatedAt, mutate]);
}
