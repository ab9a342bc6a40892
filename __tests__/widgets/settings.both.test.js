import { Platform } from 'react-native';
import { idle, onboard } from '../support/app';

test('Settings previews the widget as this system draws it, and says how to add it', async () => {
  const app = await onboard({ widgetStyleId: 6 });
  const { act, fireEvent, render } = require('@testing-library/react-native/pure');
  const { WidgetSettings } = require('@/components/widget/WidgetSettings');
  const screen = render(require('react').createElement(WidgetSettings));
  await act(idle);
  const quote = screen.getByText(app.quoteOn().text).props;
  expect(quote.allowFontScaling).toBe(false);
  expect(screen.getByText('Widget style: Rose')).toBeTruthy();

  if (Platform.OS === 'ios') {
    expect(quote.style).toMatchObject({
      fontFamily: 'ui-serif',
      fontStyle: 'italic',
      fontSize: 16,
    });
    expect(screen.getByText(/hold your Home Screen/)).toBeTruthy();
    expect(screen.getByText(/For the Lock Screen/)).toBeTruthy();
    expect(screen.queryByText('Add widget')).toBeNull();
  } else {
    expect(quote.style.fontFamily).toBe('DancingScript_600SemiBold');
    const prompt = jest.fn(async () => true);
    require('react-native').NativeModules.AndroidWidget.requestPinWidget = prompt;
    fireEvent.press(screen.getByText('Add widget'));
    await act(idle);
    expect(prompt).toHaveBeenCalledWith('DailyQuoteMedium');
    expect(screen.queryByText(/Touch and hold/)).toBeNull();
  }
  screen.unmount();
});
