export async function openTill() {
  return {};
}
