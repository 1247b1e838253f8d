import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {useTranslation} from 'react-i18next';
import {GUTTER} from '../constants/layout';
import {useBottomClearance} from '../hooks/useBottomClearance';
import type {PagedQuery} from '../hooks/usePagedQuery';
import {ActionButton} from './ActionButton';
import {RecycledList} from './RecycledList';
import {Loaded} from './states/Loaded';
import {OfflineBanner} from './states/OfflineBanner';
import {StaleBanner} from './states/StaleBanner';
import {usePullToRefresh} from './states/usePullToRefresh';

interface Props<Item> extends Pick<FlashListProps<Item>, 'renderItem'> {
  query: PagedQuery<Item>;
  header?: ReactElement;
  /** Follows the last page. */
  footer?: ReactElement;
  skeleton: ReactElement;
  empty: ReactElement;
  /** Set if the header leaves little room under it. */
  compact?: boolean;
  ref?: Ref<FlashListRef<Item>>;
}

/** A list with all its states, which pulls to refresh and pages as it scrolls. */
export function PagedList<Item extends {id: string}>({
  query,
  header,
  footer,
  skeleton,
  empty,
  compact,
  renderItem,
  ref,
}: Props<Item>): ReactNode {
  const {t} = useTranslation();
  const paddingBottom = useBottomClearance();
  const refreshControl = usePullToRefresh(query.refetch);
  const {data, hasNextPage, isError, fetchStatus, fetchNextPage} = query;
  // The list's length when it reached its end. The list reports that only once,
  // and a refresh can cancel the next page, so it is kept until more rows arrive.
  const [endReachedAt, setEndReachedAt] = useState<number>();
  const pageDue =
    hasNextPage &&
    endReachedAt === data?.length &&
    fetchStatus === 'idle' &&
    !isError;
  useEffect(() => {
    if (pageDue) {
      void fetchNextPage();
    }
  }, [pageDue, fetchNextPage]);

  return (
    <>
      {/* Without data, the list itself says that the phone is offline. */}
      {data && <OfflineBanner className="mx-5 my-2" />}
      {!query.isFetchNextPageError && <StaleBanner query={query} />}
      <RecycledList
        ref={ref}
        data={data}
        renderItem={renderItem}
        keyExtractor={({id}) => id}
        contentContainerStyle={{paddingHorizontal: GUTTER, paddingBottom}}
        maintainVisibleContentPosition={{disabled: true}}
        refreshControl={refreshControl}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onEndReached={() => setEndReachedAt(data?.length)}
        onEndReachedThreshold={1.5}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <Loaded compact={compact} query={query} skeleton={skeleton}>
            {() => empty}
          </Loaded>
        }
        ListFooterComponent={
          hasNextPage ? (
            <ActionButton
              variant="text"
              compact
              needsNetwork
              label={t(
                query.isFetchNextPageError
                  ? 'states.moreFailed'
                  : 'actions.showMore',
              )}
              pending={query.isFetchingNextPage}
              onPress={() => void fetchNextPage()}
            />
          ) : (
            data && footer
          )
        }
      />
    </>
  );
}
