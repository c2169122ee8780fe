const HTTPS_ADDRESS = /^https:\/\/[^\s/?#]+(\/[^\s?#]*[^\s/?#])?$/;

/** Throws unless `settings.json` is fit to ship in a phone's release build. */
function checkReleaseSettings({ apiUrl, mapboxToken, sentryDsn }) {
  const problems = [
    !HTTPS_ADDRESS.test(apiUrl) &&
      "apiUrl must be the backend's https:// address, with no slash at its end.",
    mapboxToken &&
      !mapboxToken.startsWith('pk.') &&
      'mapboxToken must be a public token (pk.), since anyone can read it from the app.',
    sentryDsn &&
      !HTTPS_ADDRESS.test(sentryDsn) &&
      'sentryDsn must be an https:// address.',
  ].filter(Boolean);
  if (problems.length > 0)
    throw new Error(
      `app/settings.json is not ready for a release build. ${problems.join(' ')}`,
    );
}

module.exports = { checkReleaseSettings };
