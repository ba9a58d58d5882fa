// A geo: query reads parentheses as the delimiters of a label, and encodeURIComponent leaves them alone.
function encodeQueryValue(text) {
  return encodeURIComponent(text.replace(/\s*\n\s*/g, ', '))
    .replace(/\(/g, '%28')
    .replace(/\)/g, '%29');
}

/** Builds the link that opens `venue` in the maps app of `platformName` ('ios', or any other for geo:). */
export function buildDirectionsUrl({ name, address, lat, lng }, platformName) {
  const coordinates = lat !== null && lng !== null ? `${lat},${lng}` : null;
  if (platformName === 'ios') return `maps:?daddr=${coordinates ?? encodeQueryValue(address)}`;
  return coordinates
    ? `geo:${coordinates}?q=${coordinates}(${encodeQueryValue(name)})`
    : `geo:0,0?q=${encodeQueryValue(address)}`;
}
