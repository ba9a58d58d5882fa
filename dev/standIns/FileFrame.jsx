/** Stands in for FileView with the browser's own viewer. */
export default function FileFrame({ fileUri, label }) {
  return (
    <iframe
      title={label}
      src={`${fileUri}#toolbar=0&view=Fit`}
      style={{ flex: 1, width: '100%', border: 0 }}
    />
  );
}
