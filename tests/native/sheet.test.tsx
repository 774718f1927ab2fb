import BottomSheet from '@gorhom/bottom-sheet';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet, Text } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from '@/src/components/Sheet';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, default: jest.fn(() => null) }));

jest.useFakeTimers();

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

function renderSheet() {
  const onClose = jest.fn();
  render(
    <SafeAreaInsetsContext value={INSETS}>
      <Sheet title="Style" size="full" onClose={onClose}>
        <Text>Colour</Text>
      </Sheet>
    </SafeAreaInsetsContext>,
  );
  return { onClose, bottomSheetProps: BottomSheet.mock.lastCall[0] };
}

test('the background accepts touches, so that they never reach the backdrop', () => {
  const { backgroundComponent: Background } = renderSheet().bottomSheetProps;
  const { props } = render(<Background pointerEvents="none" />).root;
  expect(props.pointerEvents ?? StyleSheet.flatten(props.style).pointerEvents).toBeUndefined();
});

test('a closing animation that never completes still calls onClose', () => {
  const { onClose, bottomSheetProps } = renderSheet();
  bottomSheetProps.onAnimate(0, -1);
  jest.runAllTimers();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('the opening animation does not call onClose', () => {
  const { onClose, bottomSheetProps } = renderSheet();
  bottomSheetProps.onAnimate(-1, 0);
  jest.runAllTimers();
  expect(onClose).not.toHaveBeenCalled();
});

test('unmounting dismisses the keyboard of any native input', () => {
  renderSheet();
  KeyboardController.dismiss.mockClear();
  screen.unmount();
  expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
});
