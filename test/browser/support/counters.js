function installCounters() {
  const counts = (window.workCounts = { wakeUps: 0, elementsRendered: 0, textChanges: 0 });

  // React tells its developer tools of each commit. An element was rendered if it has new props.
  function visit(fiber) {
    const before = fiber.alternate;
    if (typeof fiber.type === 'string' && fiber.memoizedProps !== before?.memoizedProps) {
      counts.elementsRendered += 1;
      const { children } = fiber.memoizedProps;
      if (typeof children === 'string' && children !== before?.memoizedProps.children)
        counts.textChanges += 1;
    }
    if (fiber.child === before?.child) return;
    for (let { child } = fiber; child; child = child.sibling) visit(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot: (renderer, root) => visit(root.current),
  };

  // By now the test's clock has replaced the timers, and the app's deferred script has yet to run.
  document.addEventListener(
    'readystatechange',
    () => {
      for (const name of ['setTimeout', 'setInterval', 'requestAnimationFrame']) {
        const schedule = window[name];
        window[name] = (callback, ...rest) =>
          schedule(
            (...values) => {
              counts.wakeUps += 1;
              callback(...values);
            },
            ...rest,
          );
      }
    },
    { once: true },
  );
}

/**
 * Call before opening the app. Gives a function that runs an action and returns the timer wake-ups,
 * the elements rendered and the changes of text during it.
 */
export async function countWork(page) {
  await page.addInitScript(installCounters);
  const read = () => page.evaluate(() => window.workCounts);
  return async (action) => {
    const before = await read();
    await action();
    const after = Object.entries(await read());
    return Object.fromEntries(after.map(([name, count]) => [name, count - before[name]]));
  };
}
