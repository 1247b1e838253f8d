import {useState, type ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useColours} from '../../hooks/useTheme';
import {useOnline} from '../../store/connection';

/** Spins for a pull alone, not for the refetches that live updates cause. */
export function usePullToRefresh(
  refresh: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const {soft} = useColours();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  return (
    refresh && (
      <RefreshControl
        refreshing={pulled && online}
        tintColor={soft}
        onRefresh={() => {
          setPulled(true);
          void refresh().finally(() => setPulled(false));
        }}
      />
    )
  );
}
