import type {FetchStatus} from '@tanstack/react-query';
import CloudCross from 'iconsax-react-nativejs/dist/esm/CloudCross';
import Danger from 'iconsax-react-nativejs/dist/esm/Danger';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {hasCode} from '../../services/apiError';
import {EmptyState} from './EmptyState';
import {Gone} from './Gone';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  refetch: () => Promise<unknown>;
}

interface Props<Data> {
  query: QueryState<Data>;
  skeleton: ReactNode;
  /** For part of a screen. */
  compact?: boolean;
  /** Wraps every state but the data, for content that brings its own header. */
  frame?: (state: ReactNode) => ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows a query's data, or else why there is none and what to do about it. */
export function Loaded<Data>({
  query,
  skeleton,
  compact,
  frame = state => state,
  children,
}: Props<Data>): ReactNode {
  const {t} = useTranslation();
  // Before the data: a cached copy must not outlive the right to see it.
  if (hasCode(query.error, 'not-found', 'invalid-input')) {
    return frame(<Gone compact={compact} />);
  }
  if (query.data !== undefined) {
    return children(query.data);
  }
  if (query.fetchStatus === 'paused') {
    return frame(
      <EmptyState
        compact={compact}
        icon={CloudCross}
        title={t('states.notSaved')}
        message={t('states.notSavedMessage')}
      />,
    );
  }
  if (query.error && query.fetchStatus === 'idle') {
    const retry = {
      label: t('actions.retry'),
      onPress: () => void query.refetch(),
    };
    return frame(
      <EmptyState
        compact={compact}
        icon={Danger}
        title={t('states.failed')}
        message={query.error.message}
        action={retry}
      />,
    );
  }
  return frame(skeleton);
}
