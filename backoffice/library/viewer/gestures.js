// Pinch or tap twice to zoom. Swipe to turn a page that is not zoomed.
{
  const SWIPE_PIXELS = 60;
  const TAP_ZOOM = 3;

  const { reader } = window;
  const listen = (type, listener) => document.addEventListener(type, listener, { passive: true });
  const spread = ([a, b]) => Math.hypot(a.clientX - b.clientX, a.clientY - b.clientY);
  const middle = ([a, b]) => [(a.clientX + b.clientX) / 2, (a.clientY + b.clientY) / 2];
  let pinch = null;
  let swipe = null;

  listen('touchstart', ({ touches }) => {
    const { zoom } = reader.wanted;
    const { clientX: x, clientY: y } = touches[0];
    swipe = touches.length === 1 && zoom === 1 ? { x, y } : null;
    if (touches.length === 2) pinch = { zoom, spread: spread(touches) };
  });

  listen('touchmove', ({ touches }) => {
    if (!pinch || touches.length !== 2) return;
    reader.stretch((pinch.zoom * spread(touches)) / pinch.spread, ...middle(touches));
  });

  const finish = () => {
    if (pinch) reader.redraw();
    pinch = null;
    swipe = null;
  };

  listen('touchend', ({ changedTouches: [{ clientX, clientY }] }) => {
    const [across, down] = swipe ? [swipe.x - clientX, swipe.y - clientY] : [0, 0];
    if (Math.abs(across) > Math.max(SWIPE_PIXELS, 2 * Math.abs(down))) {
      reader.turn(Math.sign(across));
    }
    finish();
  });
  listen('touchcancel', finish);

  listen('dblclick', ({ clientX, clientY }) => {
    reader.stretch(reader.wanted.zoom === 1 ? TAP_ZOOM : 1, clientX, clientY);
    reader.redraw();
  });
}
