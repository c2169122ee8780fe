/** Saves what lies at `href` to the browser's downloads. */
export function saveToDownloads(href: string, fileName: string): void {
  Object.assign(document.createElement('a'), {
    href,
    download: fileName,
  }).click();
}
