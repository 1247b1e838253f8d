import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import {View} from 'react-native';
import {shieldTap, useTapShield} from '../store/tapShield';

const SIDE = 64;
const DOUBLE_TAP_MS = 500;

/**
 * Takes the second half of a double tap, which would otherwise press whatever
 * the first half brought under the finger. The rest of the screen stays usable.
 */
export function TapShield({screenKey}: {screenKey?: string}): ReactNode {
  const {at} = useTapShield();
  const anchor = useRef<View>(null);
  const [origin, setOrigin] = useState({pageX: 0, pageY: 0});

  // A layout effect, because the second tap may be waiting before the new screen
  // is drawn.
  useLayoutEffect(() => shieldTap(), [screenKey]);
  useEffect(() => {
    if (at) {
      const timer = setTimeout(
        () => useTapShield.setState({at: undefined}),
        DOUBLE_TAP_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [at]);

  return (
    <>
      <View
        ref={anchor}
        className="absolute inset-y-0 left-0"
        onLayout={() =>
          anchor.current?.measure((_x, _y, _width, _height, pageX, pageY) =>
            setOrigin({pageX, pageY}),
          )
        }
      />
      {at && (
        <View
          collapsable={false}
          className="absolute"
          style={{
            left: at.pageX - origin.pageX - SIDE / 2,
            top: at.pageY - origin.pageY - SIDE / 2,
            width: SIDE,
            height: SIDE,
          }}
        />
      )}
    </>
  );
}
