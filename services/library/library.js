import { createServerLibrary } from './serverLibrary';

/** The one library interface that screens ask. The device's copy answers first when there is one. */
export function createLibrary(api, download) {
  const serverLibrary = createServerLibrary(api);

  // Resolves to nothing without a copy, and for a motion or tournament newer than the copy.
  async function askDevice(methodName, argument) {
    await download.waitUntilOpened();
    return download.getState().catalogue?.[methodName](argument);
  }

  async function askLibrary(methodName, argument) {
    const askServer = () => serverLibrary[methodName](argument);
    if (!download.getState().isOpening)
      return (await askDevice(methodName, argument)) ?? askServer();

    // Indexing takes seconds after launch, so until then the first to answer wins.
    const serverReply = askServer();
    const deviceReply = askDevice(methodName, argument).then((reply) => reply ?? serverReply);
    return Promise.race([deviceReply, serverReply.catch(() => deviceReply)]);
  }

  // With a copy, drafts never leave the device, even while it is opening or damaged.
  async function checkDrafts(texts) {
    const reply = await askDevice('checkDrafts', texts);
    if (reply) return reply;
    if (download.getState().copy) throw new Error('The stored library copy could not be opened');
    return serverLibrary.checkDrafts(texts);
  }

  const methods = Object.keys(serverLibrary).map((name) => [
    name,
    (argument) => askLibrary(name, argument),
  ]);
  return { ...Object.fromEntries(methods), checkDrafts };
}
