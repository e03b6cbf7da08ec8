import { forbidUndoubledMembers, ignoreCalls } from '../runtime/native-module';
import { getLayoutBounds, getWindowBounds } from './geometry';
import { installScrollViews } from './scroll-view';
import { ShadowNode } from './shadow-node';
import { createViewTree } from './view-tree';

const EVENT_PRIORITY = { default: 0, discrete: 1, continuous: 2, idle: 3 };
const DISCRETE_EVENTS = /^top(Touch(Start|End|Cancel)|Change|Focus|Blur|SubmitEditing)$/;
const PROGRAMMING_ERROR =
  /is not (a function|a constructor|defined|iterable)|\b(undefined|NaN)\b|\[object |{{\w+/;

const toList = ({ x, y, width, height }) => [x, y, width, height];

function createMeasurements(views) {
  return {
    measure(node, callback) {
      const { x: pageX, y: pageY } = getWindowBounds(views, node);
      callback(...toList(views.getFrame(node)), pageX, pageY);
    },
    measureInWindow: (node, callback) => callback(...toList(getWindowBounds(views, node))),
    measureLayout: (node, ancestor, _onFail, callback) =>
      callback(...toList(getLayoutBounds(views, node, ancestor))),
    getBoundingClientRect: (node) => toList(getWindowBounds(views, node)),
  };
}

/** `NativeDOM.cpp`. */
function createDomFunctions(views) {
  let rootInstanceHandle;
  return {
    ...createMeasurements(views),
    linkRootNode(rootTag, instanceHandle) {
      rootInstanceHandle = instanceHandle;
      return new ShadowNode(rootTag, 'RootView', instanceHandle, {}, []);
    },
    isConnected: (node) => Boolean(views.getNode(node.tag)),
    getParentNode(node) {
      const parent = views.getParent(node);
      return parent && (parent.instanceHandle ?? rootInstanceHandle);
    },
    getChildNodes: (node) =>
      (views.getNode(node.tag) ?? node).children.map(({ instanceHandle }) => instanceHandle),
    setNativeProps: (node, props) => Object.assign(views.getViewState(node).animatedProps, props),
  };
}

function emitLayoutEvents(views) {
  for (const node of views.listNodes().filter(({ props }) => props.onLayout)) {
    const state = views.getViewState(node);
    const layout = views.getFrame(node);
    if (state.reportedLayout === JSON.stringify(layout)) continue;
    state.reportedLayout = JSON.stringify(layout);
    views.dispatchEvent(node, 'topLayout', { layout });
  }
}

function findTextDefect({ props }, parent) {
  if (!parent.name.includes('Text')) return 'is rendered outside a Text';
  return PROGRAMMING_ERROR.test(props.text) ? 'shows a programming error' : null;
}

/** Installs `nativeFabricUIManager` (`UIManagerBinding.cpp`), and returns the view tree. */
export function installFabric(runtime, display) {
  const views = createViewTree(display, runtime.meter);
  let eventPriority = EVENT_PRIORITY.default;
  let handleEvent;

  views.counts = { commits: 0, createdViews: 0 };
  views.dispatchCommand = ({ tag }, name, args) =>
    runtime.postNative(() => {
      const node = views.getNode(tag);
      if (node) views.emit('command', { node, name, args });
    });
  views.dispatchEvent = (node, type, fields = {}) => {
    const payload = { target: node.tag, ...fields };
    views.emit('event', { node, type, payload });
    runtime.post(() => {
      if (!views.getNode(node.tag)) return;
      if (DISCRETE_EVENTS.test(type)) eventPriority = EVENT_PRIORITY.discrete;
      try {
        handleEvent(node.instanceHandle, type, runtime.realm.copy(payload));
      } finally {
        eventPriority = EVENT_PRIORITY.default;
      }
    });
  };

  const uiManager = {
    ...createMeasurements(views),
    ...ignoreCalls('setIsJSResponder', 'sendAccessibilityEvent', 'configureNextLayoutAnimation'),
    createNode(tag, name, _rootTag, props, instanceHandle) {
      if (name !== 'RCTRawText' && name !== 'RCTVirtualText') views.counts.createdViews++;
      return new ShadowNode(tag, name, instanceHandle, props ?? {}, []);
    },
    cloneNodeWithNewChildren: (node, children = []) => node.clone(children),
    cloneNodeWithNewProps: (node, props) => node.clone(node.children, props),
    cloneNodeWithNewChildrenAndProps: (node, childrenOrProps, props) =>
      props ? node.clone(childrenOrProps, props) : node.clone([], childrenOrProps),
    createChildSet: () => [],
    appendChild: (node, child) => node.children.push(child),
    appendChildToSet: (childSet, child) => childSet.push(child),
    completeRoot(rootTag, children) {
      views.counts.commits++;
      views.commit(rootTag, [...children]);
    },
    dispatchCommand: views.dispatchCommand,
    findShadowNodeByTag_DEPRECATED: (tag) => views.getNode(tag) ?? null,
    registerEventHandler: (handler) => void (handleEvent = handler),
    unstable_DefaultEventPriority: EVENT_PRIORITY.default,
    unstable_DiscreteEventPriority: EVENT_PRIORITY.discrete,
    unstable_ContinuousEventPriority: EVENT_PRIORITY.continuous,
    unstable_IdleEventPriority: EVENT_PRIORITY.idle,
    unstable_getCurrentEventPriority: () => eventPriority,
  };

  Object.assign(runtime.realm.global, {
    nativeFabricUIManager: forbidUndoubledMembers(runtime, 'nativeFabricUIManager', uiManager),
    __nativeComponentRegistry__hasComponent: () => true,
    RN$LegacyInterop_UIManager_getConstants: () => runtime.realm.copy({}),
    RN$LegacyInterop_UIManager_getConstantsForViewManager: () => null,
  });
  runtime.defineTurboModule('NativeDOMCxx', { jsiFunctions: createDomFunctions(views) });
  runtime.onExit(views.dispose);

  views.on('mount', (node) => {
    const defect = node.name === 'RCTRawText' && findTextDefect(node, views.getParent(node));
    if (defect) runtime.reportError(`The string "${node.props.text}" ${defect}.`);
  });
  views.on('layout', () => emitLayoutEvents(views));
  installScrollViews(views);
  return views;
}
