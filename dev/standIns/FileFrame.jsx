import { useEffect } from 'react';

async function isInvalidPdf(fileUri) {
  const blob = await (await fetch(fileUri)).blob();
  return blob.type === 'application/pdf' && !(await blob.slice(0, 1024).text()).includes('%PDF');
}

/** Stands in for FileView with the browser's own viewer, which reports no errors. */
export default function FileFrame({ fileUri, label, onError }) {
  useEffect(() => {
    isInvalidPdf(fileUri).then((isInvalid) => isInvalid && onError());
  }, [fileUri, onError]);

  return (
    <iframe
      title={label}
      src={`${fileUri}#toolbar=0&view=Fit`}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
