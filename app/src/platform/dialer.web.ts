export async function openDialer(digits: string): Promise<void> {
  window.open(`tel:${digits}`, '_self');
}
