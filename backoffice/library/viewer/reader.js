// Shows one page at a time. src/hooks/usePdfViewer.js is the other side of these messages.
{
  const ZOOMS = [1, 2, 3, 4];
  // 16 MB of canvas, which a phone with 1 GB of memory can spare.
  const MAX_PIXELS = 4e6;
  const AHEAD_DELAY_MS = 300;

  const scroller = document.getElementById('scroller');
  const sheet = document.getElementById('sheet');
  const tell = (message) => window.ReactNativeWebView.postMessage(JSON.stringify(message));
  const clamp = (value, min, max) => Math.min(max, Math.max(min, value));
  const pieces = [];
  const wanted = { page: 1, zoom: 1 };
  let shown = {};
  let ahead = {};
  let pdf;
  let work = Promise.resolve();

  // Jobs run in turn, so quick taps never have two canvases in the making.
  const enqueue = (job) => {
    work = work
      .then(job)
      .catch(({ name }) => tell({ type: name === 'PasswordException' ? 'failed' : 'damaged' }));
  };

  const paint = async (page, cssWidth) => {
    const pdfPage = await pdf.getPage(page);
    const { width, height } = pdfPage.getViewport({ scale: 1 });
    const sharpScale = (cssWidth * window.devicePixelRatio) / width;
    const viewport = pdfPage.getViewport({
      scale: Math.min(sharpScale, Math.sqrt(MAX_PIXELS / (width * height))),
    });
    const canvas = document.createElement('canvas');
    canvas.width = viewport.width;
    canvas.height = viewport.height;
    const canvasContext = canvas.getContext('2d', { alpha: false });
    await pdfPage.render({ canvasContext, viewport }).promise;
    return { page, width: cssWidth, canvas, pdfPage };
  };

  const isWanted = ({ page, width }) => page === wanted.page && width === sheet.clientWidth;

  const release = ({ page, canvas, pdfPage }) => {
    // A canvas keeps its memory until it is collected, unless it is emptied.
    if (canvas) canvas.width = 0;
    if (page !== wanted.page) pdfPage?.cleanup();
  };

  /** Paints the next page while this one is read. If it cannot be, turning to it says so. */
  const paintAhead = async () => {
    if (!isWanted(shown) || wanted.zoom > ZOOMS[0] || shown.page === pdf.numPages) return;
    if (!ahead.canvas) ahead = await paint(shown.page + 1, shown.width).catch(() => ({}));
  };

  const draw = async () => {
    const { page, zoom } = wanted;
    const width = sheet.clientWidth;
    if (!pdf || width === 0 || isWanted(shown)) return;
    if (!isWanted(ahead)) {
      release(ahead);
      ahead = await paint(page, width);
    }
    const { canvas, pdfPage } = ahead;
    sheet.replaceChildren(canvas);
    release(shown);
    if (shown.page !== page) scroller.scrollTo(0, 0);
    [shown, ahead] = [ahead, {}];
    tell({
      type: 'drawn',
      page,
      pageCount: pdf.numPages,
      isSmallest: zoom === ZOOMS[0],
      isLargest: zoom === ZOOMS.at(-1),
    });
    // Screen readers read what is inside a canvas.
    const { items } = await pdfPage.getTextContent();
    canvas.textContent = items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join('');
    // pdf.js would otherwise hold up the frame that shows this page.
    setTimeout(enqueue, AHEAD_DELAY_MS, paintAhead);
  };

  const reader = {
    wanted,
    redraw: () => enqueue(draw),

    /** Stretches the drawn page round a point of the screen. `redraw` makes it sharp again. */
    stretch(zoom, x, y) {
      const before = sheet.getBoundingClientRect();
      wanted.zoom = clamp(zoom, ZOOMS[0], ZOOMS.at(-1));
      sheet.style.width = `${100 * wanted.zoom}%`;
      const after = sheet.getBoundingClientRect();
      const growth = after.width / before.width;
      scroller.scrollBy(
        after.left + (x - before.left) * growth - x,
        after.top + (y - before.top) * growth - y,
      );
    },

    turn(step) {
      if (pdf) wanted.page = clamp(wanted.page + step, 1, pdf.numPages);
      reader.redraw();
    },
  };

  const open = async () => {
    const data = await new Blob(pieces.splice(0)).arrayBuffer();
    pdf = await window.pdfjsLib.getDocument({ data, isEvalSupported: false }).promise;
    await draw();
  };

  const HANDLERS = {
    piece: ({ base64 }) => pieces.push(window.decodeBase64(base64)),
    open: () => enqueue(open),
    turn: ({ step }) => reader.turn(step),
    zoom({ step }) {
      const next =
        step > 0
          ? ZOOMS.find((zoom) => zoom > wanted.zoom)
          : ZOOMS.findLast((zoom) => zoom < wanted.zoom);
      // Reading starts at the top left, so that corner stays in place.
      reader.stretch(next ?? wanted.zoom, 0, 0);
      reader.redraw();
    },
  };

  const receive = ({ data }) => {
    const message = JSON.parse(data);
    HANDLERS[message.type]?.(message);
  };

  // Android sends to the document and iOS to the window. Capturing on the window hears both.
  window.addEventListener('message', receive, { capture: true });
  window.addEventListener('resize', reader.redraw);
  window.reader = reader;
}
