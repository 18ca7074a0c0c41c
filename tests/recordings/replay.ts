import { getRecordingTimeMs, readRecording } from '@tests/support/recordings';
import { createStubbedTfl } from '@tests/support/tfl';

/** Calls a method of the real adapter with a recording as its response, at the recording's time. */
export async function replayRecording(prefix, methodName, ...parameters) {
  jest.useFakeTimers({ now: getRecordingTimeMs(prefix) });
  const { liveDataSource } = createStubbedTfl(() => readRecording(prefix));
  return (
    await liveDataSource[methodName](
      ...parameters,
      new AbortController().signal
    )
  )._unsafeUnwrap();
}
