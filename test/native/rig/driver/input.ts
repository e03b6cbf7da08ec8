import { FRAME_MS } from '../runtime/timers';
import { getCenter, getWindowBounds, hitTest, listAncestry } from '../views/geometry';
import { scrollTo } from '../views/scroll-view';
import { getTextContent, isScrollView, isTextInput } from '../views/shadow-node';

const TAP_MS = 60;
const LONG_PRESS_MS = 700;

/** Touches and typing. A touch goes to the view under the finger, as on a phone. */
export function createInput(device, queries, settle) {
  const { loop, keyboard } = device;
  const getViews = () => device.runtime.views;
  const getNodeCenter = (node) => getCenter(getWindowBounds(getViews(), node));

  function dispatchTouch(target, type, { x, y }) {
    const bounds = getWindowBounds(getViews(), target);
    const touch = {
      identifier: 0,
      target: target.tag,
      pageX: x,
      pageY: y,
      locationX: x - bounds.x,
      locationY: y - bounds.y,
      timestamp: device.runtime.getUptime(),
    };
    const touches = type === 'topTouchStart' ? [touch] : [];
    getViews().dispatchEvent(target, type, { ...touch, touches, changedTouches: [touch] });
  }

  /** Presses the point for `holdMs`, and returns when the finger has lifted. */
  function touchAt(point, holdMs = TAP_MS) {
    const target = hitTest(getViews(), point);
    dispatchTouch(target, 'topTouchStart', point);
    loop.advance(holdMs);
    dispatchTouch(target, 'topTouchEnd', point);
    if (isTextInput(target) && target.props.editable !== false) keyboard.focus(target);
    if (target.name.endsWith('Switch') && !target.props.disabled) {
      getViews().dispatchEvent(target, 'topChange', {
        value: !(target.props.value ?? target.props.on),
      });
    }
    loop.advance(0);
  }

  function isReachable(node) {
    const point = getNodeCenter(node);
    const target = point.y < keyboard.getTop() && hitTest(getViews(), point);
    return listAncestry(getViews(), target).some(({ tag }) => tag === node.tag);
  }

  function scrollToCenter(node) {
    for (const scrollView of listAncestry(getViews(), node).slice(1).filter(isScrollView)) {
      const viewport = getWindowBounds(getViews(), scrollView);
      const height = Math.min(viewport.height, keyboard.getTop() - viewport.y);
      const center = getCenter({ ...viewport, height });
      const { x, y } = getViews().getViewState(scrollView).scrollOffset;
      const point = getNodeCenter(node);
      scrollTo(getViews(), scrollView, { x: x + point.x - center.x, y: y + point.y - center.y });
    }
    settle();
  }

  /** Scrolls and closes the keyboard as a user would, and returns the point to touch. */
  function reveal(label, criteria?) {
    const findNode = () => queries.find(label, criteria);
    if (!isReachable(findNode())) scrollToCenter(findNode());
    if (!isReachable(findNode()) && keyboard.isVisible()) {
      keyboard.dismiss();
      settle();
      scrollToCenter(findNode());
    }
    const point = getNodeCenter(findNode());
    if (isReachable(findNode())) return point;
    const cover = hitTest(getViews(), point);
    const cause = cover ? `covered by ${cover.name} "${queries.getLabel(cover)}"` : 'off screen';
    throw new Error(`${label} at ${JSON.stringify(point)} is ${cause}.`);
  }

  function tap(label, criteria?) {
    touchAt(reveal(label, criteria));
    settle();
  }

  /** Focuses a text field. Returns a function that replaces its text. */
  function prepareTyping(label, text) {
    tap(label, { filter: isTextInput });
    const input = queries.find(label, { filter: isTextInput });
    return () =>
      getViews().dispatchEvent(input, 'topChange', {
        text: text.slice(0, input.props.maxLength ?? Infinity),
        eventCount: (input.props.mostRecentEventCount ?? 0) + 1,
      });
  }

  return {
    prepareTyping,
    reveal,
    touchAt,
    /** Puts a finger down for the length of a tap. Returns a function that lifts it. */
    pressAt(point) {
      const target = hitTest(getViews(), point);
      dispatchTouch(target, 'topTouchStart', point);
      loop.advance(TAP_MS);
      return () => dispatchTouch(target, 'topTouchEnd', point);
    },
    tap,

    /** Activates a control without a touch, as TalkBack and a keyboard do on Android. */
    click(label) {
      getViews().dispatchEvent(queries.find(label, { role: 'button' }), 'topClick', {});
      settle();
    },

    /** Taps a link inside a paragraph. Text has no layout here, so there is no hit test. */
    tapLink(text) {
      const isLink = (node) =>
        node.name === 'RCTVirtualText' && node.props.isPressable && getTextContent(node) === text;
      const link = getViews().listNodes().find(isLink);
      if (!link) throw new Error(`No link has the text ${text}.`);
      const touch = {
        identifier: 0,
        target: link.tag,
        pageX: 0,
        pageY: 0,
        timestamp: device.runtime.getUptime(),
      };
      getViews().dispatchEvent(link, 'topTouchStart', {
        ...touch,
        touches: [touch],
        changedTouches: [touch],
      });
      getViews().dispatchEvent(link, 'topTouchEnd', {
        ...touch,
        touches: [],
        changedTouches: [touch],
      });
      settle();
    },

    longPress(label, criteria?) {
      touchAt(reveal(label, criteria), LONG_PRESS_MS);
      settle();
    },

    /** Taps the same point twice, whatever is there the second time. */
    doubleTap(label, { intervalMs = 200, ...criteria } = {}) {
      const point = reveal(label, criteria);
      touchAt(point);
      loop.advance(intervalMs - TAP_MS);
      touchAt(point);
      settle();
    },

    /** Presses an element for `holdMs`, moves the finger by `x` and `y`, and lifts it after `restMs`. */
    drag(label, { x = 0, y = 0, holdMs = FRAME_MS, restMs = 0, ...criteria }) {
      const point = reveal(label, criteria);
      const target = hitTest(getViews(), point);
      dispatchTouch(target, 'topTouchStart', point);
      device.gestures.beginTouch(target);
      loop.advance(holdMs);
      // An activating gesture handler cancels React Native's touch.
      dispatchTouch(target, 'topTouchCancel', point);
      device.gestures.pan(target, point, { x, y }, restMs);
      settle();
    },

    /** Scrolls the tallest visible scroll view down by `distance`, over `frameCount` frames. */
    scrollBy(distance, frameCount = 1) {
      const getHeight = (node) => getViews().getFrame(node).height;
      const scrollViews = queries.listVisibleNodes().filter(isScrollView);
      const [scrollView] = scrollViews.sort((a, b) => getHeight(b) - getHeight(a));
      const { y } = getViews().getViewState(scrollView).scrollOffset;
      for (let frame = 1; frame <= frameCount; frame++) {
        scrollTo(getViews(), scrollView, { y: y + (distance * frame) / frameCount });
        loop.advance(FRAME_MS);
      }
      settle();
    },

    /** Focuses a text field and replaces its text, up to its `maxLength`. */
    type(label, text) {
      const sendText = prepareTyping(label, text);
      sendText();
      settle();
    },

    /** Presses the keyboard's return key in a text field. */
    pressReturn(label) {
      const input = queries.find(label, { filter: isTextInput });
      getViews().dispatchEvent(input, 'topSubmitEditing', { text: queries.getInputText(label) });
      settle();
    },

    /** Sets the time picker named `label` to `time`, given as `HH:mm`. */
    pickTime(label, time) {
      const timestamp = Date.parse(`2000-01-01T${time}Z`);
      if (device.platform === 'android') {
        device.timePicker.selection = timestamp;
        return tap(new RegExp(`^${label}, `));
      }
      const picker = queries.find(label, { filter: ({ name }) => name === 'RNDateTimePicker' });
      getViews().dispatchEvent(picker, 'topChange', { timestamp, utcOffset: 0 });
      settle();
    },
  };
}
