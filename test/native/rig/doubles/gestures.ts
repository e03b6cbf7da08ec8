import { ignoreCalls } from '../runtime/native-module';
import { FRAME_MS } from '../runtime/timers';
import { getWindowBounds, listAncestry } from '../views/geometry';

const STATE = { undetermined: 0, failed: 1, began: 2, active: 4, end: 5 };
const REANIMATED_WORKLET_ACTION = 1;
const PAN_FRAME_COUNT = 20;

function isOutsideRange(translation, start, end) {
  return translation < (start ?? -Infinity) || translation > (end ?? Infinity);
}

/** The activation rule of `PanGestureHandler.kt`, applied to the whole movement. */
function isActivatedBy({ name, config }, { x, y }) {
  if (name !== 'PanGestureHandler' || config.enabled === false) return false;
  const exceedsOffset = (kind) =>
    isOutsideRange(x, config[`${kind}OffsetXStart`], config[`${kind}OffsetXEnd`]) ||
    isOutsideRange(y, config[`${kind}OffsetYStart`], config[`${kind}OffsetYEnd`]);
  const hasActiveOffset = Object.keys(config).some((key) => key.startsWith('activeOffset'));
  return hasActiveOffset ? exceedsOffset('active') : !exceedsOffset('fail');
}

/** react-native-gesture-handler. It recognizes pans only. */
export function createGesturesDouble(device) {
  const handlers = new Map();

  function sendEvent(handler, eventName, fields) {
    const { views, emitDeviceEvent } = device.runtime;
    const node = views.getNode(handler.viewTag);
    const payload = { handlerTag: handler.tag, numberOfPointers: 1, ...fields };
    if (handler.actionType !== REANIMATED_WORKLET_ACTION) emitDeviceEvent(eventName, payload);
    else if (node) views.emit('event', { node, type: eventName, payload });
  }

  const listHandlersUnder = (target) =>
    listAncestry(device.runtime.views, target).flatMap(({ tag }) =>
      [...handlers.values()].filter(({ viewTag }) => viewTag === tag),
    );

  /** A tap handler begins when the finger lands, and fails when it moves. */
  function changeTapState(target, oldState, state) {
    for (const handler of listHandlersUnder(target)) {
      if (handler.name !== 'TapGestureHandler') continue;
      sendEvent(handler, 'onGestureHandlerStateChange', { oldState, state });
    }
  }

  /** The innermost handler that activates, and those that run simultaneously with it. */
  function findActiveHandlers(target, movement) {
    const [first, ...others] = listHandlersUnder(target).filter((handler) =>
      isActivatedBy(handler, movement),
    );
    if (!first) throw new Error(`No pan handler accepts ${JSON.stringify(movement)}.`);
    const allows = (handler, { tag }) => handler.config.simultaneousHandlers?.includes(tag);
    return [first, ...others.filter((other) => allows(first, other) || allows(other, first))];
  }

  return {
    countHandlers: () => handlers.size,
    beginTouch: (target) => changeTapState(target, STATE.undetermined, STATE.began),

    /** Moves a finger on `target` from `origin` by `movement`, and lifts it after `restMs`. */
    pan(target, origin, movement, restMs = 0) {
      changeTapState(target, STATE.began, STATE.failed);
      const activeHandlers = findActiveHandlers(target, movement);
      function sendProgress(eventName, progress, states) {
        const translationX = movement.x * progress;
        const translationY = movement.y * progress;
        const [x, y] = [origin.x + translationX, origin.y + translationY];
        const position = { absoluteX: x, absoluteY: y, translationX, translationY };
        const fields = { ...position, velocityX: 0, velocityY: 0, ...states };
        for (const handler of activeHandlers) {
          const { views } = device.runtime;
          const bounds = getWindowBounds(views, views.getNode(handler.viewTag));
          sendEvent(handler, eventName, { ...fields, x: x - bounds.x, y: y - bounds.y });
        }
        device.loop.advance(FRAME_MS);
      }
      const sendTransition = (oldState, state, progress) =>
        sendProgress('onGestureHandlerStateChange', progress, { oldState, state });

      sendTransition(STATE.undetermined, STATE.began, 0);
      sendTransition(STATE.began, STATE.active, 0);
      for (let frame = 1; frame <= PAN_FRAME_COUNT; frame++) {
        sendProgress('onGestureHandlerEvent', frame / PAN_FRAME_COUNT, { state: STATE.active });
      }
      device.loop.advance(restMs);
      sendTransition(STATE.active, STATE.end, 1);
    },

    install(runtime) {
      handlers.clear();
      runtime.defineTurboModule('RNGestureHandlerModule', {
        functions: {
          ...ignoreCalls('flushOperations', 'handleSetJSResponder', 'handleClearJSResponder'),
          install: () => true,
          createGestureHandler: (name, tag, config) =>
            void handlers.set(tag, { name, tag, config }),
          updateGestureHandler: (tag, config) =>
            void handlers.set(tag, { ...handlers.get(tag), config }),
          attachGestureHandler: (tag, viewTag, actionType) =>
            void handlers.set(tag, { ...handlers.get(tag), viewTag, actionType }),
          dropGestureHandler: (tag) => void handlers.delete(tag),
        },
      });
    },
  };
}
