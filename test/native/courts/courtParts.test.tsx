import { CourtMapCard } from '@dinkbook/mobile/src/components/courts/CourtMapCard';
import { CourtSettingPicker } from '@dinkbook/mobile/src/components/courts/CourtSettingPicker';
import { useNearMe } from '@dinkbook/mobile/src/components/courts/useNearMe';
import { AdaptersContext } from '@dinkbook/mobile/src/context/appContexts';
import { describe, expect, jest, test } from '@jest/globals';
import { DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

const APPROVED_COURT = { id: 'a', name: 'Elm Park', lat: 39.8, lng: -89.65 };
const PENDING_COURT = { id: 'b', name: 'Oak Hall', lat: null, lng: null };

function createWrapper(adapters) {
  return function Wrapper({ children }) {
    return (
      <ThemeProvider value={DefaultTheme}>
        <AdaptersContext value={adapters}>{children}</AdaptersContext>
      </ThemeProvider>
    );
  };
}

function TestMap(mapProps) {
  return <View testID="map" {...mapProps} />;
}

describe('the court map', () => {
  const getMap = () => screen.getByTestId('map', { includeHiddenElements: true });

  function renderMapCard({ CourtMap = TestMap, courts = [APPROVED_COURT], onCourtPress } = {}) {
    render(<CourtMapCard courts={courts} onCourtPress={onCourtPress} />, {
      wrapper: createWrapper({ CourtMap }),
    });
  }

  test('is absent without a Mapbox token', () => {
    renderMapCard({ CourtMap: null });

    expect(screen.toJSON()).toBeNull();
  });

  test('is absent when no court has coordinates', () => {
    renderMapCard({ courts: [PENDING_COURT] });

    expect(screen.toJSON()).toBeNull();
  });

  test('takes no space until its tiles load', () => {
    renderMapCard();
    expect(screen.root).toHaveStyle({ position: 'absolute', opacity: 0 });

    act(() => getMap().props.onLoad());

    expect(getMap()).toBeVisible();
  });

  test('reports the court of a pressed pin', () => {
    const onCourtPress = jest.fn();
    renderMapCard({ onCourtPress });

    getMap().props.onPinPress(APPROVED_COURT.id);

    expect(onCourtPress).toHaveBeenCalledWith(APPROVED_COURT);
  });
});

test.each([
  ['granted', 'off'],
  ['promptable', 'denied'],
])('after a denial, the permission %s leaves Near me %s', async (permission, expectedStatus) => {
  const location = { getPermission: jest.fn().mockResolvedValue('denied') };
  const appLifecycle = { subscribe: jest.fn() };
  const { result } = renderHook(useNearMe, { wrapper: createWrapper({ location, appLifecycle }) });
  await act(async () => {});
  expect(result.current.state.status).toBe('denied');

  location.getPermission.mockResolvedValue(permission);
  const [notifyForeground] = appLifecycle.subscribe.mock.lastCall;
  await act(async () => notifyForeground());

  expect(result.current.state.status).toBe(expectedStatus);
});

test('the native picker reports the chosen court type', () => {
  const onChange = jest.fn();
  render(<CourtSettingPicker value="unknown" onChange={onChange} />, {
    wrapper: createWrapper({}),
  });
  const picker = screen.getByLabelText('Court type');

  if (Platform.OS === 'ios') {
    fireEvent(picker, 'change', { nativeEvent: { newValue: 'indoor', newIndex: 2 } });
  } else {
    fireEvent(picker, 'select', { nativeEvent: { position: 2 } });
  }

  expect(onChange).toHaveBeenCalledWith('indoor');
});
