/** Walks one leg on the simulated phone, continuing the route of the page's earlier legs. */
export function simulateWalk(page, leg) {
  return page.evaluate((walkLeg) => {
    window.walker ??= new window.paceful.SimulatedWalker(window.paceful.phone);
    return window.walker.walk(walkLeg);
  }, leg);
}
