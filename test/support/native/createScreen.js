import assert from 'node:assert/strict';

const isHidden = ({ props }) =>
  props.accessibilityElementsHidden || props.importantForAccessibility === 'no-hide-descendants';
const flattenViews = (views) =>
  views.filter((view) => !isHidden(view)).flatMap((view) => [view, ...flattenViews(view.children)]);
const listTexts = (views) =>
  flattenViews(views).flatMap(({ viewName, props }) => (viewName === 'RCTRawText' ? props.text : []));
const getName = (view) => view.props.accessibilityLabel ?? listTexts([view]).join(' ');
const isMatch = (text, expected) => (expected instanceof RegExp ? expected.test(text) : text === expected);

/** Returns what a user can read and do on the views of `listRootViews()`. `settleApp` follows each action. */
export function createScreen({ listRootViews, settleApp }) {
  const listViews = (viewName) =>
    flattenViews(listRootViews()).filter((view) => isMatch(view.viewName, viewName));

  function getView(views, name) {
    // The views of a dialog come after those that it covers.
    const view = views.findLast((candidate) => isMatch(getName(candidate), name));
    assert.ok(view, `no view is named ${name}; the names are: ${views.map(getName).join(' | ')}`);
    return view;
  }

  const listControls = () => listViews('RCTView').filter(({ props }) => props.accessible);
  const getControl = (name) => getView(listControls(), name);

  return {
    listViews,
    getControl,
    hasControl: (name) => listControls().some((view) => isMatch(getName(view), name)),
    assertText(expected) {
      const texts = listTexts(listRootViews());
      assert.ok(
        texts.some((text) => isMatch(text, expected)),
        `no text is ${expected}; the texts are: ${texts.join(' | ')}`,
      );
    },
    async pressControls(...names) {
      for (const name of names) {
        getControl(name).dispatchEvent('topClick');
        await settleApp();
      }
    },
    async typeText(label, text) {
      getView(listViews(/TextInput/), label).dispatchEvent('topChange', { text, eventCount: 1 });
      await settleApp();
    },
  };
}
