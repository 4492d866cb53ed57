/** Returns a function that runs operations one at a time, in the order of the calls. */
export function createMutex(): <Result>(operation: () => Promise<Result>) => Promise<Result> {
  let lastResult: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastResult.then(operation, operation);
    lastResult = result;
    return result;
  };
}
