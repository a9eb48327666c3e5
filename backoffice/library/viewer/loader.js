// Unpacks pdf.js and tells the app whether this WebView can run it.
{
  const tell = (type) => window.ReactNativeWebView.postMessage(JSON.stringify({ type }));

  window.decodeBase64 = (base64) => {
    const text = atob(base64);
    const bytes = new Uint8Array(text.length);
    for (let index = 0; index < text.length; index += 1) bytes[index] = text.charCodeAt(index);
    return bytes;
  };

  const runPacked = async ({ id, textContent }) => {
    const packed = new Response(window.decodeBase64(textContent)).body;
    const code = await new Response(packed.pipeThrough(new DecompressionStream('gzip'))).text();
    const script = document.createElement('script');
    script.type = 'module';
    // An inline module fires no load event.
    script.textContent = `${code}\n;window.dispatchEvent(new window.Event('${id}'));`;
    await new Promise((resolve) => {
      window.addEventListener(id, resolve);
      document.head.append(script);
    });
  };

  new Promise((resolve, reject) => {
    window.addEventListener('error', reject);
    Promise.all([...document.querySelectorAll('.packed')].map(runPacked)).then(resolve, reject);
  }).then(
    () => tell('ready'),
    () => tell('failed'),
  );
}
