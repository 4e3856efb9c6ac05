/**
 * Injects faults between a page and its Socket.IO server. Pass `install` to `openApp` as `prepare`.
 * `restore` accepts connections again and stops dropping frames.
 */
export function createWebSocketProxy() {
  const openRoutes = new Set();
  let isAcceptingConnections = true;
  let outgoingDropPattern, incomingDropPattern;

  function forwardFrames(clientRoute) {
    if (!isAcceptingConnections) return clientRoute.close();
    const serverRoute = clientRoute.connectToServer();
    openRoutes.add(clientRoute).add(serverRoute);
    clientRoute.onMessage((frame) => {
      if (!outgoingDropPattern?.test(frame)) serverRoute.send(frame);
    });
    serverRoute.onMessage((frame) => {
      if (!incomingDropPattern?.test(frame)) clientRoute.send(frame);
    });
  }

  return {
    install: (page) => page.routeWebSocket(/socket\.io/, forwardFrames),
    dropOutgoingFrames(pattern) {
      outgoingDropPattern = pattern;
    },
    dropIncomingFrames(pattern) {
      incomingDropPattern = pattern;
    },
    async disconnect() {
      isAcceptingConnections = false;
      await Promise.all([...openRoutes].map((route) => route.close()));
      openRoutes.clear();
    },
    restore() {
      isAcceptingConnections = true;
      outgoingDropPattern = undefined;
      incomingDropPattern = undefined;
    },
  };
}
