import assert from 'node:assert/strict';
import vm from 'node:vm';
import { testOnIos, testOnPhones } from '../support/native/createNativePhone.js';
import { buildEnrolment, buildMessage } from '../support/records.js';

/** Runs the script that `webView` injects, in a page that is 240 points high, and returns the page's document. */
function runInjectedScript(webView) {
  const document = { body: { offsetHeight: 240 } };
  const ReactNativeWebView = { postMessage: (data) => webView.dispatchEvent('topMessage', { data }) };
  function ResizeObserver(onResize) {
    return { observe: onResize };
  }
  vm.runInNewContext(webView.props.injectedJavaScript, {
    document,
    ResizeObserver,
    window: { ReactNativeWebView },
  });
  return document;
}

testOnPhones('a link launches the app at its course, with My courses behind it', async (phone) => {
  const enrolment = buildEnrolment();
  await phone.signIn({ enrolments: [enrolment] });
  phone.linking.launchUrl = `courseday://courses/${enrolment.runId}`;
  await phone.launchApp();
  assert.ok(phone.hasControl('Add to calendar'));
  await phone.pressControls('Back');
  phone.assertText('My courses');
});

testOnPhones('a link that launched the signed-out app opens after signing in', async (phone) => {
  phone.linking.launchUrl = 'courseday://certificates';
  await phone.signIn();
  phone.assertText('No certificates yet');
});

testOnPhones('the running app opens a link to a message, and ignores an unknown one', async (phone) => {
  const message = buildMessage({ body: 'Bring your boots' });
  await phone.signIn({ messages: [message] });
  for (const path of [`messages/${message.id}`, 'unknown']) {
    phone.linking.receiveUrl(`courseday://${path}`);
    await phone.advanceTime();
    assert.ok(phone.hasControl('Back'));
    phone.assertText('Bring your boots');
  }
});

testOnPhones("Directions open the system's maps", async (phone) => {
  await phone.signIn({ enrolments: [buildEnrolment()] });
  await phone.pressControls(/^Directions/);
  assert.match(
    phone.linking.openedUrls[0],
    { android: /^geo:.*12%20Quay%20Street/, ios: /^maps:.*12%20Quay%20Street/ }[phone.platform],
  );
});

testOnPhones(
  'a link in practical information opens outside, before the web view can load it',
  async (phone) => {
    await phone.signIn({
      enrolments: [buildEnrolment({ practicalInfo: '<a href="www.example.com">Map</a>' })],
    });
    await phone.pressControls(/^First Aid,/);
    const [webView] = phone.listViews('RNCWebView');
    const [, href] = webView.props.newSource.html.match(/<a href="(.*?)"/);
    let isNavigationPrevented = false;
    runInjectedScript(webView).onclick({
      target: { closest: () => ({ getAttribute: () => href }) },
      preventDefault: () => (isNavigationPrevented = true),
    });
    await phone.advanceTime();
    assert.deepEqual([isNavigationPrevented, phone.linking.openedUrls], [true, ['https://www.example.com']]);
    assert.ok(phone.listViews('RCTView').some(({ props }) => props.height === 240));
  },
);

testOnIos('a navigation that the script has missed opens outside too', async (phone) => {
  await phone.signIn({ enrolments: [buildEnrolment({ practicalInfo: 'Ring 0117 496 0123' })] });
  await phone.pressControls(/^First Aid,/);
  const [webView] = phone.listViews('RNCWebView');
  for (const url of ['about:blank', 'tel:01174960123', 'file:///documents/']) {
    webView.dispatchEvent('topShouldStartLoadWithRequest', { url });
  }
  await phone.advanceTime();
  assert.deepEqual(phone.linking.openedUrls, ['tel:01174960123']);
});
