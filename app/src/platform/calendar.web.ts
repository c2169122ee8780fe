import { saveToDownloads } from './download.web';

/** Saves an iCalendar file to the browser's downloads. */
export async function addToCalendar(
  fileName: string,
  content: string,
): Promise<void> {
  saveToDownloads(
    `data:text/calendar;charset=utf-8,${encodeURIComponent(content)}`,
    fileName,
  );
}
