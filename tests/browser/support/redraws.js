// Notes the records whose components React runs again, through the hook that React offers to developer tools.
(() => {
  const performedWork = 1;
  const redrawn = new Set();

  function visit(fiber) {
    const { alternate: before, flags, memoizedProps: props } = fiber;
    if (!before) return;
    const record = props?.member ?? props?.call ?? props?.group;
    if (record?.id && flags & performedWork) redrawn.add(record.id);
    if (fiber.child !== before.child) for (let child = fiber.child; child; child = child.sibling) visit(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: (_renderer, root) => visit(root.current),
  };

  window.takeRedrawn = () => {
    const ids = [...redrawn];
    redrawn.clear();
    return ids;
  };
})();
