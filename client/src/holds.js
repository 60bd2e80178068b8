export async function openHolds() {
  return {};
}
