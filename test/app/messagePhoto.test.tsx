import {onlineManager, QueryClientProvider} from '@tanstack/react-query';
import {
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Image} from 'react-native';
import {MessagePhoto} from '../../src/screens/chat/ChatScreen/components/MessagePhoto';
import {queryClient} from '../../src/services/queryClient';
import {translator} from '../../translations/translator';

jest.mock('../../src/components/images/PhotoViewer', () => ({
  PhotoViewer: () => null,
}));

test("a chat photo says that it didn't load, until it does", async () => {
  onlineManager.setOnline(false);
  const row = id => (
    <I18nextProvider i18n={translator}>
      <QueryClientProvider client={queryClient}>
        <MessagePhoto
          image={{id, status: 'approved', url: id, thumbnailUrl: id}}
        />
      </QueryClientProvider>
    </I18nextProvider>
  );
  await renderAsync(row('i1'));
  const notice = () => screen.queryByText(translator.t('photos.notLoaded'));
  expect(notice()).toBeNull();

  await fireEventAsync(screen.UNSAFE_getByType(Image), 'error');
  expect(notice()).toBeOnTheScreen();

  await fireEventAsync(screen.UNSAFE_getByType(Image), 'load');
  expect(notice()).toBeNull();

  // The list recycles the row.
  await screen.rerenderAsync(row('i2'));
  await fireEventAsync(screen.UNSAFE_getByType(Image), 'error');
  expect(notice()).toBeOnTheScreen();
});
