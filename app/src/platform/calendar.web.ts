/** Saves an iCalendar file to the browser's downloads. */
export async function addToCalendar(
  fileName: string,
  content: string,
): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: `data:text/calendar;charset=utf-8,${encodeURIComponent(content)}`,
    download: fileName,
  }).click();
}
