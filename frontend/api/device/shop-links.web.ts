export async function openShopLink(url: string): Promise<void> {
  window.open(url, "_blank", "noopener,noreferrer")
}
