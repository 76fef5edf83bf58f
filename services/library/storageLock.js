// A phone runs one instance of the app, whose own operations on the copy are already sequential.
export function runWithStorageLock(operation) {
  return operation();
}
