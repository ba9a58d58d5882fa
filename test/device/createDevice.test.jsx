import NetInfo from '@react-native-community/netinfo';
import { render, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { openURL } from 'expo-linking';
import { getItemAsync, setItemAsync } from 'expo-secure-store';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { Appearance, AppState } from 'react-native';
import { createDevice } from '@/services/device/createDevice';
import { createTestPhone } from '../support/app/createTestPhone';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const device = createDevice();

test.each(['calendar', 'files', 'lifecycle', 'network', 'photos', 'push', 'secureStore', 'system'])(
  'the test phone has every function of the real %s adapter',
  (adapterName) => {
    const functionNames = Object.keys(device[adapterName]).filter(
      (name) => typeof device[adapterName][name] === 'function',
    );
    expect(Object.keys(createTestPhone().device[adapterName])).toEqual(expect.arrayContaining(functionNames));
  },
);

test('secure items are readable on a locked phone and stay on this device', () => {
  device.secureStore.setItem('key', 'value');
  device.secureStore.getItem('key');
  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 1 });
  expect(getItemAsync).toHaveBeenCalledWith('key', { keychainAccessible: 1 });
});

test('NetInfo probes no host, and only a change of connection is reported', () => {
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  const listener = jest.fn();
  device.network.subscribe(listener);
  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  for (const type of ['wifi', 'wifi', 'cellular']) {
    emitState({ type, isConnected: true, isInternetReachable: null });
  }
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the inactive app state counts as the foreground', () => {
  const listener = jest.fn();
  device.lifecycle.subscribe(listener);
  ['inactive', 'active', 'inactive', 'background', 'active'].forEach(
    AppState.addEventListener.mock.lastCall[1],
  );
  expect(listener.mock.calls).toEqual([[false], [true]]);
});

test('system calls reach their libraries, and a phone without haptics is no error', async () => {
  const colorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme').mockImplementation();
  impactAsync.mockRejectedValue(new Error('unavailable'));
  device.system.hideSplashScreen();
  device.system.openUrl('tel:1');
  device.system.setColorScheme('system');
  await device.system.playHaptic();
  const mocks = [preventAutoHideAsync, hide, openURL, colorSchemeSpy, impactAsync];
  expect(mocks.map(({ mock }) => mock.lastCall)).toEqual([[], [], ['tel:1'], ['unspecified'], ['light']]);
});

test('HtmlView loads its document, hands links to onOpenUrl and reports its height', () => {
  const handlers = { onOpenUrl: jest.fn(), onHeightChange: jest.fn() };
  render(<device.HtmlView html="<p>Text</p>" {...handlers} />);
  const { onShouldStartLoadWithRequest, onMessage } = screen.root.props;
  expect(['about:blank', 'tel:1'].map((url) => onShouldStartLoadWithRequest({ url }))).toEqual([true, false]);
  onMessage({ nativeEvent: { data: '240' } });
  expect([handlers.onOpenUrl.mock.calls, handlers.onHeightChange.mock.calls]).toEqual([[['tel:1']], [[240]]]);
});
