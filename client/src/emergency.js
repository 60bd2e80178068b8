export async function openEmergency() {
  return {};
}
