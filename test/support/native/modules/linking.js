import { createInertModule } from '../nativeObjects.js';

/** Links into the app, starting with `launchUrl`, and the `openedUrls` that leave it. */
export function createLinkingStub({ platform }) {
  const openUrl = async (url) => stub.openedUrls.push(url);

  function createModules({ emitDeviceEvent }) {
    let latestUrl = stub.launchUrl;
    const Linking = createInertModule({
      getInitialURL: async () => stub.launchUrl,
      openURL: openUrl,
      openSettings: () => openUrl('app-settings:'),
    });
    stub.receiveUrl = (url) => {
      latestUrl = url;
      emitDeviceEvent('url', { url });
    };
    return {
      turboModules: { [platform === 'ios' ? 'LinkingManager' : 'IntentAndroid']: Linking },
      expoModules: {
        ExpoLinking: { getLinkingURL: () => latestUrl, clearInitialURL: () => (latestUrl = null) },
      },
    };
  }

  const stub = { launchUrl: null, openedUrls: [], createModules };
  return stub;
}
