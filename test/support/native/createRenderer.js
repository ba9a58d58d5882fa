import vm from 'node:vm';
import { createInertModule } from './nativeObjects.js';

/** Creates the native side of the Fabric renderer for `context`. It keeps the committed tree, without layout. */
export function createRenderer(context) {
  // A shadow node is an empty plain object with hidden state, which is what Worklets can serialise.
  const createEmptyObject = vm.runInContext('() => ({})', context);
  const statesByNode = new WeakMap();
  let rootNodes = [];
  let handleEvent;

  function createNode(state) {
    const node = createEmptyObject();
    statesByNode.set(node, state);
    return node;
  }

  function cloneNode(node, { children, changedProps }) {
    const state = statesByNode.get(node);
    return createNode({
      ...state,
      children: children ?? [...state.children],
      props: { ...state.props, ...changedProps },
    });
  }

  function convertToView(node) {
    const { viewName, props, children, instanceHandle } = statesByNode.get(node);
    return {
      viewName,
      props,
      children: children.map(convertToView),
      dispatchEvent: (eventName, payload = {}) => handleEvent(instanceHandle, eventName, payload),
    };
  }

  const uiManager = createInertModule({
    createNode: (tag, viewName, rootTag, props, instanceHandle) =>
      createNode({ viewName, props: props ?? {}, children: [], instanceHandle }),
    cloneNodeWithNewChildren: (node) => cloneNode(node, { children: [] }),
    cloneNodeWithNewProps: (node, changedProps) => cloneNode(node, { changedProps }),
    cloneNodeWithNewChildrenAndProps: (node, changedProps) => cloneNode(node, { children: [], changedProps }),
    appendChild: (parent, child) => statesByNode.get(parent).children.push(child),
    createChildSet: () => [],
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot: (rootTag, childSet) => (rootNodes = childSet),
    registerEventHandler: (handler) => (handleEvent = handler),
    unstable_DefaultEventPriority: 0,
    unstable_getCurrentEventPriority: () => 0,
  });

  return { uiManager, listRootViews: () => rootNodes.map(convertToView) };
}
