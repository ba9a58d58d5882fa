/** Stands in for HtmlView. The sandbox runs no script; the parent document measures it and handles links. */
export default function HtmlFrame({ html, onHeightChange, onOpenUrl }) {
  function observeDocument(loadEvent) {
    const { body } = loadEvent.target.contentDocument;
    new loadEvent.target.contentWindow.ResizeObserver(() =>
      requestAnimationFrame(() => onHeightChange(body.offsetHeight)),
    ).observe(body);
    body.addEventListener('click', (clickEvent) => {
      clickEvent.preventDefault();
      const link = clickEvent.target.closest('a[href]');
      if (link) onOpenUrl(link.getAttribute('href'));
    });
  }

  return (
    <iframe
      title="Practical information"
      sandbox="allow-same-origin"
      srcDoc={html}
      onLoad={observeDocument}
      style={{ width: '100%', height: '100%', border: 0 }}
    />
  );
}
