import {BottomSheetModalProvider} from '@gorhom/bottom-sheet';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {I18nextProvider} from 'react-i18next';
import {Dimensions, Text} from 'react-native';
import {PlainInput} from '../../src/components/form/PlainInput';
import {Sheet} from '../../src/components/sheets/Sheet';
import {SheetLayer} from '../../src/components/sheets/SheetLayer';
import {SchemeContext} from '../../src/hooks/useTheme';
import {translator} from '../../translations/translator';

// Its source, as Metro takes it: the worklets of its CommonJS build can't run.
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/src'));

const HIDDEN_TOO = {includeHiddenElements: true};

const resize = size =>
  act(() => Dimensions.set({window: {...Dimensions.get('window'), ...size}}));

describe('a multiline input', () => {
  const ref = createRef();
  const inScheme = scheme => (
    <SchemeContext value={scheme}>
      <PlainInput ref={ref} multiline aria-label="Message" />
    </SchemeContext>
  );
  const input = () => screen.getByLabelText('Message');
  beforeEach(() => {
    render(inScheme('light'));
    fireEvent.changeText(input(), 'One\nTwo');
  });

  test('is sized by a hidden copy of its text, and stays uncontrolled', () => {
    expect(screen.getByText(/One\sTwo/, HIDDEN_TOO)).toBeTruthy();
    expect(screen.queryByText(/One/)).toBeNull();
    expect(input().props.value ?? input().props.defaultValue).toBeUndefined();
  });

  test.each([
    ['theme', () => screen.rerender(inScheme('dark'))],
    ['text size', () => resize({fontScale: 1.3})],
  ])('keeps its text in a new %s', (_, change) => {
    change();
    expect(input().props.defaultValue).toBe('One\nTwo');
  });

  test('stays empty in a new theme once it is cleared', () => {
    act(() => ref.current.clear());
    screen.rerender(inScheme('dark'));

    expect(input().props.defaultValue).toBe('');
    expect(screen.queryByText(/One/, HIDDEN_TOO)).toBeNull();
  });
});

test('a screen reader reaches only what is in front', async () => {
  jest.spyOn(console, 'warn').mockReturnValue();
  const withSheets = count => (
    <I18nextProvider i18n={translator}>
      <BottomSheetModalProvider>
        <SheetLayer>
          <Text>Screen</Text>
          <Sheet open={count > 0} title="Menu" onClose={() => {}} />
          <Sheet open={count > 1} title="Question" onClose={() => {}} />
        </SheetLayer>
      </BottomSheetModalProvider>
    </I18nextProvider>
  );
  const layers = ['Screen', 'Menu', 'Question'];
  render(withSheets(0));

  for (const count of [1, 2, 1, 0]) {
    screen.rerender(withSheets(count));
    await screen.findByText(layers[count], {}, {timeout: 15_000});
    expect(layers.filter(text => screen.queryByText(text))).toEqual([
      layers[count],
    ]);
  }
});
