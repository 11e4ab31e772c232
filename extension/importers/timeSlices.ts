const TIME_SLICE_MS = 30;

/** A message, because a background tab delays each timer by a second or more. */
function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => {
      port1.close();
      resolve();
    };
    port2.postMessage(null);
  });
}

/** Passes values through, and lets the page render and handle input between time slices. */
export async function* iterateInTimeSlices<Value>(
  values: AsyncIterable<Value>,
): AsyncGenerator<Value> {
  let deadline = performance.now() + TIME_SLICE_MS;
  for await (const value of values) {
    yield value;
    if (performance.now() < deadline) continue;
    await waitForNextTask();
    deadline = performance.now() + TIME_SLICE_MS;
  }
}
