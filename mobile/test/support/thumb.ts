import { DeviceEventEmitter } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { act, after, wait } from './app'

const TOUCHES_MOVE = 2

/** Holds the smiley for a time, sending the events that the native recogniser would. */
export async function holdFor(ms, testId = 'smiley') {
  const { handlerTag } = getByGestureTestId(testId)
  const touch = { x: 28, y: 28, absoluteX: 340, absoluteY: 600 }
  const change = (oldState, state) =>
    DeviceEventEmitter.emit('onGestureHandlerStateChange', {
      handlerTag,
      oldState,
      state,
      ...touch,
    })
  act(() => change(State.UNDETERMINED, State.BEGAN))
  for (let held = 0; held < ms; held += 100) await wait(100)
  return {
    slide(dx, dy = 0) {
      touch.absoluteX += dx
      touch.absoluteY += dy
      return after(() =>
        DeviceEventEmitter.emit('onGestureHandlerEvent', {
          handlerTag,
          eventType: TOUCHES_MOVE,
          allTouches: [touch],
        })
      )
    },
    release: () =>
      after(() => {
        change(State.BEGAN, State.ACTIVE)
        change(State.ACTIVE, State.END)
      }),
    lose: () => after(() => change(State.BEGAN, State.CANCELLED)),
  }
}
